import type { StoredRecord } from '../vault/vault_record'

/**
 * Returns those of `sourceRecords` that bring the pets `petIds`, and the vets whom their records
 * name, up to date in another vault. `getExisting` reads that vault.
 */
export function selectTransferredRecords(
  sourceRecords: readonly StoredRecord[],
  petIds: ReadonlySet<string>,
  getExisting: (id: string) => StoredRecord | undefined,
): StoredRecord[] {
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
