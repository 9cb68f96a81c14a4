import type { Timestamp } from '../calendar/calendar_date'
import { compareStrings } from '../common/collections'
import type { StoredRecord } from './vault_record'

/** Positive when `left` wins: the higher `updatedAt`, then the tombstone, then `revisionId`. */
export function compareRevisions(left: StoredRecord, right: StoredRecord): number {
  return (
    left.updatedAt - right.updatedAt ||
    Number(left.deletedAt !== undefined) - Number(right.deletedAt !== undefined) ||
    compareStrings(left.revisionId, right.revisionId)
  )
}

/** Returns, for each id in `incoming`, the revision that ties with or beats the current one. */
export function selectWinningRevisions(
  incoming: readonly StoredRecord[],
  getCurrent: (id: string) => StoredRecord | undefined,
): StoredRecord[] {
  const winners = new Map<string, StoredRecord>()
  for (const record of incoming) {
    const current = winners.get(record.id) ?? getCurrent(record.id)
    if (!current || compareRevisions(record, current) >= 0) winners.set(record.id, record)
  }
  return [...winners.values()]
}

/** An edit must beat the revision that it replaces, even when that device's clock ran ahead. */
export function getNextUpdatedAt(previous: StoredRecord | undefined, now: Timestamp): Timestamp {
  return previous ? Math.max(now, previous.updatedAt + 1) : now
}
