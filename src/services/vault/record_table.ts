import { groupBy } from '@/domain/common/collections'
import { splitIntoBatches } from '@/domain/vault/batch'
import { compareRevisions, selectWinningRevisions } from '@/domain/vault/merge'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { BatchContent } from './batch_log'

/** The winning revision of every record, tombstones included, with its pending-sync marker. */
export class RecordTable {
  private readonly recordsById = new Map<string, StoredRecord>()
  private readonly syncedIds = new Set<string>()

  get recordCount(): number {
    return this.recordsById.size
  }

  getRecord(id: string): StoredRecord | undefined {
    return this.recordsById.get(id)
  }

  getAllRecords(): StoredRecord[] {
    return Array.from(this.recordsById.values())
  }

  isPendingSync(id: string): boolean {
    return !this.syncedIds.has(id)
  }

  /** Keeps each winning revision. For a revision that is already current, the later marker wins. */
  applyBatch(records: readonly StoredRecord[], isPendingSync: boolean): void {
    for (const record of records) {
      const current = this.recordsById.get(record.id)
      const order = current ? compareRevisions(record, current) : 1
      if (order < 0) continue
      if (order > 0) this.recordsById.set(record.id, record)
      if (isPendingSync) this.syncedIds.delete(record.id)
      else this.syncedIds.add(record.id)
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
    for (const [isPendingSync, group] of groupBy(currentRecords, ({ id }) =>
      this.isPendingSync(id),
    )) {
      for (const records of splitIntoBatches(group)) yield { records, isPendingSync }
    }
  }
}
