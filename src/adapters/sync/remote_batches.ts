import { strFromU8, strToU8 } from 'fflate'
import {
  NewerFormatError,
  parseBatch,
  serializeBatch,
  splitIntoBatches,
} from '@/domain/vault/batch'
import { isWellFormedRecord } from '@/domain/vault/record_shape'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { Cryptography } from '@/ports/device/cryptography'
import type { CloudDrive, DriveEntry } from './cloud_drive'

const BATCH_NAME_PATTERN = /^[\w-]+\.json$/
const MAX_PARALLEL_READS = 6

export interface BatchSummary {
  name: string
  /** The number of bytes that this device read or wrote. */
  size: number
  status: 'accepted' | 'partlyRejected' | 'newerFormat' | 'truncated'
}

interface BatchContent {
  summary: BatchSummary
  records: StoredRecord[]
}

/** The batch files in one remote directory. A file is written once and never changed. */
export class RemoteBatches {
  constructor(
    private readonly drive: CloudDrive,
    private readonly directory: string,
    private readonly cryptography: Cryptography,
  ) {}

  async listBatches(): Promise<DriveEntry[]> {
    const entries = await this.drive.listDirectory(this.directory)
    return entries.filter(({ name }) => BATCH_NAME_PATTERN.test(name))
  }

  /** Returns undefined when one of `entries` has been deleted since it was listed. */
  async readBatches(entries: readonly DriveEntry[]): Promise<BatchContent[] | undefined> {
    const batches: BatchContent[] = []
    for (let offset = 0; offset < entries.length; offset += MAX_PARALLEL_READS) {
      const group = entries.slice(offset, offset + MAX_PARALLEL_READS)
      for (const batch of await Promise.all(group.map((entry) => this.readBatch(entry)))) {
        if (!batch) return undefined
        batches.push(batch)
      }
    }
    return batches
  }

  /** Every attempt uses new names, because many servers keep a truncated overwrite. */
  async writeBatches(records: readonly StoredRecord[]): Promise<BatchSummary[]> {
    const summaries: BatchSummary[] = []
    for (const group of splitIntoBatches(records)) {
      const name = `${this.cryptography.createUuid()}.json`
      const content = strToU8(serializeBatch(group))
      await this.drive.writeFile(`${this.directory}/${name}`, content)
      summaries.push({ name, size: content.length, status: 'accepted' })
    }
    return summaries
  }

  deleteBatch(name: string): Promise<void> {
    return this.drive.deleteFile(`${this.directory}/${name}`)
  }

  private async readBatch({ name, size }: DriveEntry): Promise<BatchContent | undefined> {
    const content = await this.drive.readFile(`${this.directory}/${name}`, size)
    return content && decodeBatch(name, content)
  }
}

/** Returns those of `summaries` that still describe a file in `entries`. */
export function selectUnchanged(
  summaries: readonly BatchSummary[],
  entries: readonly DriveEntry[],
): BatchSummary[] {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]))
  return summaries.filter(({ name, size, status }) => {
    const entry = entriesByName.get(name)
    if (!entry) return false
    // A truncated file may be an upload in progress. Only its size shows that it has not grown.
    return entry.size === undefined ? status !== 'truncated' : entry.size === size
  })
}

function decodeBatch(name: string, content: Uint8Array): BatchContent {
  const size = content.length
  try {
    const batch = parseBatch(name, strFromU8(content))
    const records = batch.records.filter(isWellFormedRecord)
    const status = records.length === batch.records.length ? 'accepted' : 'partlyRejected'
    return { summary: { name, size, status }, records }
  } catch (error) {
    const status = error instanceof NewerFormatError ? 'newerFormat' : 'truncated'
    return { summary: { name, size, status }, records: [] }
  }
}
