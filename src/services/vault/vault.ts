import { createStore } from 'zustand/vanilla'
import { splitIntoBatches } from '@/domain/vault/batch'
import type { LoadFailure } from '@/domain/vault/load_failure'
import { getNextUpdatedAt } from '@/domain/vault/merge'
import { getFilePaths } from '@/domain/vault/vault_files'
import { EMPTY_INDEX, updateIndex, type VaultIndex } from '@/domain/vault/vault_index'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { ReadonlyStore } from '../common/readonly_store'
import { createTaskQueue } from '../common/task_queue'
import { StoredVault, type VaultPorts } from './stored_vault'

export interface VaultState {
  status: 'loading' | 'ready' | 'failed'
  /** The name of the open vault. */
  name?: string
  failure?: LoadFailure
  /** After a failed load, whatever could be read. */
  index: VaultIndex
}

/** The complete content of a record's next revision. */
export type RecordEdit = Omit<StoredRecord, 'updatedAt' | 'revisionId'>

/** The one path for every change: persist it, then publish it to `store`. Writes run in order. */
export class Vault {
  private readonly writableStore = createStore<VaultState>(() => ({
    status: 'loading',
    index: EMPTY_INDEX,
  }))
  readonly store: ReadonlyStore<VaultState> = this.writableStore
  private readonly enqueue = createTaskQueue()
  private stored: StoredVault | undefined

  constructor(
    private readonly ports: VaultPorts,
    private readonly reportError: (error: unknown) => void,
  ) {}

  get index(): VaultIndex {
    return this.store.getState().index
  }

  get isReady(): boolean {
    return this.store.getState().status === 'ready'
  }

  /** Returns the current revision of `id`, which may be a tombstone. */
  getRecord(id: string): StoredRecord | undefined {
    return this.stored?.table.getRecord(id)
  }

  /** Includes tombstones and types that this release does not know. */
  getAllRecords(): StoredRecord[] {
    return this.stored?.table.getAllRecords() ?? []
  }

  getPendingRecords(): StoredRecord[] {
    return this.getAllRecords().filter(({ id }) => this.stored?.table.isPendingSync(id))
  }

  /** Loads the vault `name` in place of the open one. A failure is published, not thrown. */
  open(name: string): Promise<void> {
    return this.enqueue(() => this.load(name))
  }

  /** Resolves a failed load, either from the snapshot or with whatever is still readable. */
  recover(source: 'snapshot' | 'readableRecords'): Promise<void> {
    return this.enqueue(async () => {
      const stored = this.requireStatus('failed')
      await (source === 'snapshot' ? stored.restoreSnapshot() : stored.acknowledgeDataLoss())
      await this.load(stored.name)
    })
  }

  /**
   * Stamps and writes the result of `createEdits` as one atomic batch. `createEdits` runs after
   * earlier writes have finished, so it sees their result. It does not check the tier.
   */
  commit(createEdits: () => RecordEdit[]): Promise<StoredRecord[]> {
    return this.enqueueWrite(async (stored) => {
      const records = createEdits().map((edit) => this.stampEdit(edit))
      if (records.length > 0) await this.writeBatch(stored, records, true)
      return records
    })
  }

  /** Returns `edit` as a revision that beats the current one, for use with `merge`. */
  stampEdit(edit: RecordEdit): StoredRecord {
    const updatedAt = getNextUpdatedAt(this.getRecord(edit.id), this.ports.clock.now())
    return { ...edit, updatedAt, revisionId: this.ports.cryptography.createUuid() }
  }

  /**
   * Stores each of `records` that wins or is already current, with the given marker. Merging the
   * records of a finished push therefore clears the marker only for the revisions that it sent.
   * It is atomic per 500 kB batch, and repeating it is harmless.
   */
  merge(
    records: readonly StoredRecord[],
    { isPendingSync }: { isPendingSync: boolean },
  ): Promise<void> {
    return this.enqueueWrite(async (stored) => {
      for (const group of splitIntoBatches(stored.table.selectChanges(records, isPendingSync))) {
        await this.writeBatch(stored, group, isPendingSync)
      }
    })
  }

  /** Rewrites storage without superseded revisions. */
  compact(): Promise<void> {
    return this.enqueueWrite((stored) => stored.compact())
  }

  /** Does nothing after a failed load, or when the snapshot is current. */
  async writeSnapshot(): Promise<void> {
    if (this.isReady) await this.enqueueWrite((stored) => stored.writeSnapshot())
  }

  private async load(name: string): Promise<void> {
    const stored = new StoredVault(this.ports, name)
    const failure = await stored.load()
    const index = updateIndex(EMPTY_INDEX, [], stored.table.getAllRecords())
    this.stored = stored
    this.writableStore.setState({ status: failure ? 'failed' : 'ready', name, failure, index })
  }

  private enqueueWrite<Result>(write: (stored: StoredVault) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => write(this.requireStatus('ready')))
  }

  private requireStatus(expectedStatus: VaultState['status']): StoredVault {
    const { status } = this.store.getState()
    if (this.stored && status === expectedStatus) return this.stored
    throw new Error(`Vault status is ${status}; expected ${expectedStatus}`)
  }

  private async writeBatch(
    stored: StoredVault,
    records: StoredRecord[],
    isPendingSync: boolean,
  ): Promise<void> {
    const added = records.filter((record) => stored.table.isNewRevision(record))
    const replaced = added.flatMap(({ id }) => stored.table.getRecord(id) ?? [])
    await stored.writeBatch(records, isPendingSync)

    // The batch is durable now, so nothing below may turn this write into a reported failure.
    await this.publishChange(replaced, added).catch(this.reportError)
    this.enqueueWrite((current) => current.compactIfNeeded()).catch(this.reportError)
  }

  private async publishChange(replaced: StoredRecord[], added: StoredRecord[]): Promise<void> {
    if (added.length === 0) return
    this.writableStore.setState({ index: updateIndex(this.index, replaced, added) })

    const keptPaths = new Set(added.flatMap(getFilePaths))
    const orphanPaths = replaced.flatMap(getFilePaths).filter((path) => !keptPaths.has(path))
    for (const path of orphanPaths) await this.ports.documentFiles.removeFile(path)
  }
}
