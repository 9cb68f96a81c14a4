async function openExport(app, optionName, petName = 'Biscuit') {
  await app.pressButton(petName)
  await app.pressButton(/^Export$/)
  if (optionName) await app.pressButton(optionName)
}

async function openSampleExport(app, optionName, petName) {
  await app.launchWithSample()
  await openExport(app, optionName, petName)
}

async function openExportOfNewPet(app) {
  await app.launchEmpty()
  await app.addPet('Biscuit')
  await app.pressButton(/^Export$/)
}

function waitForPreview(app) {
  return app.getButton('Enlarge').waitFor()
}

async function openBoardingKit(app, petName) {
  await openSampleExport(app, 'Boarding kit PDF', petName)
  await waitForPreview(app)
}

async function requestWalletCard(app, switchLabel) {
  await openSampleExport(app, 'Wallet card')
  if (switchLabel) await app.setDevSwitch(switchLabel)
  await app.pressButton('Add to wallet')
}

async function openWithMissingFile(app, optionName) {
  await app.launchWithSample()
  await app.runDevAction('Add a certificate without its file')
  await openExport(app, optionName)
}

export const SCENES = {
  export: (app) => openSampleExport(app),
  export_free: openExportOfNewPet,
  export_kit: (app) => openBoardingKit(app),
  export_kit_pick_up: async (app) => {
    await openBoardingKit(app)
    await app.pressButton('Pick-up date')
    await app.page.getByLabel('Choose a date').fill('2027-02-14')
    await app.pressButton('Set date')
    await app.scrollToText('before pick-up')
  },
  export_kit_gaps: async (app) => {
    await openExportOfNewPet(app)
    await app.pressButton('Boarding kit PDF')
    await waitForPreview(app)
  },
  export_kit_read_only: async (app) => {
    await openBoardingKit(app, 'Moss')
    await app.runDevAction('Let Plus lapse')
    await app.scrollToText('Care notes ·')
  },
  export_kit_missing_file: async (app) => {
    await openWithMissingFile(app, 'Boarding kit PDF')
    await app.page.getByRole('switch', { name: 'Certificate photos' }).click()
    await waitForPreview(app)
    await app.scrollToText("can't be included")
  },
  export_kit_failed: async (app) => {
    await openSampleExport(app)
    await app.setDevSwitch('Exports fail')
    await app.pressButton('Boarding kit PDF')
    await app.waitForText("Couldn't prepare the preview")
  },
  export_preview: async (app) => {
    await openBoardingKit(app)
    await app.pressButton('Full preview')
    await app.page.locator('iframe').filter({ visible: true }).waitFor()
  },
  export_sitter_pack: async (app) => {
    await openSampleExport(app, 'Share pack')
    await waitForPreview(app)
  },
  export_clinic_pack: async (app) => {
    await openWithMissingFile(app, 'Share pack')
    await app.selectOption('For a clinic')
    await waitForPreview(app)
  },
  export_wallet: (app) => openSampleExport(app, 'Wallet card'),
  export_wallet_added: (app) => requestWalletCard(app),
  export_wallet_offline: (app) => requestWalletCard(app, 'Offline'),
  export_wallet_failed: (app) => requestWalletCard(app, 'Pass signer refusing'),
  export_wallet_empty: (app) => openSampleExport(app, 'Wallet card', 'Kiwi'),
  export_wallet_locked: async (app) => {
    await openExportOfNewPet(app)
    await app.pressButton('Wallet card')
  },
  export_wallet_unavailable: async (app) => {
    await app.launchWithSample()
    await app.page.goto('/?no-pass-signer')
    await openExport(app, 'Wallet card')
  },
}
