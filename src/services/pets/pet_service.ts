import { toPetDraft, type Pet, type PetFormValues } from '@/domain/pets/pet'
import { createVaultFilePath } from '@/domain/vault/vault_files'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { RecordService } from '../records/record_service'

const PHOTO_MAX_DIMENSION = 800

export interface PetService {
  /** Creates a pet, or edits `existingPet`, and stores the photo that the user picked. */
  savePet(values: PetFormValues, existingPet?: Pet): Promise<Pet>
}

export function createPetService(ports: DevicePorts, records: RecordService): PetService {
  const { clock, cryptography, documentFiles, imageEncoder } = ports

  async function storePhoto(uri: string): Promise<string> {
    const image = await imageEncoder.encodeJpeg(uri, PHOTO_MAX_DIMENSION)
    const path = createVaultFilePath(cryptography.createUuid(), 'jpg')
    await documentFiles.importFile(image.uri, path)
    return path
  }

  return {
    async savePet(values, existingPet) {
      const draft = {
        ...toPetDraft(values, existingPet?.createdAt ?? clock.now()),
        id: existingPet?.id,
      }
      // Sync may have replaced the photo, and erased the old file, while the form was open.
      if (draft.photoPath === existingPet?.photoPath) delete draft.photoPath
      if (!values.pickedPhotoUri) return records.saveRecord(draft)

      const photoPath = await storePhoto(values.pickedPhotoUri)
      try {
        return await records.saveRecord({ ...draft, photoPath })
      } catch (error) {
        await documentFiles.removeFile(photoPath)
        throw error
      }
    },
  }
}
