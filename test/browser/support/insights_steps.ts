export async function openPatterns(app, petName) {
  await app.openPet(petName)
  await app.pressButton('Try Patterns')
  await app.pressDialogButton('Turn on Patterns')
}

/** Starts and ends on the Pets list. */
export async function saveService(app) {
  await app.pressTab('Settings')
  await app.pressButton('AI service')
  await app.fillField('Address', 'ai.example.com')
  await app.fillField('Model', 'example-model')
  await app.fillField('API key', 'example-key')
  await app.pressButton('Save service')
  await app.pressTab('Pets')
}

export async function openConsentSheet(app) {
  await app.launchWithSample()
  await saveService(app)
  await app.pressButton('Moss')
  await app.pressButton('Try Patterns')
}

export async function requestInsights(app, devSwitch) {
  await openConsentSheet(app)
  if (devSwitch) await app.setDevSwitch(devSwitch)
  await app.pressDialogButton('Agree and send')
}
