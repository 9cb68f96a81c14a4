import { screen, within } from '@testing-library/react-native'
import { buildPet, buildWeight } from '../support/builders'
import { readStoredRecords } from '../support/launch_services'
import { openPetTab, renderApp, selectOption } from '../support/render_app'

describe('check 8: the lb toggle', () => {
  const entries = [
    buildWeight({ date: '2026-11-01', grams: 4536 }),
    buildWeight({ date: '2026-12-01', grams: 4420 }),
    buildWeight({ date: '2027-01-06', grams: 4350 }),
  ]
  let ports

  beforeEach(async () => {
    ports = await renderApp({ tier: 'free', records: [buildPet(), ...entries] })
    await openPetTab('Weight')
    await selectOption('lb')
  })

  it('converts the chart', () => {
    expect(screen.getByRole('img', { name: /Latest 9\.59 lb/ })).toHaveTextContent(/9\.8/)
  })

  it('converts the list', () => {
    const rows = screen.getAllByRole('button', { name: /^(Down|First weight)/ })

    expect(rows.map((row) => within(row).getByText(/^[\d.]+ lb$/).props.children)).toEqual([
      '9.59 lb',
      '9.74 lb',
      '10 lb',
    ])
  })

  it('leaves the stored grams unchanged', async () => {
    expect(await readStoredRecords(ports, 'weight')).toEqual(entries)
  })
})
