import { expect } from '@playwright/test'
import { test } from './support/fixtures'
import { addPet, addThreePets, addVaccine, saveEmergencyVet } from './support/journey_steps'

function getPreview(page) {
  return page.locator('iframe').filter({ visible: true }).contentFrame().locator('body')
}

async function fillContactGaps(app) {
  await app.pressButton('Add your contact')
  await app.fillField('Your name', 'Jordan Avery')
  await app.fillField('Your phone', '202 555 0167')
  await app.pressButton('Save contact')
  await app.pressButton('Add emergency vet')
  await saveEmergencyVet(app)
}

test('boarding one of three pets tomorrow', async ({ app, page }) => {
  await addThreePets(app)
  await app.pressButton('Biscuit')
  await addVaccine(app, 'Bordetella', { givenOn: '2026-01-12', expiresOn: '2027-01-12' })
  await app.pressButton(/^Export$/)
  await app.pressButton('Boarding kit PDF')

  await app.pressButton('Pick-up date')
  await page.getByLabel('Choose a date').fill('2027-01-17')
  await app.pressButton('Set date')
  await app.waitForText('Bordetella expires on Jan 12, before pick-up')
  await app.pressButton('Record new dose')
  await app.selectOption('1 year')
  await app.pressButton('Save vaccine')
  await fillContactGaps(app)
  await app.pressButton('Full preview')

  await expect(getPreview(page)).toContainText(/Biscuit.*Bordetella.*Jan 9, 2028.*555-0143/s)
})

test('leaving a diabetic cat with a sitter', async ({ app, page }) => {
  await app.launchEmpty()
  await addPet(app, 'Moss', 'Cat')
  await app.pressButton('Add record')
  await app.pressDialogButton('Medication')
  await app.fillField('Medication', 'Insulin')
  await app.fillField('Dose', '2 IU')
  await app.selectOption('Twice daily')
  await app.fillField('Instructions (optional)', 'Only after she has eaten')
  await app.pressButton('Save medication')
  await app.pressButton(/^Export$/)
  await app.pressButton('Share pack')

  await app.pressButton('Add conditions')
  await page.locator('textarea:focus').fill('Diabetes')
  await app.pressButton('Save pet')
  await fillContactGaps(app)
  await app.pressButton('Full preview')

  for (const expectedText of ['Diabetes', '2 IU', 'Only after she has eaten', '555-0167']) {
    await expect(getPreview(page)).toContainText(expectedText)
  }
})
