import { expect } from '@playwright/test'
import { test } from './support/fixtures'
import { addPet, addVaccine, saveEmergencyVet, saveForm } from './support/journey_steps'

async function logWeight(app, weightText) {
  await app.pressTab('Weight')
  await app.pressButton('Add weight')
  await app.fillField('Weight', weightText)
  await saveForm(app, 'Save weight')
}

test("following a puppy's three-dose series", async ({ app, page }) => {
  await app.launchEmpty()
  await addPet(app, 'Pip', 'Dog')
  await addVaccine(app, 'DHPP', { expiresOn: '2027-01-30' })

  await app.runDevAction('Set date', '2027-01-30')
  await app.pressTab('Reminders')
  await page.getByRole('checkbox', { name: 'DHPP' }).click()
  await app.pressButton('Record new dose')
  await app.pickDate('Expires', '2027-02-27')
  await app.pressButton('Save vaccine')
  await app.waitForText('Pip · Feb 27')

  await app.runDevAction('Set date', '2027-02-27')
  await app.pressTab('Reminders')
  await app.pressButton('DHPP Pip · Today')
  await app.pressButton('Record new dose')
  await app.selectOption('1 year')
  await app.pressButton('Save vaccine')
  await app.pressTab('Pets')
  await app.pressButton('Pip')
  await app.pressTab('Vaccines')

  await expect(app.getButton('DHPP')).toHaveText(/2 earlier doses.*Current.*Expires Feb 27, 2028/)
})

for (const [locale, expectedTrend] of [
  ['en-GB', 'Down 4 g (11.8%) since'],
  ['en-US', 'Down 0.14 oz (11.8%) since'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale })

    test('tracking a 34 g budgie', async ({ app }) => {
      await app.launchEmpty()
      await addPet(app, 'Kiwi', 'Bird')
      await logWeight(app, '34')

      await app.runDevAction('Set date', '2027-01-16')
      await app.pressButton('Kiwi')
      await logWeight(app, '30')

      await expect(app.getText(expectedTrend)).toBeVisible()
    })
  })
}

test('an emergency with no connection', async ({ app, context }) => {
  await app.launchEmpty()
  await addPet(app, 'Biscuit', 'Dog')
  await app.setDevSwitch('Offline')
  await context.setOffline(true)

  await app.pressButton('SOS')
  await app.pressButton('Add emergency vet')
  await saveEmergencyVet(app)
  await app.pressButton('Call Harbor Animal Hospital')

  await app.pressButton('Dev panel')
  await expect(app.getText('Opened tel:+12025550143')).toBeVisible()
})
