import { readFile } from 'node:fs/promises'
import { chooseFiles } from './document_steps'

export async function openBackupOnEmptyApp(app) {
  await app.launchEmpty()
  await openBackupSetting(app)
}

export async function openBackupOnFreshInstall(app) {
  await app.runDevAction('Reset to a fresh install')
  await app.pressButton('Accept and continue')
  await openBackupSetting(app)
}

export async function openBackupSetting(app) {
  await app.pressTab('Settings')
  await app.pressButton('Backup and restore')
}

/** Creates a backup from the Backup screen, and returns the bytes of the shared file. */
export async function downloadBackup(app) {
  await app.pressButton('Create backup')
  const download = app.page.waitForEvent('download')
  await app.pressButton('Save or share')
  const archive = await readFile(await (await download).path())
  await app.pressButton('Done')
  return archive
}

export async function chooseBackup(app, buffer, name = 'Tailkeep backup 2027-01-02.zip') {
  await app.pressButton('Restore a backup')
  await chooseFiles(app, 'Choose file', { name, buffer, mimeType: 'application/zip' })
}

export async function restoreBackup(app, archive) {
  await chooseBackup(app, archive)
  await app.pressButton('Restore this backup')
  await app.pressButton('See your pets')
}
