import { SyncError } from '@/domain/sync/sync_error'
import { MAX_BATCH_BYTES } from '@/domain/vault/batch'
import { selectWinningRevisions } from '@/domain/vault/merge'
import type { PullResult, RemoteRecords, SyncCursor } from '@/ports/sync/sync_store'
import { selectUnchanged, type BatchSummary, type RemoteBatches } from './remote_batches'

const COMPACTION_THRESHOLD = 100
const SMALL_BATCH_BYTES = MAX_BATCH_BYTES / 2
const MAX_PULL_ATTEMPTS = 3

/** The cursor lists the batch files that have been read, so it depends on no clock and no ETag. */
export function createRemoteRecords(batches: RemoteBatches): RemoteRecords {
  /** Returns undefined when another device's compaction has made the listing stale. */
  async function attemptPull(known: BatchSummary[]): Promise<PullResult | undefined> {
    const entries = await batches.listBatches()
    const unchanged = selectUnchanged(known, entries)
    const hasLostBatch = countParsed(unchanged) < countParsed(known)
    const skipped = hasLostBatch ? [] : unchanged
    const skippedNames = new Set(skipped.map(({ name }) => name))

    const contents = await batches.readBatches(
      entries.filter(({ name }) => !skippedNames.has(name)),
    )
    if (!contents) return undefined

    const summaries = [...skipped, ...contents.map(({ summary }) => summary)]
    const hasNewerFormat = summaries.some(({ status }) => status === 'newerFormat')
    const smallBatches = summaries.filter(isAccepted).filter(({ size }) => size < SMALL_BATCH_BYTES)
    return {
      records: contents.flatMap(({ records }) => records),
      cursor: JSON.stringify(summaries),
      isComplete: countParsed(skipped) === 0 && !hasNewerFormat,
      hasNewerFormat,
      hasRejectedRecords: summaries.some(({ status }) => status === 'partlyRejected'),
      needsCompaction: smallBatches.length >= COMPACTION_THRESHOLD,
    }
  }

  return {
    async pull(since) {
      for (let attempt = 0; attempt < MAX_PULL_ATTEMPTS; attempt += 1) {
        const result = await attemptPull(parseCursor(since))
        if (result) return result
      }
      throw new SyncError('unreachable', `a listed batch was absent in ${MAX_PULL_ATTEMPTS} pulls`)
    },

    async push(records, since) {
      return JSON.stringify([...parseCursor(since), ...(await batches.writeBatches(records))])
    },

    // Concurrent compactions need no lock: each deletes only what its own outputs contain.
    async compact(cursor) {
      const known = parseCursor(cursor)
      const inputs = await batches.readBatches(known.filter(isAccepted))
      if (!inputs?.every(({ summary }) => isAccepted(summary))) return cursor

      const revisions = inputs.flatMap(({ records }) => records)
      const outputs = await batches.writeBatches(selectWinningRevisions(revisions, () => undefined))
      if (selectUnchanged(outputs, await batches.listBatches()).length < outputs.length) {
        throw new SyncError('unreachable', 'a compacted batch is not listed with its full size')
      }
      for (const { summary } of inputs) await batches.deleteBatch(summary.name)
      return JSON.stringify([...known.filter((summary) => !isAccepted(summary)), ...outputs])
    },
  }
}

function parseCursor(cursor: SyncCursor = '[]'): BatchSummary[] {
  return JSON.parse(cursor)
}

function isAccepted({ status }: BatchSummary): boolean {
  return status === 'accepted'
}

function countParsed(summaries: readonly BatchSummary[]): number {
  return summaries.filter(({ status }) => status !== 'truncated').length
}
