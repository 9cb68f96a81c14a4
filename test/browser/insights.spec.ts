import { expect } from '@playwright/test'
import { test } from './support/fixtures'
import { openPatterns, requestInsights } from './support/insights_steps'

test("opting in shows the sample cat's weight loss", async ({ app }) => {
  await openPatterns(app, 'Moss')

  await expect(app.getText('Moss has lost 7% of her weight')).toBeVisible()
})

test('a queued AI request runs on reconnection', async ({ app }) => {
  await requestInsights(app, 'Offline')
  await app.waitForText('Needs connection')

  await app.setDevSwitch('Offline', false)

  await expect(app.getButton('Next pattern')).toBeVisible()
})
