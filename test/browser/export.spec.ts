import { expect } from '@playwright/test'
import { test } from './support/fixtures'

async function openExport(app, optionName) {
  await app.pressButton('Biscuit')
  await app.pressButton(/^Export$/)
  await app.pressButton(optionName)
}

test('the sitter preview shows the policy number once it is switched on', async ({ app, page }) => {
  await app.launchWithSample()
  await openExport(app, 'Share pack')

  await page.getByRole('switch', { name: 'Policy number' }).click()

  await expect(page.frameLocator('iframe').getByText('Policy NP-4471902')).toBeVisible()
})

test('a wallet card requested offline is added after a reload', async ({ app, page }) => {
  await app.launchWithSample()
  await app.setDevSwitch('Offline')
  await openExport(app, 'Wallet card')
  await app.pressButton('Add to wallet')
  await app.waitForText('Needs connection')
  await page.reload()
  await openExport(app, 'Wallet card')

  await app.setDevSwitch('Offline', false)

  await expect(app.getText('Added to your wallet')).toBeVisible()
})
