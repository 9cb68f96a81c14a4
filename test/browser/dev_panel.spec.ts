import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test('the dev panel runs an action of the group that is expanded', async ({ app }) => {
  await app.launchEmpty()
  await app.pressTab('Scan')
  await app.pressButton('Dev panel')

  await app.pressButton(/^Store$/)
  await app.pressButton('Grant Plus')

  await expect(app.getButton('Add a pet first')).toBeVisible()
})

test('a desktop window shows the app at phone width', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })

  await app.launchEmpty()

  await expect(page.getByRole('tablist')).toHaveCSS('width', '430px')
})
