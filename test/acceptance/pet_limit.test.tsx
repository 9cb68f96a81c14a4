import { screen } from '@testing-library/react-native'
import { buildPet } from '../support/builders'
import { readStoredRecords } from '../support/launch_services'
import { pressButton, renderApp } from '../support/render_app'

describe('check 2: Add pet on the free tier with one pet', () => {
  let ports

  beforeEach(async () => {
    ports = await renderApp({ tier: 'free', records: [buildPet()] })
    await pressButton('Add pet')
  })

  it('opens the Paywall', () => {
    expect(screen.getByRole('heading', { name: 'Tailkeep Plus' })).toBeVisible()
  })

  it('creates no pet', async () => {
    expect(await readStoredRecords(ports, 'pet')).toHaveLength(1)
  })
})
