import {
  NewerFormatError,
  parseBatch,
  serializeBatch,
  splitIntoBatches,
} from '@/domain/vault/batch'
import type { LoadFailure } from '@/domain/vault/load_failure'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import { BatchLog, type StoredBatch } from './batch_log'
import { selectCompactionInputs } from './compaction_policy'
import { RecordTable } from './record_table'

export type VaultPorts = Pick<DevicePorts, 'storage' | 'documentFiles' | 'clock' | 'cryptography'>

interface RecoveryState {
  /** Unreadable batches that the user has been told about. They stay in storage. */
  acknowledgedKeys: string[]
  /** True while a snapshot is partly copied into storage. */
  isRestoring: boolean
}

/** One vault's batches, snapshot and recovery state. An instance is loaded once. */
export class StoredVault {
  readonly table = new RecordTable()
  private readonly keyPrefix: string
  private readonly snapshotPath: string
  private readonly preservedSnapshotDirectory: string
  private readonly log: BatchLog
  private hasCompactionFailed = false

  constructor(
    private readonly ports: VaultPorts,
    readonly name: string,
  ) {
    this.keyPrefix = `vaults/${name}/`
    this.snapshotPath = `snapshots/${name}.json`
    this.preservedSnapshotDirectory = `snapshots/${name}`
    this.log = new BatchLog(ports.storage, `${this.keyPrefix}batches/`)
  }

  /** Fills `table` with every readable batch. Returns the failure that blocks writes, if any. */
  async load(): Promise<LoadFailure | undefined> {
    try {
      await this.log.read()
      for (const batch of this.log.batches) this.table.applyBatch(batch)
      return await this.findDataLoss()
    } catch (error) {
      const reason = error instanceof NewerFormatError ? 'newerFormat' : 'storageError'
      return { reason, hasSnapshot: false }
    }
  }

  async writeBatch(records: readonly StoredRecord[], isPendingSync: boolean): Promise<void> {
    await this.log.append({ records, isPendingSync })
    this.table.applyBatch({ records, isPendingSync })
  }

  /** Replaces `inputs` with the current revision of each record in them. */
  compact(inputs: readonly StoredBatch[] = this.log.batches): Promise<void> {
    const ids = new Set(inputs.flatMap(({ records }) => records.map(({ id }) => id)))
    return this.log.replace(inputs, this.table.createBatches(Array.from(ids)))
  }

  /** After a failure it waits for the next launch, because each retry would fill a full disk further. */
  async compactIfNeeded(): Promise<void> {
    const inputs = selectCompactionInputs(this.log.batches, this.table.recordCount)
    if (inputs.length === 0 || this.hasCompactionFailed) return
    try {
      await this.compact(inputs)
    } catch (error) {
      this.hasCompactionFailed = true
      throw error
    }
  }

  async writeSnapshot(): Promise<void> {
    const { documentFiles, storage } = this.ports
    const sequenceKey = `${this.keyPrefix}snapshot-sequence`
    const snapshotSequence = documentFiles.exists(this.snapshotPath)
      ? Number(await storage.getItem(sequenceKey))
      : 0
    if (snapshotSequence === this.log.lastSequence) return

    const records = this.table.getAllRecords()
    if (records.length === 0) return
    await documentFiles.write(this.snapshotPath, serializeBatch(records))
    await storage.setItem(sequenceKey, String(this.log.lastSequence))
  }

  /** Merges the snapshot into what is still readable. */
  async restoreSnapshot(): Promise<void> {
    const json = await this.ports.documentFiles.readText(this.snapshotPath)
    const { records } = parseBatch(this.snapshotPath, json)
    const missingRecords = records.filter((record) => this.table.isNewRevision(record))

    await this.writeRecoveryState({ acknowledgedKeys: [], isRestoring: true })
    for (const group of splitIntoBatches(missingRecords)) await this.writeBatch(group, true)
    await this.writeRecoveryState({ acknowledgedKeys: this.log.unreadableKeys, isRestoring: false })
  }

  /** Continues with what is readable. The snapshot is renamed, so that it is never overwritten. */
  async acknowledgeDataLoss(): Promise<void> {
    const { documentFiles, clock } = this.ports
    if (documentFiles.exists(this.snapshotPath)) {
      const preservedPath = `${this.preservedSnapshotDirectory}/${clock.now()}.json`
      await documentFiles.importFile(documentFiles.getUri(this.snapshotPath), preservedPath)
    }
    await this.writeRecoveryState({ acknowledgedKeys: this.log.unreadableKeys, isRestoring: false })
  }

  /** Removes the snapshot first: an empty store beside a snapshot would be a failed load. */
  async erase(): Promise<void> {
    const { documentFiles, storage } = this.ports
    await documentFiles.removeFile(this.snapshotPath)
    await documentFiles.removeDirectory(this.preservedSnapshotDirectory)
    const keys = await storage.getAllKeys()
    await storage.multiRemove(keys.filter((key) => key.startsWith(this.keyPrefix)))
  }

  private async findDataLoss(): Promise<LoadFailure | undefined> {
    const hasSnapshot = this.ports.documentFiles.exists(this.snapshotPath)
    const { acknowledgedKeys, isRestoring } = await this.readRecoveryState()
    if (this.log.unreadableKeys.some((key) => !acknowledgedKeys.includes(key))) {
      return { reason: 'unreadableBatch', hasSnapshot }
    }
    if (isRestoring || (hasSnapshot && this.log.batches.length === 0)) {
      return { reason: 'emptyStore', hasSnapshot }
    }
    return undefined
  }

  private async readRecoveryState(): Promise<RecoveryState> {
    const json = await this.ports.storage.getItem(`${this.keyPrefix}recovery`)
    return json ? JSON.parse(json) : { acknowledgedKeys: [], isRestoring: false }
  }

  private writeRecoveryState(state: RecoveryState): Promise<void> {
    return this.ports.storage.setItem(`${this.keyPrefix}recovery`, JSON.stringify(state))
  }
}
