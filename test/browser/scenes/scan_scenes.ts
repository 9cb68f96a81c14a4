import {
  BLANK_PHOTO,
  chooseFiles,
  INVOICE_PHOTO,
  openScanTab,
  scanLines,
  scanPhoto,
  scanWithCamera,
} from '../support/document_steps'

async function reviewCertificate(app) {
  await openScanTab(app)
  await scanWithCamera(app)
}

export const SCENES = {
  scan_start: (app) => openScanTab(app),
  scan_locked: async (app) => {
    await app.launchEmpty()
    await app.pressTab('Scan')
  },
  scan_camera: async (app) => {
    await openScanTab(app)
    await app.pressButton('Scan a document')
    await app.pressButton('Take photo')
    await app.pressButton('Take photo')
    await app.getButton('View page 2').waitFor()
  },
  scan_camera_denied: async (app) => {
    await openScanTab(app, 'Camera denied')
    await app.pressButton('Scan a document')
  },
  scan_camera_unavailable: async (app) => {
    await openScanTab(app, 'Camera unavailable')
    await app.pressButton('Scan a document')
    await app.waitForText("Couldn't start the camera")
  },
  scan_failed: async (app) => {
    await openScanTab(app, 'OCR fails')
    await chooseFiles(app, 'Choose photos', BLANK_PHOTO)
    await app.waitForText('Try again')
  },
  scan_reading: async (app) => {
    await openScanTab(app, 'OCR never finishes')
    await chooseFiles(app, 'Choose photos', [INVOICE_PHOTO, BLANK_PHOTO])
    await app.waitForText('Reading page 1 of 2')
  },
  scan_unreadable: (app) => scanPhoto(app, BLANK_PHOTO, "Couldn't read this document"),
  scan_review: reviewCertificate,
  scan_review_blocked: async (app) => {
    await reviewCertificate(app)
    await app.selectOption('Biscuit')
    await app.pressButton('Confirm and save')
  },
  scan_review_no_records: (app) =>
    scanLines(app, [
      'Harbor Street Library',
      'Opening hours have changed this winter.',
      'Please return your books at the front desk.',
    ]),
  scan_review_missing_expiry: async (app) => {
    await scanLines(app, [
      'Certificate of Vaccination',
      'Patient: Moss',
      'Vaccine: Rabies',
      'Date vaccinated: 03/06/2026',
    ])
    await app.selectOption('Mar 6, 2026')
    await app.scrollToText("Expires: we didn't find this")
  },
  scan_review_duplicate: async (app) => {
    await reviewCertificate(app)
    await app.selectOption('Jan 5, 2026')
    await app.pressButton('Confirm and save')
    await app.pressButton('Back')
    await scanWithCamera(app)
  },
  scan_review_invoice: async (app) => {
    await scanPhoto(app, INVOICE_PHOTO)
    await app.scrollToText('Reminder · Included')
  },
  scan_photo: async (app) => {
    await openScanTab(app)
    await app.pressButton('Scan a document')
    await app.pressButton('Take photo')
    await app.getButton('View page 1').click({ position: { x: 10, y: 50 } })
  },
}
