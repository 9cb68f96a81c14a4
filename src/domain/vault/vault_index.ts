import { groupBy } from '../common/collections'
import { hasPetFields, type RecordOfType, type RecordType, type StoredRecord } from './vault_record'

/**
 * Records by pet id, then by type, in no particular order. It is immutable, and an update keeps
 * the identity of each list that it does not touch, so derived data can be memoized per list.
 */
export type VaultIndex = ReadonlyMap<string | undefined, ListsByType>
type ListsByType = ReadonlyMap<string, readonly StoredRecord[]>

export type PetRecordType = Extract<RecordOfType<RecordType>, { petId: string }>['type']
type HouseholdRecordType = Exclude<RecordType, PetRecordType>

export const EMPTY_INDEX: VaultIndex = new Map()
const EMPTY_LIST: readonly never[] = []

export function getPetRecords<Type extends PetRecordType>(
  index: VaultIndex,
  petId: string,
  type: Type,
): readonly RecordOfType<Type>[] {
  return (index.get(petId)?.get(type) ?? EMPTY_LIST) as readonly RecordOfType<Type>[]
}

/** Returns records that belong to no pet. The `pet` list includes recently deleted pets. */
export function getHouseholdRecords<Type extends HouseholdRecordType>(
  index: VaultIndex,
  type: Type,
): readonly RecordOfType<Type>[] {
  return (index.get(undefined)?.get(type) ?? EMPTY_LIST) as readonly RecordOfType<Type>[]
}

/** Returns `index` without the `removed` revisions and with the `added` ones. */
export function updateIndex(
  index: VaultIndex,
  removed: readonly StoredRecord[],
  added: readonly StoredRecord[],
): VaultIndex {
  const removedIds = new Set(removed.map((record) => record.id))
  const prunedIndex = updateLists(index, removed, (list) =>
    list.filter((record) => !removedIds.has(record.id)),
  )
  return updateLists(prunedIndex, added, (list, records) => list.concat(records))
}

/** Replaces each list to which one of `records` belongs with the result of `updateList`. */
function updateLists(
  index: VaultIndex,
  records: readonly StoredRecord[],
  updateList: (list: readonly StoredRecord[], records: StoredRecord[]) => readonly StoredRecord[],
): VaultIndex {
  const nextIndex = new Map(index)
  for (const [petId, petRecords] of groupBy(records.filter(hasContent), (record) => record.petId)) {
    const lists = new Map(index.get(petId))
    for (const [type, typeRecords] of groupBy(petRecords, (record) => record.type)) {
      lists.set(type, updateList(lists.get(type) ?? EMPTY_LIST, typeRecords))
    }
    nextIndex.set(petId, lists)
  }
  return nextIndex
}

function hasContent(record: StoredRecord): boolean {
  return record.deletedAt === undefined || hasPetFields(record)
}
