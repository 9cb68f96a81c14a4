import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test('touching the chart reads the nearest entry', async ({ app, page }) => {
  await app.openPet('Moss', 'Weight')

  await page.locator('canvas').click({ position: { x: 5, y: 60 } })

  await expect(app.getText('Weighed Feb 10, 2026')).toBeVisible()
})

test('a list of 3,000 weights renders only the rows near the viewport', async ({ app, page }) => {
  await app.launchWithSample('Load it with 3,000 weights')
  await app.pressButton('Biscuit')
  await app.pressTab('Weight')
  const rows = page.getByRole('button', { name: /^[\d.]+ lb/ })

  await expect(rows.first()).toBeVisible()

  expect(await rows.count()).toBeLessThan(40)
})
