import { screen } from '@testing-library/react-native'
import { listFiles, queuePickedPhotos } from '../../../../test/fakes/document_fakes'
import { buildDocument, buildPet, buildVaccine } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import { openPetTab, pressButton, renderApp } from '../../../../test/support/render_app'

async function openVaccineForm({ records = [buildVaccine()], tier } = {}) {
  const ports = await renderApp({ tier, records: [buildPet(), ...records] })
  await openPetTab('Vaccines')
  await pressButton('Rabies')
  return ports
}

describe('a new photo', () => {
  let ports

  beforeEach(async () => {
    ports = await openVaccineForm()
    await queuePickedPhotos(ports)
    await pressButton('Attach certificate')
    await pressButton('Take a photo')
  })

  it("is saved as the vaccine's certificate", async () => {
    await pressButton('Save vaccine')

    const [vaccine] = await readStoredRecords(ports, 'vaccine')
    expect(await readStoredRecords(ports, 'document')).toMatchObject([
      { id: vaccine.sourceDocId, title: 'Rabies certificate', tag: 'vaccineCert' },
    ])
  })

  it('leaves no file when the form is discarded', async () => {
    await pressButton('Close')
    await pressButton('Discard')

    expect(listFiles(ports)).toEqual([])
  })

  it('is not saved after the user removes it', async () => {
    await pressButton('Remove page 1')
    await pressButton('Save vaccine')

    expect(await readStoredRecords(ports, 'document')).toEqual([])
  })
})

it('links a stored document', async () => {
  const document = buildDocument()
  const ports = await openVaccineForm({ records: [buildVaccine(), document] })

  await pressButton('Attach certificate')
  await pressButton('Choose from Docs')
  await pressButton('Blood panel')
  await pressButton('Save vaccine')

  expect(await readStoredRecords(ports, 'vaccine')).toMatchObject([{ sourceDocId: document.id }])
})

it('keeps a detached document in Docs', async () => {
  const document = buildDocument()
  const ports = await openVaccineForm({
    records: [buildVaccine({ sourceDocId: document.id }), document],
  })

  await pressButton('Remove attachment')
  await pressButton('Save vaccine')

  expect(await readStoredRecords(ports, 'document')).toEqual([document])
})

it('opens the Paywall on the free tier', async () => {
  await openVaccineForm({ tier: 'free' })

  await pressButton('Attach with Plus')

  expect(screen.getByRole('heading', { name: 'Tailkeep Plus' })).toBeOnTheScreen()
})
