import type { Page } from '@playwright/test'
import { addMonths, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { DisplayContext } from '@/domain/common/display_context'
import type { ExportJob } from '@/domain/export/export_job'
import { getPetHistory, type PetHistory } from '@/domain/export/pet_history'
import { findPet } from '@/domain/vault/household'
import { EMPTY_INDEX, updateIndex } from '@/domain/vault/vault_index'
import type { VaccineCard } from '@/domain/wallet/vaccine_card'
import { writeExportFile, type ExportFilePorts } from '@/services/export/export_files'
import { createExportJob } from '@/services/export/export_job'
import { createSampleHousehold } from '../../dev/samples/sample_household'
import { createChromiumPassSigner } from './chromium_ports'
import { createLongHistory, HISTORY_YEAR_COUNT } from './long_history'
import { createSampleDocuments, SAMPLE_PHOTO_PATH } from './sample_files'
import { createThrowawayPems, startLocalSigner } from './throwaway_signer'

const PET_ID = 'biscuit'

export function createSampleContext(today: CalendarDate): DisplayContext {
  return { today, locale: 'en-US', regionCode: 'US', weightUnit: 'lb' }
}

export function createSampleHistory(today: CalendarDate, hasLongHistory = false): PetHistory {
  const records = [
    ...createSampleHousehold(today),
    ...createSampleDocuments(PET_ID, today),
    ...(hasLongHistory ? createLongHistory(PET_ID, today) : []),
  ].map((draft, index) => ({ id: `sample-${index}`, updatedAt: 1, revisionId: '1', ...draft }))
  const index = updateIndex(EMPTY_INDEX, [], records)
  const pet = findPet(index, PET_ID)
  if (!pet) throw new Error(`The sample household has no pet with id ${PET_ID}`)

  const birthDate = hasLongHistory ? addMonths(today, -12 * HISTORY_YEAR_COUNT - 9) : pet.birthDate
  return getPetHistory(index, { ...pet, birthDate, photoPath: SAMPLE_PHOTO_PATH }, today)
}

export async function buildExportBytes(
  ports: ExportFilePorts,
  inputs: Omit<ExportJob, 'attachments'>,
): Promise<Uint8Array> {
  const { path } = await writeExportFile(ports, createExportJob(ports.documentFiles, inputs))
  return ports.cacheFiles.readBytes(path)
}

export async function buildPassBytes(page: Page, card: VaccineCard): Promise<Uint8Array> {
  const signer = await startLocalSigner(createThrowawayPems())
  return createChromiumPassSigner(page, signer.url).sign(card).finally(signer.close)
}
