import { DAY_MS, toTimestamp } from '@/domain/calendar/calendar_date'
import { JPEG_MIME, PDF_MIME, type PetDocument } from '@/domain/documents/document'
import type { Pet } from '@/domain/pets/pet'
import { getLatestDoses } from '@/domain/vaccines/latest_doses'
import { findPet } from '@/domain/vault/household'
import { createVaultFilePath } from '@/domain/vault/vault_files'
import { getPetRecords, type VaultIndex } from '@/domain/vault/vault_index'
import type { RecordDraft } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import { createStorageServices } from '@/services/storage_services'
import {
  createBloodPanelSheets,
  createCertificateSheet,
  createMicrochipSheet,
  createPolicySheets,
} from './sample_sheets'
import { drawSheet } from './sheet_image'
import { getSheetText, type Sheet } from './sheet_layout'
import { createPdf } from './sheet_pdf'

interface SampleDocument extends Pick<PetDocument, 'id' | 'petId' | 'title' | 'tag' | 'createdAt'> {
  /** A `remote` document has a record but no file, as before sync has downloaded it. */
  format: 'photos' | 'pdf' | 'remote'
  sheets: Sheet[]
  linkedDrafts?: RecordDraft[]
}

type StoredFiles = Pick<PetDocument, 'filePath' | 'extraPagePaths' | 'ocrTextPath' | 'mime'>

/** Adds documents to the sample household, which must be loaded. */
export async function loadSampleDocuments(ports: DevicePorts): Promise<void> {
  const { records, settings, vault } = createStorageServices(ports)
  await settings.load()
  await vault.open(settings.getState().openVault.name)

  for (const sample of createSamples(vault.index, ports.clock.now())) {
    const { format, sheets, linkedDrafts = [], ...fields } = sample
    const files = await writeFiles(ports, format, sheets)
    await records.saveRecords([
      { type: 'document', pages: sheets.length, ...fields, ...files },
      ...linkedDrafts,
    ])
  }
}

function createSamples(index: VaultIndex, now: number): SampleDocument[] {
  const [dog, cat] = [findPet(index, 'biscuit'), findPet(index, 'moss')]
  if (!dog || !cat) throw new Error('The vault does not hold the sample household')
  return [
    ...[dog, cat].flatMap((pet) => createCertificates(index, pet)),
    {
      id: 'policy',
      petId: dog.id,
      title: 'Northfield policy',
      tag: 'insurance',
      createdAt: now - 40 * DAY_MS,
      format: 'pdf',
      sheets: createPolicySheets(dog),
    },
    {
      id: 'microchip',
      petId: dog.id,
      title: 'Microchip registration',
      tag: 'microchip',
      createdAt: now - 1500 * DAY_MS,
      format: 'photos',
      sheets: [createMicrochipSheet(dog)],
    },
    {
      id: 'blood-panel',
      petId: cat.id,
      title: 'Blood panel',
      tag: 'vetRecord',
      createdAt: now - 26 * DAY_MS,
      format: 'photos',
      sheets: createBloodPanelSheets(cat),
    },
    {
      id: 'adoption',
      petId: cat.id,
      title: 'Adoption papers',
      tag: 'other',
      createdAt: now - 900 * DAY_MS,
      format: 'remote',
      sheets: [],
    },
  ]
}

function createCertificates(index: VaultIndex, pet: Pet): SampleDocument[] {
  return getLatestDoses(getPetRecords(index, pet.id, 'vaccine'), pet.species).map(({ vaccine }) => {
    const id = `certificate-${vaccine.id}`
    return {
      id,
      petId: pet.id,
      title: `${vaccine.name} certificate`,
      tag: 'vaccineCert',
      createdAt: toTimestamp({ date: vaccine.givenOn, hour: 12 }),
      format: 'photos',
      sheets: [createCertificateSheet(pet, vaccine)],
      linkedDrafts: [{ ...vaccine, sourceDocId: id }],
    }
  })
}

async function writeFiles(
  { cryptography, documentFiles }: DevicePorts,
  format: SampleDocument['format'],
  sheets: Sheet[],
): Promise<StoredFiles> {
  const fileId = cryptography.createUuid()
  if (format !== 'photos') {
    const filePath = createVaultFilePath(fileId, 'pdf')
    if (format === 'pdf') await documentFiles.write(filePath, createPdf(sheets))
    return { mime: PDF_MIME, filePath }
  }

  const getPagePath = (index: number): string => createVaultFilePath(`${fileId}-${index}`, 'jpg')
  const ocrTextPath = createVaultFilePath(fileId, 'txt')
  for (const [index, sheet] of sheets.entries()) {
    await documentFiles.importFile(drawSheet(sheet), getPagePath(index))
  }
  await documentFiles.write(ocrTextPath, sheets.map(getSheetText).join('\n'))
  const extraPagePaths = sheets.slice(1).map((_, index) => getPagePath(index + 1))
  return { mime: JPEG_MIME, filePath: getPagePath(0), extraPagePaths, ocrTextPath }
}
