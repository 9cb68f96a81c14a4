async function openRecovery(app, devActionLabel) {
  await app.launchWithSample()
  await app.runDevAction(devActionLabel)
  await app.waitForText('Try again')
}

export const SCENES = {
  recovery_empty_store: (app) => openRecovery(app, 'Lose the database'),
  recovery_unreadable_batch: (app) => openRecovery(app, 'Damage the database'),
  recovery_newer_format: (app) => openRecovery(app, 'Store a newer format'),
  recovery_storage_error: async (app) => {
    await app.launchWithSample()
    await app.setDevSwitch('Storage reads fail')
    await app.page.reload()
    await app.waitForText("Couldn't open your records")
  },
  recovery_confirmation: async (app) => {
    await openRecovery(app, 'Damage the database')
    await app.pressButton('Continue without')
  },
  crash: async (app) => {
    await app.launchWithSample('Load it with a crashing Timeline')
    await app.pressButton('Moss')
    await app.waitForText('Something went wrong')
  },
}
