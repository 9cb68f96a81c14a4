import { screen } from '@testing-library/react-native'
import { buildMedication, buildPet, buildVaccine } from '../support/builders'
import { openPetTab, pressButton, pressTab, renderApp, toggleSwitch } from '../support/render_app'

async function openMedicationWithRefill() {
  const records = [buildPet(), buildMedication({ refillOn: '2027-02-01' }), buildVaccine()]
  const ports = await renderApp({ tier: 'free', records })
  await openPetTab('Meds')
  await pressButton('Apoquel')
  return ports
}

async function deleteOpenMedication() {
  await pressButton('Delete medication')
  await pressButton('Delete')
}

describe('check 12: a medication with a refill date', () => {
  it('is on the widget until it is deleted', async () => {
    const { widgetStore } = await openMedicationWithRefill()

    expect(widgetStore.getTitles()).toEqual(['Apoquel refill', 'Rabies'])
  })

  it('leaves the widget when it is deleted', async () => {
    const { widgetStore } = await openMedicationWithRefill()

    await deleteOpenMedication()

    expect(widgetStore.getTitles()).toEqual(['Rabies'])
  })

  it('has its reminder listed as cancelled in History when it is deleted', async () => {
    await openMedicationWithRefill()

    await deleteOpenMedication()
    await pressButton('Back')
    await pressTab('Reminders')
    await pressButton('History')

    expect(screen.getByText('Apoquel refill')).toBeVisible()
    expect(screen.getByText('Biscuit · Due Feb 1 Cancelled Jan 9')).toBeVisible()
  })

  it('has its notifications cancelled when it is deleted', async () => {
    const { pushGateway } = await openMedicationWithRefill()

    await deleteOpenMedication()

    expect(pushGateway.calls).toContainEqual({
      method: 'cancel',
      id: expect.stringMatching(/^refill:/),
    })
  })
})

it('removes a stopped medication from the widget (F9)', async () => {
  const { widgetStore } = await openMedicationWithRefill()

  await toggleSwitch('Still taking it')
  await pressButton('Save medication')

  expect(widgetStore.getTitles()).toEqual(['Rabies'])
})
