export const INVOICE_PHOTO = 'test/fixtures/photos/invoice.jpg'
export const BLANK_PHOTO = 'test/fixtures/photos/blank_sheet.jpg'

const OCR_TIMEOUT_MS = 90_000

export async function chooseFiles(app, buttonName, files) {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.pressButton(buttonName)
  await (await fileChooser).setFiles(files)
}

export async function openPetWithDocuments(app, petName, tabName = 'Docs') {
  await app.launchWithSample()
  await app.runDevAction('Add sample documents')
  await app.pressButton(petName)
  await app.pressTab(tabName)
}

export async function openScanTab(app, devSwitchLabel) {
  await app.launchWithSample()
  if (devSwitchLabel) await app.setDevSwitch(devSwitchLabel)
  await app.pressTab('Scan')
}

function waitForScanOutcome(app, heading = 'Review scan') {
  return app.getText(heading).waitFor({ timeout: OCR_TIMEOUT_MS })
}

/** From the Scan tab, scans the certificate that the camera stand-in shows. */
export async function scanWithCamera(app) {
  await app.pressButton('Scan a document')
  await app.pressButton('Take photo')
  await app.pressButton('Read 1 page')
  await waitForScanOutcome(app)
}

export async function scanPhoto(app, file, expectedHeading) {
  await openScanTab(app)
  await chooseFiles(app, 'Choose photos', file)
  await waitForScanOutcome(app, expectedHeading)
}

/** Scans an image of `lines`. */
export async function scanLines(app, lines) {
  const sheet = await app.page.context().newPage()
  await sheet.setViewportSize({ width: 800, height: 1000 })
  await sheet.setContent(`<body style="margin: 60px; font: 28px/2 Arial">${lines.join('<br>')}`)
  const buffer = await sheet.screenshot()
  await sheet.close()
  await scanPhoto(app, { name: 'sheet.png', mimeType: 'image/png', buffer })
}
