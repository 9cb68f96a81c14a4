import { getDeletedPets } from '@/domain/vault/household'
import { buildPet, buildVaccine } from '../../../test/support/builders'
import { flushPromises, launchServices } from '../../../test/support/launch_services'

const PHOTO_PATH = 'files/photo.jpg'

/** The pet was deleted long ago on another device; this one sees that on 9 January. */
async function purgeOn(date) {
  const app = await launchServices({
    records: [buildPet({ deletedAt: 1, photoPath: PHOTO_PATH }), buildVaccine()],
  })
  await app.ports.documentFiles.write(PHOTO_PATH, 'photo')
  app.ports.clock.advanceTo(date)
  await flushPromises()
  await app.deletedPets.purgeExpiredPets()
  return app
}

it('keeps a pet for 30 days from when this device saw the deletion', async () => {
  const { vault } = await purgeOn('2027-02-07')

  expect(getDeletedPets(vault.index)).toHaveLength(1)
})

it('leaves no record content in storage after 30 days', async () => {
  const { ports } = await purgeOn('2027-02-08')

  expect([...ports.storage.values.values()].join()).not.toMatch(/Biscuit|Rabies/)
})

it('erases the files after 30 days', async () => {
  const { ports } = await purgeOn('2027-02-08')

  expect(ports.documentFiles.exists(PHOTO_PATH)).toBe(false)
})

it('does not purge a pet that has been restored in the meantime', async () => {
  const deletedPet = buildPet({ deletedAt: 1 })
  const { deletedPets, vault } = await launchServices({ records: [deletedPet] })
  await deletedPets.restorePet(deletedPet)

  await deletedPets.purgePet(deletedPet)

  expect(vault.getRecord(deletedPet.id)).toMatchObject({ name: 'Biscuit' })
})

it('leaves no title of a cancelled reminder in storage', async () => {
  const app = await launchServices({ records: [buildPet(), buildVaccine()] })
  await app.records.deleteRecord('biscuit')

  await app.deletedPets.purgePet(buildPet())
  await flushPromises()

  expect([...app.ports.storage.values.values()].join()).not.toContain('Rabies')
})
