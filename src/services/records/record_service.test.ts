import {
  buildCat,
  buildDocument,
  buildPet,
  buildVaccine,
  buildVet,
} from '../../../test/support/builders'
import { launchServices } from '../../../test/support/launch_services'

describe('on the free tier', () => {
  const catVaccine = buildVaccine({ petId: 'moss' })

  function launchFree(records = [buildPet(), buildCat(), catVaccine]) {
    return launchServices({ tier: 'free', records })
  }

  it('refuses a second pet', async () => {
    const { records } = await launchFree([buildPet()])

    await expect(records.saveRecord(buildCat())).rejects.toMatchObject({ denial: 'petLimit' })
  })

  it('does not count a deceased pet', async () => {
    const { records } = await launchFree([buildPet({ deceasedOn: '2026-12-20' })])

    await expect(records.saveRecord(buildCat())).resolves.toMatchObject({ name: 'Moss' })
  })

  it('refuses a document', async () => {
    const { records } = await launchFree()

    await expect(records.saveRecord(buildDocument())).rejects.toMatchObject({
      denial: 'paidFeature',
    })
  })

  it("refuses to edit an extra pet's record", async () => {
    const { records } = await launchFree()

    await expect(records.saveRecord(catVaccine)).rejects.toMatchObject({ denial: 'readOnlyPet' })
  })

  it("refuses to delete an extra pet's record", async () => {
    const { records } = await launchFree()

    await expect(records.deleteRecord(catVaccine.id)).rejects.toMatchObject({
      denial: 'readOnlyPet',
    })
  })

  it("keeps notifying about an extra pet's vaccine", async () => {
    const { ports } = await launchFree()

    expect(ports.pushGateway.getPending()[0].title).toBe('Rabies for Moss')
  })

  it("lets an extra pet's reminder be marked done", async () => {
    const { reminders } = await launchFree()

    await reminders.markDone(reminders.store.getState().reminders[0])

    expect(reminders.store.getState().reminders).toEqual([])
  })
})

it("refuses every edit of a removed member's copy", async () => {
  const { records } = await launchServices({
    settings: { openVault: { name: 'family', role: 'removedMember' } },
  })

  await expect(records.saveRecord(buildVet())).rejects.toMatchObject({ denial: 'readOnlyVault' })
})
