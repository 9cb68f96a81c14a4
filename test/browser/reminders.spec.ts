import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test.use({ contextOptions: { reducedMotion: 'no-preference' } })

test.beforeEach(async ({ app }) => {
  await app.launchWithSample()
  await app.pressTab('Reminders')
})

test('a double tap on Done leaves the next reminder open', async ({ page }) => {
  const checkbox = page.getByRole('checkbox', { name: 'Methimazole' })

  await checkbox.dblclick({ delay: 50 })
  await checkbox.waitFor({ state: 'hidden' })

  await expect(page.getByText('Biscuit · In 6 days')).toBeVisible()
})

test('the calendar grows until the last week of the month is in view', async ({ app }) => {
  await app.pressButton('month view')

  await expect(app.getButton('Jan 31')).toBeInViewport({ ratio: 0.99 })
})
