import { expect } from '@playwright/test'
import { downloadBackup, openBackupSetting, restoreBackup } from './support/backup_steps'
import { fillLogin } from './support/cloud_steps'
import { test } from './support/fixtures'
import { addPet, addVaccine } from './support/journey_steps'

async function connectWithPassword(app) {
  await fillLogin(app)
  await app.pressButton('Connect cloud')
  await app.waitForText('Up to date')
}

test.beforeEach(async ({ app }) => {
  await app.launchEmpty()
  await addPet(app, 'Biscuit', 'Dog')
  await addVaccine(app, 'Rabies', { expiresOn: '2028-01-09' })
  await app.pressButton(/^Back$/)
})

test('moving to a new phone with a backup', async ({ app }) => {
  await openBackupSetting(app)
  const archive = await downloadBackup(app)

  await app.runDevAction('Reset to a fresh install')
  await app.pressButton('Accept and continue')
  await restoreBackup(app, archive)

  await expect(app.getButton('Biscuit')).toHaveText(/Rabies.*Jan 9, 2028/)
})

test('moving to a new phone through the cloud', async ({ app }) => {
  await app.pressTab('Settings')
  await app.pressButton('Your own cloud')
  await connectWithPassword(app)

  await app.runDevAction('Reset to a fresh install')
  await app.pressButton('Connect')
  await connectWithPassword(app)
  await app.pressButton(/^Back$/)
  await app.pressButton('Accept and continue')

  await expect(app.getButton('Biscuit')).toHaveText(/Rabies.*Jan 9, 2028/)
})
