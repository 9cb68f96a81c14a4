import { compareRevisions } from '../vault/merge'
import { hasPetFields, isLive, type StoredRecord } from '../vault/vault_record'

export interface RestoreOptions {
  /** Also brings back the records that were deleted after the backup was created. */
  includesDeleted: boolean
}

interface RestorePlan {
  /** The backup's revisions that win by the merge rule. */
  newerRevisions: StoredRecord[]
  /** Deleted since the backup was created. Each needs a new stamp to beat its tombstone. */
  deletedSince: StoredRecord[]
}

export function planRestore(
  backupRecords: readonly StoredRecord[],
  vaultRecords: readonly StoredRecord[],
): RestorePlan {
  const currentById = new Map(vaultRecords.map((record) => [record.id, record]))
  const hasFamily = vaultRecords.some(({ type }) => type === 'member')

  function isNewer(record: StoredRecord): boolean {
    const current = currentById.get(record.id)
    return !current || compareRevisions(record, current) > 0
  }

  function isPurgedPet(record: StoredRecord): boolean {
    return hasPetFields(record) && !isNewer(record) && !hasPetFields(currentById.get(record.id))
  }

  const purgedPetIds = new Set(backupRecords.filter(isPurgedPet).map(({ id }) => id))
  const plan: RestorePlan = { newerRevisions: [], deletedSince: [] }
  for (const record of backupRecords) {
    // The cloud share decides who is in a family, so a backup never changes an existing one.
    if (record.type === 'member' && hasFamily) continue

    const current = currentById.get(record.id)
    if (purgedPetIds.has(record.petId ?? record.id)) {
      // Without its pet a record could never be seen or deleted, so they return together.
      if (isNewer(record) || !isLive(current)) plan.deletedSince.push(record)
    } else if (isNewer(record)) {
      plan.newerRevisions.push(record)
    } else if (isLive(record) && !isLive(current) && !isUndoneCompletion(current)) {
      // A pet in Recently deleted keeps the edits that were made after the backup.
      plan.deletedSince.push(hasPetFields(current) ? { ...current, deletedAt: undefined } : record)
    }
  }
  return plan
}

/** Bringing back a Done that the user undid would silence a reminder that is still due. */
function isUndoneCompletion(tombstone: StoredRecord | undefined): boolean {
  return tombstone?.type === 'reminderCompletion'
}
