import { toPetFormValues } from '@/domain/pets/pet'
import { buildPet } from '../../../test/support/builders'
import { launchServices } from '../../../test/support/launch_services'

const values = { ...toPetFormValues(buildPet()), pickedPhotoUri: 'file:///cache/picked.heic' }

it('stores the re-encoded photo rather than the picked file', async () => {
  const { pets, ports } = await launchServices()

  const { photoPath } = await pets.savePet(values)

  expect(await ports.documentFiles.readText(photoPath)).toBe('JPEG of file:///cache/picked.heic')
})

it('removes the photo that a new one replaces', async () => {
  const { pets, ports } = await launchServices()
  const pet = await pets.savePet(values)

  const { photoPath } = await pets.savePet(values, pet)

  expect(ports.documentFiles.listPaths()).toEqual([photoPath])
})

it('leaves no photo when the save fails', async () => {
  const { pets, ports } = await launchServices()
  ports.storage.failsWrites = true

  await expect(pets.savePet(values)).rejects.toThrow()

  expect(ports.documentFiles.listPaths()).toEqual([])
})

describe('a form that was opened before a sync', () => {
  const pet = buildPet({ photoPath: 'files/old.jpg' })

  async function saveAfterSync(syncedRevision, editedValues) {
    const { pets, vault } = await launchServices({ records: [pet] })
    await vault.merge([syncedRevision], { isPendingSync: false })
    return pets.savePet({ ...toPetFormValues(pet), ...editedValues }, pet)
  }

  it('keeps the photo that arrived', async () => {
    const revision = { ...pet, updatedAt: 2, photoPath: 'files/new.jpg' }

    expect((await saveAfterSync(revision, { breed: 'Beagle' })).photoPath).toBe('files/new.jpg')
  })

  it('can still remove the photo', async () => {
    const revision = { ...pet, updatedAt: 2, photoPath: 'files/new.jpg' }

    expect((await saveAfterSync(revision, { photoPath: '' })).photoPath).toBeUndefined()
  })

  it('brings a purged pet back without its erased photo', async () => {
    const tombstone = { id: pet.id, type: 'pet', updatedAt: 2, revisionId: 'purge', deletedAt: 2 }

    expect((await saveAfterSync(tombstone, { breed: 'Beagle' })).photoPath).toBeUndefined()
  })
})
