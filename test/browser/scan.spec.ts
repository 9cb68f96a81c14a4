import { expect } from '@playwright/test'
import { INVOICE_PHOTO, openScanTab, scanPhoto, scanWithCamera } from './support/document_steps'
import { test } from './support/fixtures'

test('a photographed certificate becomes a vaccine with the chosen date', async ({ app }) => {
  await openScanTab(app)
  await scanWithCamera(app)

  await app.selectOption('Jan 5, 2026')
  await app.pressButton('Confirm and save')

  await expect(app.getButton(/Rabies Certificate attached.*Given Jan 5, 2026/)).toBeVisible()
})

test('Confirm scrolls to the field that still needs a look', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openScanTab(app)
  await scanWithCamera(app)

  await app.pressButton('Confirm and save')

  await expect(page.getByRole('radio', { name: 'Jan 5, 2026' })).toBeInViewport({ ratio: 1 })
})

test('reading a photo requests nothing from another origin', async ({ app, context, baseURL }) => {
  const origins = new Set()
  context.on('request', (request) => origins.add(new URL(request.url()).origin))

  await scanPhoto(app, INVOICE_PHOTO)

  expect([...origins]).toEqual([baseURL])
})
