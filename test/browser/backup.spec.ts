import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { openBackupOnEmptyApp, restoreBackup } from './support/backup_steps'
import { test } from './support/fixtures'

test("a restored pet's photo is shown", async ({ app }) => {
  await openBackupOnEmptyApp(app)

  await restoreBackup(app, readFileSync('test/fixtures/backup/format_v1.zip'))

  await expect(app.getButton('Biscuit').locator('img')).toHaveJSProperty('naturalWidth', 160)
})
