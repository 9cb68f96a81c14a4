const SETTING_NAME = 'Home screen widget'

async function openFromHome(app) {
  await app.pressTab('Settings')
  await app.pressButton(SETTING_NAME)
}

async function openWithSwitch(app, switchLabel) {
  await app.launchWithSample()
  await app.setDevSwitch(switchLabel)
  await openFromHome(app)
}

export const SCENES = {
  widget: (app) => app.openSetting(SETTING_NAME),
  widget_compact: async (app) => {
    await app.openSetting(SETTING_NAME)
    await app.selectOption('Compact')
  },
  widget_lock_screen: async (app) => {
    await openWithSwitch(app, 'iPhone widget instructions')
    await app.selectOption('Lock Screen')
  },
  widget_pin_unsupported: async (app) => {
    await openWithSwitch(app, 'Launcher cannot add widgets')
    await app.pressButton('Add to home screen')
    await app.waitForText("doesn't let apps add widgets")
  },
  widget_one_item: async (app) => {
    await app.launchEmpty()
    await app.addPet('Biscuit')
    await app.pressTab('Vaccines')
    await app.pressButton('Add vaccine')
    await app.selectOption('Rabies')
    await app.selectOption('1 year')
    await app.pressButton('Save vaccine')
    await app.pressButton('Back')
    await openFromHome(app)
  },
  widget_no_pets: async (app) => {
    await app.launchEmpty()
    await openFromHome(app)
  },
  widget_nothing_due: async (app) => {
    await app.launchEmpty()
    await app.addPet('Biscuit')
    await app.pressButton('Back')
    await openFromHome(app)
    await app.selectOption('Compact')
  },
}
