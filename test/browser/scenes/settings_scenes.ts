async function openSettings(app) {
  await app.launchWithSample()
  await app.pressTab('Settings')
}

async function openCrashLog(app) {
  await openSettings(app)
  await app.page.getByRole('switch', { name: 'Crash reports' }).click()
  await app.pressButton('Crash log')
}

export const SCENES = {
  settings: openSettings,
  settings_end: async (app) => {
    await openSettings(app)
    await app.scrollToText('does not replace veterinary care')
  },
  settings_lead_time: (app) => app.openSetting('Refills'),
  vets: (app) => app.openSetting('Vets'),
  vets_empty: async (app) => {
    await app.launchEmpty()
    await app.pressTab('Settings')
    await app.pressButton('Vets')
  },
  vet_form_invalid: async (app) => {
    await app.openSetting('Vets')
    await app.pressButton('Dr. Okafor')
    await app.fillField('Phone', '555')
    await app.pressButton('Save vet')
  },
  owner_contact_form: (app) => app.openSetting('Owner contact'),
  privacy: (app) => app.openSetting('Privacy statement'),
  crash_log_empty: openCrashLog,
  crash_log: async (app) => {
    await openCrashLog(app)
    await app.runDevAction('Raise an error')
  },
}
