import { screen } from '@testing-library/react-native'
import { buildPet } from '../../../../test/support/builders'
import { openPetTab, pickDate, pressButton, renderApp } from '../../../../test/support/render_app'

it('mentions the due day when the expiry is within the lead time', async () => {
  await renderApp({ records: [buildPet()] })
  await openPetTab('Vaccines')
  await pressButton('Add vaccine')

  await pickDate('Expires', '2027-01-30')

  expect(screen.getByText(/, and again on the day$/)).toBeVisible()
})
