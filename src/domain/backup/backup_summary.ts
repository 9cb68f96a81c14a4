import type { Timestamp } from '../calendar/calendar_date'
import { groupBy } from '../common/collections'
import { formatCount, joinDetails } from '../common/text'
import type { Pet } from '../pets/pet'
import { getFilePaths } from '../vault/vault_files'
import {
  hasPetFields,
  isLive,
  isLiveRecordOfType,
  type RecordType,
  type StoredRecord,
} from '../vault/vault_record'

const NO_BREAK_SPACE = '\u00a0'

const TYPES_BY_NOUN: Record<string, RecordType[]> = {
  pet: ['pet'],
  record: ['vaccine', 'visit', 'medication', 'weight', 'customReminder'],
  document: ['document'],
  vet: ['vet'],
}

export interface BackupSummary {
  createdAt: Timestamp
  /** Of the archive, in bytes. */
  size: number
  /** In creation order, including those in Recently deleted. */
  pets: { pet: Pet; records: StoredRecord[] }[]
  /** The records that belong to no pet. */
  householdRecords: StoredRecord[]
  /** The documents and photos of which the archive lacks a file. */
  missingFileLabels: string[]
}

/** What restoring a backup would do to the open vault. */
export interface RestorePreview {
  added: StoredRecord[]
  updated: StoredRecord[]
  /** The backup holds a later deletion of these. */
  removed: StoredRecord[]
  deletedSince: StoredRecord[]
  /** The files that the vault refers to, that the device lacks and that the backup holds. */
  recoveredFileCount: number
}

export function summarizeRecords(
  records: readonly StoredRecord[],
  archivedPaths: ReadonlySet<string>,
): Omit<BackupSummary, 'createdAt' | 'size'> {
  const recordsByPetId = groupBy(records.filter(isLive), ({ petId }) => petId)
  const pets = records.filter(hasPetFields).sort((left, right) => left.createdAt - right.createdAt)
  return {
    pets: pets.map((pet) => ({ pet, records: recordsByPetId.get(pet.id) ?? [] })),
    householdRecords: (recordsByPetId.get(undefined) ?? []).filter(({ type }) => type !== 'pet'),
    missingFileLabels: records
      .filter((record) => getFilePaths(record).some((path) => !archivedPaths.has(path)))
      .map(getFileLabel),
  }
}

/** "2 pets · 31 records · 1 document". It is empty when `records` holds only other types. */
export function describeRecordCounts(records: readonly StoredRecord[]): string {
  const recordsByType = groupBy(records, ({ type }) => type)
  return joinDetails(
    Object.entries(TYPES_BY_NOUN).map(([noun, types]) => {
      const count = types.reduce((total, type) => total + (recordsByType.get(type)?.length ?? 0), 0)
      return count > 0 && formatCount(count, noun).replace(' ', NO_BREAK_SPACE)
    }),
  )
}

/** Ignores `deletedSince`, which is restored only on request. */
export function hasChanges({
  added,
  updated,
  removed,
  recoveredFileCount,
}: RestorePreview): boolean {
  return added.length + updated.length + removed.length + recoveredFileCount > 0
}

function getFileLabel(record: StoredRecord): string {
  return isLiveRecordOfType(record, 'document') ? record.title : `${(record as Pet).name}'s photo`
}
