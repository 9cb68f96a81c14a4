import { MAX_BATCH_BYTES, NewerFormatError, parseBatch, type Batch } from '@/domain/vault/batch'
import type { KeyValueStorage } from '@/ports/device/key_value_storage'

const COMPACTION_THRESHOLD = 100
/** A UTF-16 code unit takes at most three bytes, so a full batch is always longer than this. */
const SMALL_BATCH_LENGTH = MAX_BATCH_BYTES / 4
const SEQUENCE_DIGITS = 12

export interface BatchLogContent {
  /** In the order of writing. */
  batches: Batch[]
  unreadableKeys: string[]
}

/** The append-only batches under one storage key prefix. Calls must not overlap. */
export class BatchLog {
  private readableKeys: string[] = []
  private smallBatchCount = 0
  private nextSequence = 0

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Grows with every write. */
  get lastSequence(): number {
    return this.nextSequence - 1
  }

  get needsCompaction(): boolean {
    return this.smallBatchCount >= COMPACTION_THRESHOLD
  }

  /** Must be called once, before any write. Throws `NewerFormatError` for a newer release's batch. */
  async read(): Promise<BatchLogContent> {
    const allKeys = await this.storage.getAllKeys()
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix)).sort()
    this.nextSequence = Number(keys[keys.length - 1]?.slice(this.keyPrefix.length) ?? 0) + 1

    const batches = await Promise.all(keys.map((key) => this.readBatch(key)))
    return {
      batches: batches.filter((batch) => batch !== null),
      unreadableKeys: keys.filter((_, index) => batches[index] === null),
    }
  }

  /** After a rejection the next batch reuses the key, replacing a write that was not acknowledged. */
  async append(json: string): Promise<void> {
    const key = this.keyPrefix + String(this.nextSequence).padStart(SEQUENCE_DIGITS, '0')
    await this.storage.setItem(key, json)
    this.nextSequence += 1
    this.trackBatch(key, json)
  }

  /** Writes `mergedBatches`, and only then removes the readable batches that they replace. */
  async compact(mergedBatches: Iterable<string>): Promise<void> {
    const inputKeys = [...this.readableKeys]
    // Reset first, so that a full disk is not retried, and filled further, after every save.
    this.smallBatchCount = 0
    for (const json of mergedBatches) await this.append(json)
    await this.storage.multiRemove(inputKeys)
    this.readableKeys = this.readableKeys.slice(inputKeys.length)
  }

  private async readBatch(key: string): Promise<Batch | null> {
    try {
      const json = (await this.storage.getItem(key)) ?? ''
      const batch = parseBatch(key, json)
      this.trackBatch(key, json)
      return batch
    } catch (error) {
      if (error instanceof NewerFormatError) throw error
      return null
    }
  }

  private trackBatch(key: string, json: string): void {
    this.readableKeys.push(key)
    if (json.length < SMALL_BATCH_LENGTH) this.smallBatchCount += 1
  }
}
