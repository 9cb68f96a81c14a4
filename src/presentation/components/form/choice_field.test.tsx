import { screen } from '@testing-library/react-native'
import { buildCat, buildPet, buildVisit } from '../../../../test/support/builders'
import { openPetTab, pressButton, renderApp } from '../../../../test/support/render_app'

it('offers no suggestions in a read-only form', async () => {
  const visit = buildVisit({ petId: 'moss', reason: 'Limping' })
  await renderApp({ tier: 'free', records: [buildPet(), buildCat(), visit] })
  await openPetTab('Visits', 'Moss')

  await pressButton('Limping')

  expect(screen.queryByRole('radio', { name: 'Dental' })).toBeNull()
})
