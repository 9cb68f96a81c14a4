import { expect } from '@playwright/test'
import { connectCloud, fillLogin, joinRobinsFamily } from './support/cloud_steps'
import { test } from './support/fixtures'

test('a fresh install gets the pets by connecting during onboarding', async ({ app, page }) => {
  await connectCloud(app)
  await app.runDevAction('Reset to a fresh install')
  await page.reload()

  await app.pressButton('Connect')
  await fillLogin(app)
  await app.pressButton('Connect cloud')
  await app.pressButton('Back')
  await app.pressButton('Accept and continue')

  await expect(app.getButton('Biscuit')).toBeVisible()
})

test("the family's pets are still shown after a reload", async ({ app, page }) => {
  await joinRobinsFamily(app)

  await page.reload()

  await expect(app.getButton('Juniper')).toBeVisible()
})
