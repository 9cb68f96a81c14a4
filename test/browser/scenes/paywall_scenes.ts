async function openPaywall(app, switchLabel) {
  await app.launchEmpty()
  if (switchLabel) await app.setDevSwitch(switchLabel)
  await app.pressTab('Settings')
  await app.pressButton('Tailkeep Plus')
}

async function purchasePlus(app, switchLabel) {
  await openPaywall(app, switchLabel)
  await app.pressButton('Get Plus')
}

async function expirePlus(app) {
  await app.launchWithSample()
  await app.runDevAction('Let Plus lapse')
  await app.waitForText('keep editing')
}

export const SCENES = {
  paywall: (app) => openPaywall(app),
  paywall_loading: (app) => openPaywall(app, 'Store unresponsive'),
  paywall_unavailable: (app) => openPaywall(app, 'Store unavailable'),
  paywall_pending: (app) => purchasePlus(app, 'Purchase pending'),
  paywall_cancelled: (app) => purchasePlus(app, 'Purchase cancelled'),
  paywall_refused: (app) => purchasePlus(app, 'Purchase refused'),
  paywall_purchased: (app) => purchasePlus(app),
  downgrade_choose_pet: expirePlus,
  downgrade_read_only_pet: async (app) => {
    await expirePlus(app)
    await app.pressButton('Moss')
  },
  downgrade_read_only_record: async (app) => {
    await expirePlus(app)
    await app.pressButton('Moss')
    await app.pressTab('Visits')
    await app.pressButton('Senior checkup')
  },
}
