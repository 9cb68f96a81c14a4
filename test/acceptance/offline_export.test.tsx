import { buildMedication, buildPet, buildVaccine, buildVet } from '../support/builders'
import { readSharedPdfText } from '../support/export_helpers'
import { createSeededPorts, readStoredRecords } from '../support/launch_services'
import { fillField, openPetTab, pressButton, renderApp } from '../support/render_app'

describe('check 9: airplane mode', () => {
  let ports

  beforeEach(async () => {
    const pet = buildPet({ breed: 'Beagle', microchipNo: '985112003118204' })
    ports = await createSeededPorts({
      tier: 'free',
      records: [pet, buildVet(), buildVaccine(), buildMedication()],
    })
    ports.network.setOnline(false)
    await renderApp({ ports })
    await openPetTab('Visits')
    await pressButton('Add visit')
    await fillField('Reason', 'Ear infection')
    await pressButton('Save visit')
  })

  it('saves a visit', async () => {
    expect(await readStoredRecords(ports, 'visit')).toMatchObject([{ reason: 'Ear infection' }])
  })

  it.each([
    ['pet details', /Biscuit .* Species Dog Breed Beagle/],
    ['current vaccines', /Rabies Jun 15, 2026 Jun 15, 2027 .* Current/],
    ['active medications', /Apoquel .* 5\.4 mg Daily/],
    ['microchip', /Microchip 985 112 003 118 204/],
    ['emergency vet', /Emergency vet Harbor Animal Hospital \(202\) 555-0143/],
  ])('shares a boarding kit with the %s', async (_, expectedPattern) => {
    await pressButton('Export')
    await pressButton('Boarding kit PDF')
    await pressButton('Share PDF')

    expect(readSharedPdfText(ports)).toMatch(expectedPattern)
  })
})
