import { expect } from '@playwright/test'
import { test } from './support/fixtures'

async function addBiscuitWithRabies(app) {
  await app.launchEmpty()
  await app.addPet('Biscuit')
  await app.pressTab('Vaccines')
  await app.pressButton('Add vaccine')
  await app.selectOption('Rabies')
  await app.selectOption('1 year')
  await app.pressButton('Save vaccine')
  await app.waitForText('Expires Jan 9, 2028')
}

test('a new vaccine schedules its notification', async ({ app }) => {
  await addBiscuitWithRabies(app)

  await app.pressButton('Dev panel')
  await app.runDevAction('List notifications')

  await expect(app.getText('2027-12-10 9:00 Rabies for Biscuit')).toBeVisible()
})

test('the reminder is still listed after a reload', async ({ app, page }) => {
  await addBiscuitWithRabies(app)

  await page.reload()
  await app.pressTab('Reminders')

  await expect(app.getButton('Rabies Biscuit · Jan 9, 2028')).toBeVisible()
})

test("the pet's photo is still shown after a reload", async ({ app, page }) => {
  await app.launchEmpty()
  await app.pressButton('Add pet')
  await app.fillField('Name', 'Biscuit')
  await app.pressButton('Add photo')
  const fileChooser = page.waitForEvent('filechooser')
  await app.pressButton('Choose a photo')
  await (await fileChooser).setFiles('assets/icon.png')
  await app.waitForText('Change photo')
  await app.pressButton('Save pet')
  await app.waitForText('No records yet')

  await page.reload()

  await expect(app.getButton('Biscuit').locator('img')).toHaveJSProperty('naturalWidth', 800)
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 360, height: 760 },
]) {
  test(`the empty Timeline shows its action at a height of ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport)
    await app.launchEmpty()

    await app.addPet('Biscuit')

    await expect(app.getButton('Add record')).toBeInViewport({ ratio: 1 })
  })
}
