import { joinRobinsFamily, returnToPets } from '../support/cloud_steps'

async function openNewPet(app, tabName) {
  await app.launchEmpty()
  await app.addPet('Biscuit')
  await app.pressTab(tabName)
}

async function openProfile(app) {
  await app.openPet('Biscuit')
  await app.pressButton('Profile')
}

async function openDeceasedForm(app) {
  await openProfile(app)
  await app.pressButton('Mark as passed away')
}

async function openDeleteDialog(app) {
  await openProfile(app)
  await app.pressButton('Delete pet')
}

async function openPetForm(app) {
  await app.launchEmpty()
  await app.pressButton('Add pet')
}

export const SCENES = {
  onboarding: async (app) => {
    await app.launch()
    await app.waitForText('Accept and continue')
  },
  pets_empty: (app) => app.launchEmpty(),
  pets_first_sync: async (app) => {
    await app.launchEmpty()
    await app.setDevSwitch('Cloud slow')
    await app.pressButton('Cloud sync')
    await app.pressButton('Sign in to')
    await app.pressButton(/^Back$/)
    await app.getText('Checking your cloud').waitFor({ timeout: 60_000 })
  },
  pets: (app) => app.launchWithSample(),
  pets_in_memory: async (app) => {
    await openDeceasedForm(app)
    await app.pressButton(/^Save$/)
    await app.waitForText('Marked by mistake')
    await app.page.reload()
    await app.scrollToText('Passed away')
  },
  pet_form: openPetForm,
  pet_form_invalid: async (app) => {
    await openPetForm(app)
    await app.pressButton('Save pet')
  },
  pet_form_care: async (app) => {
    await openProfile(app)
    await app.pressButton('Edit')
    await app.scrollToText('Care notes')
  },
  pet_form_photo: async (app) => {
    await openPetForm(app)
    await app.pressButton('Add photo')
  },
  pet_form_discard: async (app) => {
    await openPetForm(app)
    await app.fillField('Name', 'Biscuit')
    await app.pressButton('Close')
  },
  pet_profile: openProfile,
  pet_switcher: async (app) => {
    await app.openPet('Moss')
    await app.pressButton('Switch pet')
  },
  pet_deceased_form: openDeceasedForm,
  pet_delete: openDeleteDialog,
  pet_recently_deleted: async (app) => {
    await openDeleteDialog(app)
    await app.pressDialogButton('Delete')
    await app.pressButton('Recently deleted')
  },
  pet_missing: async (app) => {
    await joinRobinsFamily(app)
    await returnToPets(app)
    await app.pressButton('Juniper')
    await app.setDevSwitch('Offline')
    await app.runDevAction('Robin deletes Juniper')
    await app.setDevSwitch('Offline', false)
    await app.waitForText('This pet was deleted')
  },
  pet_recently_deleted_empty: (app) => app.openSetting('Recently deleted'),
  timeline_empty: (app) => openNewPet(app, 'Timeline'),
  vaccines_empty: (app) => app.openPet('Kiwi', 'Vaccines'),
  visits_empty: (app) => openNewPet(app, 'Visits'),
  medications_empty: (app) => app.openPet('Clover', 'Meds'),
  weight_empty: (app) => openNewPet(app, 'Weight'),
}
