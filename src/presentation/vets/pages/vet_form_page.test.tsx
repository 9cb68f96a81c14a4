import { screen } from '@testing-library/react-native'
import { fillField, pressButton, pressTab, renderApp } from '../../../../test/support/render_app'

it('says what to type in place of an invalid phone number', async () => {
  await renderApp()
  await pressTab('Settings')
  await pressButton('Vets')
  await pressButton('Add vet')
  await fillField('Phone', '555-0143')

  await pressButton('Save vet')

  expect(screen.getByText(/with its area code/)).toBeVisible()
})
