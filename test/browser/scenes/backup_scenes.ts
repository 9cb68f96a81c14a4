import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import {
  chooseBackup,
  downloadBackup,
  openBackupOnEmptyApp,
  openBackupOnFreshInstall,
  openBackupSetting,
  restoreBackup,
} from '../support/backup_steps'
import { joinRobinsFamily } from '../support/cloud_steps'

const ARCHIVE = readFileSync('test/fixtures/backup/format_v1.zip')
const ARCHIVE_WITHOUT_PDF = replaceInManifest(/,\{"name":"files\/policy.pdf".*?\}/, '')

function replaceInManifest(pattern, replacement) {
  const entries = unzipSync(ARCHIVE)
  const manifest = strFromU8(entries['tailkeep-backup.json']).replace(pattern, replacement)
  return Buffer.from(zipSync({ ...entries, 'tailkeep-backup.json': strToU8(manifest) }))
}

/** After `allowedCount` digests, the next one stays `pending` or is `rejected`. */
function interruptDigests(app, outcome, allowedCount = 0) {
  return app.page.evaluate(
    (options) => {
      const computeDigest = crypto.subtle.digest.bind(crypto.subtle)
      let callCount = 0
      crypto.subtle.digest = (...args) => {
        callCount += 1
        if (callCount <= options.allowedCount) return computeDigest(...args)
        if (options.outcome === 'rejected') return Promise.reject(new Error('Digest failed'))
        return new Promise(() => undefined)
      }
    },
    { outcome, allowedCount },
  )
}

const openBackup = (app) => app.openSetting('Backup and restore')

async function chooseOnEmptyApp(app, archive, expectedText) {
  await openBackupOnEmptyApp(app)
  await chooseBackup(app, archive)
  await app.waitForText(expectedText)
}

async function restoreOnEmptyApp(app, digestOutcome, expectedText) {
  await chooseOnEmptyApp(app, ARCHIVE, 'In this backup')
  if (digestOutcome) await interruptDigests(app, digestOutcome, 4)
  await app.pressButton('Restore this backup')
  await app.waitForText(expectedText)
}

/** Leaves another screen of Settings for the Backup screen, once its toast has gone. */
async function returnToBackup(app) {
  await expect(app.getText(/^(Deleted|You joined the family)$/)).toBeHidden()
  await app.pressButton(/^Back$/)
  await app.pressButton('Backup and restore')
}

async function deleteVetThenOpenBackup(app) {
  await app.pressButton('Okafor')
  await app.pressButton('Delete')
  await app.pressDialogButton('Delete')
  await app.waitForText(/^Deleted$/)
  await returnToBackup(app)
}

export const SCENES = {
  backup: openBackup,
  backup_empty: openBackupOnEmptyApp,
  backup_in_family: async (app) => {
    await joinRobinsFamily(app)
    await returnToBackup(app)
  },
  backup_creating: async (app) => {
    await restoreOnEmptyApp(app, undefined, 'Backup restored')
    await app.pressButton(/^Back$/)
    await interruptDigests(app, 'pending')
    await app.pressButton('Create backup')
    await app.waitForText('kB of')
  },
  backup_ready: async (app) => {
    await openBackup(app)
    await app.pressButton('Create backup')
    await app.waitForText('In this backup')
  },
  backup_shared_with_missing_file: async (app) => {
    await openBackupOnEmptyApp(app)
    await restoreBackup(app, ARCHIVE_WITHOUT_PDF)
    await openBackupSetting(app)
    await app.pressButton('Create backup')
    await app.pressButton('Save or share')
    await app.waitForText(/^Done$/)
  },
  backup_failed: async (app) => {
    await openBackup(app)
    await interruptDigests(app, 'rejected')
    await app.pressButton('Create backup')
    await app.waitForText("Couldn't create")
  },
  restore: async (app) => {
    await openBackupOnEmptyApp(app)
    await app.pressButton('Restore a backup')
  },
  restore_checking: async (app) => {
    await openBackupOnEmptyApp(app)
    await interruptDigests(app, 'pending', 2)
    await chooseBackup(app, ARCHIVE)
    await app.waitForText('kB of')
  },
  restore_preview: (app) => chooseOnEmptyApp(app, ARCHIVE, 'In this backup'),
  restore_preview_missing_file: (app) => chooseOnEmptyApp(app, ARCHIVE_WITHOUT_PDF, '1 file'),
  restore_preview_deleted_since: async (app) => {
    await openBackup(app)
    const archive = await downloadBackup(app)
    await app.pressButton(/^Back$/)
    await app.pressButton('Vets')
    await deleteVetThenOpenBackup(app)
    await chooseBackup(app, archive, 'Copy_of_Tailkeep_backup_2027_01_09_final (2).zip')
    await app.page.getByRole('switch', { name: 'Bring back' }).click()
  },
  restore_preview_newer_backup: async (app) => {
    await app.openSetting('Vets')
    await deleteVetThenOpenBackup(app)
    const newerArchive = await downloadBackup(app)
    await openBackupOnFreshInstall(app)
    await restoreBackup(app, ARCHIVE)
    await openBackupSetting(app)
    await chooseBackup(app, newerArchive, 'Tailkeep backup 2027-01-09.zip')
    await app.waitForText('Will be deleted')
  },
  restore_preview_in_family: async (app) => {
    await joinRobinsFamily(app)
    await returnToBackup(app)
    await chooseBackup(app, ARCHIVE)
    await app.waitForText('Your family will see')
  },
  restore_read_only: async (app) => {
    await joinRobinsFamily(app)
    await app.runDevAction('Robin removes you')
    await app.pressButton('Sync now')
    await returnToBackup(app)
    await app.pressButton('Restore a backup')
    await app.waitForText('These records are read-only')
  },
  restore_running: (app) => restoreOnEmptyApp(app, 'pending', 'kB of'),
  restore_failed: (app) => restoreOnEmptyApp(app, 'rejected', "Couldn't finish"),
  restore_done: (app) => restoreOnEmptyApp(app, undefined, 'Backup restored'),
  restore_truncated: (app) => chooseOnEmptyApp(app, ARCHIVE.subarray(0, 9000), 'incomplete'),
  restore_wrong_file: (app) => chooseOnEmptyApp(app, Buffer.from('%PDF-1.7'), 'clinic pack'),
  restore_newer_format: (app) =>
    chooseOnEmptyApp(app, replaceInManifest(':1,', ':2,'), 'Update Tailkeep'),
}
