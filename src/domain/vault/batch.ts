import type { StoredRecord } from './vault_record'

export const FORMAT_VERSION = 1
export const MAX_BATCH_BYTES = 500_000

/** The unit of local storage, sync and backup. */
export interface Batch {
  formatVersion: number
  records: StoredRecord[]
  /** Local storage only: these revisions have not been pushed to the cloud. */
  isPendingSync?: boolean
}

type BatchFlags = Pick<Batch, 'isPendingSync'>

export class NewerFormatError extends Error {
  constructor(name: string, formatVersion: number) {
    super(`Batch ${name} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`)
  }
}

export function serializeBatch(records: readonly StoredRecord[], flags: BatchFlags = {}): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...flags, records })
}

/** Checks the envelope only. Records from another device also need `isWellFormedRecord`. */
export function parseBatch(name: string, json: string): Batch {
  const batch: Partial<Batch> | null = JSON.parse(json)
  const formatVersion = batch?.formatVersion
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(name, formatVersion)
  }
  if (formatVersion !== FORMAT_VERSION || !Array.isArray(batch?.records)) {
    throw new Error(`Batch ${name} lacks formatVersion ${FORMAT_VERSION} or a records array`)
  }
  return batch as Batch
}

/** Yields groups of `records` that each serialize to at most `MAX_BATCH_BYTES`. */
export function* splitIntoBatches(records: readonly StoredRecord[]): Generator<StoredRecord[]> {
  const envelopeBytes = serializeBatch([], { isPendingSync: false }).length
  let group: StoredRecord[] = []
  let groupBytes = envelopeBytes
  for (const record of records) {
    const recordBytes = getMaxByteLength(`${JSON.stringify(record)},`)
    if (group.length > 0 && groupBytes + recordBytes > MAX_BATCH_BYTES) {
      yield group
      group = []
      groupBytes = envelopeBytes
    }
    group.push(record)
    groupBytes += recordBytes
  }
  if (group.length > 0) yield group
}

/** A code unit outside ASCII takes at most three bytes in UTF-8. */
function getMaxByteLength(json: string): number {
  return json.length + 2 * (json.match(/[^ -~]/g)?.length ?? 0)
}
