import { screen } from '@testing-library/react-native'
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
    expect(screen.getAllByRole('button', { name: /^(10|9\.74|9\.59) lb/ })).toHaveLength(3)
  })

  it('leaves the stored grams unchanged', async () => {
    expect(await readStoredRecords(ports, 'weight')).toEqual(entries)
  })
})
