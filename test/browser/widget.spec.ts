import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test('a reminder that is marked done leaves the widget preview', async ({ app, page }) => {
  await app.launchWithSample()
  await app.runDevAction('Open link', 'tailkeep://reminders')

  await page.getByRole('checkbox', { name: 'Bordetella' }).click()
  await app.pressTab('Settings')
  await app.pressButton('Home screen widget')

  await expect(page.getByRole('img', { name: 'Widget preview: Methimazole refill' })).toBeVisible()
})

test('a link to a deleted item shows a note', async ({ app }) => {
  await app.openPet('Moss')

  await app.runDevAction('Open link', 'tailkeep://reminder?id=refill%3Adeleted%3A2027-01-13')

  await expect(app.getText('That reminder was completed, changed or deleted.')).toBeVisible()
})
