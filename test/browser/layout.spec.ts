import { expect } from '@playwright/test'
import { test } from './support/fixtures'

test('an empty list shows its footer below its message', async ({ app }) => {
  await app.launchEmpty()

  const messageBox = await app.getText('Add your first pet').boundingBox()
  const footerBox = await app.getButton('Restore a backup').boundingBox()

  expect(footerBox.y).toBeGreaterThan(messageBox.y)
})
