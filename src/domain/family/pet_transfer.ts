import type { StoredRecord } from '../vault/vault_record'

interface PetTransfer {
  sourceRecords: readonly StoredRecord[]
  petIds: ReadonlySet<string>
  /** Reads the destination vault. */
  getExisting(id: string): StoredRecord | undefined
}

/** Returns the pets' records, and the vets whom they name, that are newer than the destination's. */
export function selectTransferredRecords({
  sourceRecords,
  petIds,
  getExisting,
}: PetTransfer): StoredRecord[] {
  // A tombstone has no `petId`, so it belongs to the pet of the record that it deletes.
  const petRecords = sourceRecords.filter(({ id, petId }) =>
    petIds.has(petId ?? getExisting(id)?.petId ?? id),
  )
  const vetIds = new Set(petRecords.map(findVetId))
  const vets = sourceRecords.filter(
    ({ id, deletedAt }) => vetIds.has(id) && deletedAt === undefined,
  )
  return [...petRecords, ...vets].filter(
    ({ id, updatedAt }) => updatedAt > (getExisting(id)?.updatedAt ?? -1),
  )
}

/** Returns the live records that lose to a tombstone because the destination deleted their pet. */
export function selectRestoredRecords({
  sourceRecords,
  petIds,
  getExisting,
}: PetTransfer): StoredRecord[] {
  const deletedPetIds = [...petIds].filter((id) => getExisting(id)?.deletedAt !== undefined)
  return sourceRecords
    .filter(
      ({ id, petId, deletedAt }) => deletedPetIds.includes(petId ?? id) && deletedAt === undefined,
    )
    .filter(({ id, updatedAt }) => {
      const existing = getExisting(id)
      return existing?.deletedAt !== undefined && existing.updatedAt >= updatedAt
    })
}

/** Returns `record` with each file path that is a key of `newPaths` replaced by its value. */
export function replaceFilePaths(
  record: StoredRecord,
  newPaths: ReadonlyMap<unknown, string>,
): StoredRecord {
  function replacePaths(value: unknown): unknown {
    return Array.isArray(value) ? value.map(replacePaths) : (newPaths.get(value) ?? value)
  }
  const fields = Object.entries(record).map(([name, value]) => [name, replacePaths(value)])
  return Object.fromEntries(fields)
}

function findVetId(
  record: StoredRecord & { vetId?: string; emergencyVetId?: string },
): string | undefined {
  return record.vetId ?? record.emergencyVetId
}
