import { MAX_BATCH_BYTES, NewerFormatError, parseBatch, serializeBatch } from '@/domain/vault/batch'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { KeyValueStorage } from '@/ports/device/key_value_storage'

/** A UTF-16 code unit takes at most three bytes, so a full batch is always longer than this. */
const SMALL_BATCH_LENGTH = MAX_BATCH_BYTES / 4
const SEQUENCE_DIGITS = 12

export interface BatchContent {
  records: readonly StoredRecord[]
  isPendingSync: boolean
}

export interface StoredBatch extends BatchContent {
  key: string
  isSmall: boolean
}

/** The append-only batches under one storage key prefix. Calls must not overlap. */
export class BatchLog {
  /** The readable batches, in the order of writing. */
  batches: readonly StoredBatch[] = []
  unreadableKeys: string[] = []
  /** Grows with every write. */
  lastSequence = 0

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Must be called before any write. Throws `NewerFormatError` for a newer release's batch. */
  async read(): Promise<void> {
    const allKeys = await this.storage.getAllKeys()
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix)).sort()
    const batches = await Promise.all(keys.map((key) => this.readBatch(key)))

    this.batches = batches.filter((batch) => batch !== null)
    this.unreadableKeys = keys.filter((_, index) => batches[index] === null)
    this.lastSequence = Number(keys[keys.length - 1]?.slice(this.keyPrefix.length) ?? 0)
  }

  /** After a rejection the next batch reuses the key, replacing a write that was not acknowledged. */
  async append({ records, isPendingSync }: BatchContent): Promise<void> {
    const key = this.keyPrefix + String(this.lastSequence + 1).padStart(SEQUENCE_DIGITS, '0')
    const json = serializeBatch(records, { isPendingSync })
    await this.storage.setItem(key, json)
    this.lastSequence += 1
    const isSmall = json.length < SMALL_BATCH_LENGTH
    this.batches = [...this.batches, { key, records, isPendingSync, isSmall }]
  }

  /** Writes `outputs`, and only then removes `inputs`. */
  async replace(inputs: readonly StoredBatch[], outputs: Iterable<BatchContent>): Promise<void> {
    const inputKeys = new Set(inputs.map(({ key }) => key))
    for (const content of outputs) await this.append(content)
    await this.storage.multiRemove([...inputKeys])
    this.batches = this.batches.filter(({ key }) => !inputKeys.has(key))
  }

  private async readBatch(key: string): Promise<StoredBatch | null> {
    try {
      const json = (await this.storage.getItem(key)) ?? ''
      const { records, isPendingSync = true } = parseBatch(key, json)
      return { key, records, isPendingSync, isSmall: json.length < SMALL_BATCH_LENGTH }
    } catch (error) {
      if (error instanceof NewerFormatError) throw error
      return null
    }
  }
}
