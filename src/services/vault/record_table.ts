import { groupBy } from '@/domain/common/collections'
import { splitIntoBatches } from '@/domain/vault/batch'
import { compareRevisions, selectWinningRevisions } from '@/domain/vault/merge'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { BatchContent } from './batch_log'

interface TableEntry {
  record: StoredRecord
  isPendingSync: boolean
}

/** The winning revision of every record, tombstones included, with its pending-sync marker. */
export class RecordTable {
  private readonly entriesById = new Map<string, TableEntry>()

  get recordCount(): number {
    return this.entriesById.size
  }

  getRecord(id: string): StoredRecord | undefined {
    return this.entriesById.get(id)?.record
  }

  getAllRecords(): StoredRecord[] {
    const records: StoredRecord[] = []
    this.entriesById.forEach(({ record }) => records.push(record))
    return records
  }

  isPendingSync(id: string): boolean {
    return this.entriesById.get(id)?.isPendingSync ?? false
  }

  /** Keeps each winning revision. For a revision that is already current, the later marker wins. */
  applyBatch({ records, isPendingSync }: BatchContent): void {
    for (const record of records) {
      const entry = this.entriesById.get(record.id)
      if (!entry || compareRevisions(record, entry.record) > 0) {
        this.entriesById.set(record.id, { record, isPendingSync })
      } else if (compareRevisions(record, entry.record) === 0) {
        entry.isPendingSync = isPendingSync
      }
    }
  }

  /** Returns those of `records` for which `applyBatch` would change a revision or a marker. */
  selectChanges(records: readonly StoredRecord[], isPendingSync: boolean): StoredRecord[] {
    return selectWinningRevisions(records, (id) => this.getRecord(id)).filter(
      (record) => this.isNewRevision(record) || this.isPendingSync(record.id) !== isPendingSync,
    )
  }

  isNewRevision(record: StoredRecord): boolean {
    const current = this.getRecord(record.id)
    return !current || compareRevisions(record, current) > 0
  }

  *createBatches(ids: readonly string[]): Generator<BatchContent> {
    const currentRecords = ids.flatMap((id) => this.getRecord(id) ?? [])
    const recordsByMarker = groupBy(currentRecords, ({ id }) => this.isPendingSync(id))
    for (const [isPendingSync, group] of recordsByMarker) {
      for (const records of splitIntoBatches(group)) yield { records, isPendingSync }
    }
  }
}
