import { expect } from '@playwright/test'
import { chooseFiles, INVOICE_PHOTO, openPetWithDocuments } from './support/document_steps'
import { test } from './support/fixtures'

test('an added photo is found by the text printed in it', async ({ app, page }) => {
  await app.openPet('Biscuit', 'Docs')
  await app.pressButton('Add document')
  await chooseFiles(app, 'Choose a file', INVOICE_PHOTO)
  await app.getButton('View page 1').waitFor()
  await app.pressButton('Save document')

  await page.getByRole('searchbox', { name: 'Search titles' }).fill('heartgard')

  await expect(app.getButton(/invoice.*“.*Heartgard/i)).toBeVisible({ timeout: 90_000 })
})

test('a double tap zooms a photo', async ({ app, page }) => {
  await openPetWithDocuments(app, 'Moss')
  await app.pressButton('Blood panel')
  const zoomedPage = page.getByTestId('zoomed-page')

  await zoomedPage.dblclick()

  await expect(zoomedPage).toHaveCSS('transform', /^matrix\(2\.5,/)
})

test('a swipe turns the page', async ({ app, page }) => {
  await openPetWithDocuments(app, 'Moss')
  await app.pressButton('Blood panel')
  await page.getByTestId('zoomed-page').hover()

  await page.mouse.down()
  await page.mouse.move(20, 400, { steps: 10 })
  await page.mouse.up()

  await expect(app.getText('Page 2 of 2')).toBeVisible()
})
