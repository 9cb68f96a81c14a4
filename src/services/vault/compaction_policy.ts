import type { StoredBatch } from './batch_log'

const MAX_SMALL_BATCH_COUNT = 100

/**
 * Returns the batches to merge now, if any. Rewriting the whole vault delays the next save, so it
 * happens only once a third of the stored revisions are superseded.
 */
export function selectCompactionInputs(
  batches: readonly StoredBatch[],
  recordCount: number,
): readonly StoredBatch[] {
  const supersededCount =
    batches.reduce((sum, { records }) => sum + records.length, 0) - recordCount
  if (supersededCount > Math.max(recordCount / 2, MAX_SMALL_BATCH_COUNT)) return batches

  const smallBatches = batches.filter(({ isSmall }) => isSmall)
  return smallBatches.length >= MAX_SMALL_BATCH_COUNT ? smallBatches : []
}
