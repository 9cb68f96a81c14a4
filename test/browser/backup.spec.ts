import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import {
  downloadBackup,
  openBackupOnEmptyApp,
  openBackupOnFreshInstall,
  restoreBackup,
} from './support/backup_steps'
import { test } from './support/fixtures'

test('a backup brings the pets to a fresh install', async ({ app }) => {
  await app.openSetting('Backup and restore')
  const archive = await downloadBackup(app)
  await openBackupOnFreshInstall(app)

  await restoreBackup(app, archive)

  await expect(app.getButton('Moss')).toBeVisible()
})

test("a restored pet's photo is shown", async ({ app }) => {
  await openBackupOnEmptyApp(app)

  await restoreBackup(app, readFileSync('test/fixtures/backup/format_v1.zip'))

  await expect(app.getButton('Biscuit').locator('img')).toHaveJSProperty('naturalWidth', 160)
})
