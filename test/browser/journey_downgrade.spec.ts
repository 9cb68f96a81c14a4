import { expect } from '@playwright/test'
import { test } from './support/fixtures'
import { addThreePets, addVaccine } from './support/journey_steps'

test('letting Plus lapse', async ({ app }) => {
  await addThreePets(app)
  await app.pressButton('Biscuit')
  await addVaccine(app, 'Rabies', { expiresOn: '2028-01-09' })
  await app.pressButton(/^Back$/)

  await app.runDevAction('Let Plus lapse')
  await app.selectOption('Moss')
  await app.pressDialogButton('Confirm')
  await app.pressButton('Moss')
  await addVaccine(app, 'FVRCP', { expiresOn: '2028-01-09' })
  await app.pressButton(/^Back$/)

  await expect(app.getButton('Moss')).toHaveText(/FVRCP/)
  await expect(app.getButton('Biscuit')).toHaveText(/Read-only.*Rabies/)
})
