import { expect } from '@playwright/test'
import { joinRobinsFamily } from './support/cloud_steps'
import { test } from './support/fixtures'

test("the family's pets are still shown after a reload", async ({ app, page }) => {
  await joinRobinsFamily(app)

  await page.reload()

  await expect(app.getButton('Juniper')).toBeVisible()
})
