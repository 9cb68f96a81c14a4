import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../support/builders'
import { pressButton, renderApp, restartApp, runAndSettle } from '../support/render_app'

describe('check 11: a wallet card created offline', () => {
  let ports

  beforeEach(async () => {
    ports = await renderApp({ tier: 'paid', records: [buildPet(), buildVaccine()] })
    await runAndSettle(() => ports.network.setOnline(false))
    await pressButton('Biscuit')
    await pressButton('Export')
    await pressButton('Wallet card')
    await pressButton('Add to wallet')
  })

  it('shows "Needs connection"', () => {
    expect(screen.getByText('Needs connection')).toBeVisible()
  })

  it('adds the pass once the phone is back online', async () => {
    await runAndSettle(() => ports.network.setOnline(true))

    expect(ports.passLibrary.addedCards).toMatchObject([
      { petName: 'Biscuit', frontDoseFields: [{ label: 'Rabies until', value: 'Jun 15, 2027' }] },
    ])
  })

  it('confirms that the pass was added', async () => {
    await runAndSettle(() => ports.network.setOnline(true))

    expect(screen.getByText('Added to your wallet')).toBeVisible()
  })

  it('adds the pass even after a restart', async () => {
    await restartApp(ports)

    await runAndSettle(() => ports.network.setOnline(true))

    expect(ports.passLibrary.addedCards).toHaveLength(1)
  })
})
