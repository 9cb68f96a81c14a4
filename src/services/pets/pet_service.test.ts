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
