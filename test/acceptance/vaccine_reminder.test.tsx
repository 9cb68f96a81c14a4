import { buildPet } from '../support/builders'
import { fillField, openPetTab, pickDate, pressButton, renderApp } from '../support/render_app'

async function addRabiesVaccine() {
  const ports = await renderApp({ today: '2024-06-01', tier: 'free', records: [buildPet()] })
  await openPetTab('Vaccines')
  await pressButton('Add vaccine')
  await fillField('Vaccine', 'Rabies')
  await pickDate('Given', '2024-03-01')
  await pickDate('Expires', '2025-03-01')
  await pressButton('Save vaccine')
  return ports
}

function getLeadTimes(pushGateway) {
  return pushGateway
    .getPending()
    .filter(({ slot }) => slot === 'lead')
    .map(({ triggerAt }) => triggerAt)
}

describe('check 3: a new vaccine', () => {
  it('schedules its reminder 30 days before the expiry, at 09:00', async () => {
    const { pushGateway } = await addRabiesVaccine()

    expect(getLeadTimes(pushGateway)).toEqual([{ date: '2025-01-30', hour: 9 }])
  })
})

describe('check 4: a changed expiry', () => {
  let pushGateway

  beforeEach(async () => {
    pushGateway = (await addRabiesVaccine()).pushGateway
    await pressButton('Rabies')
    await pickDate('Expires', '2026-03-01')
    await pressButton('Save vaccine')
  })

  it('cancels the old reminder', () => {
    expect(pushGateway.calls).toContainEqual({
      method: 'cancel',
      id: expect.stringContaining('2025-03-01'),
    })
  })

  it('schedules the new reminder', () => {
    expect(getLeadTimes(pushGateway)).toEqual([{ date: '2026-01-30', hour: 9 }])
  })
})
