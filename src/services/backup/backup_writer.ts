import { strToU8 } from 'fflate'
import { BackupError } from '@/domain/backup/backup_error'
import { summarizeRecords, type BackupSummary } from '@/domain/backup/backup_summary'
import {
  assertWithinSizeLimit,
  getBatchName,
  getTotalSize,
  MANIFEST_NAME,
  serializeManifest,
  type ManifestEntry,
} from '@/domain/backup/manifest'
import { serializeBatch, splitIntoBatches } from '@/domain/vault/batch'
import { isWellFormedRecord } from '@/domain/vault/record_shape'
import { getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { FileStore } from '@/ports/device/file_store'
import { writeZip, type ZipWriter } from '../archive/zip_writer'
import type { BackupPorts } from './backup_ports'
import { createContentDigest } from './content_digest'
import type { ProgressTracker } from './progress_tracker'

interface EntrySource {
  name: string
  size: number
  /** Undefined for a vault file, whose path is `name`. */
  bytes?: Uint8Array
}

/** Writes `records` and their files to `archivePath` in the cache directory. */
export async function writeBackup(
  { cacheFiles, clock, cryptography, documentFiles }: BackupPorts,
  records: readonly StoredRecord[],
  archivePath: string,
  progress: ProgressTracker,
): Promise<BackupSummary> {
  async function addEntry(zip: ZipWriter, source: EntrySource): Promise<ManifestEntry> {
    const { name, size, bytes } = source
    const digest = createContentDigest(cryptography, size)
    async function handleChunk(chunk: Uint8Array): Promise<void> {
      await digest.update(chunk)
      await progress.advance(chunk.length)
    }
    if (bytes) await zip.addBytes(name, bytes, handleChunk)
    else await zip.addFile(name, { store: documentFiles, path: name }, handleChunk)
    return { name, size, digest: await digest.finish() }
  }

  const createdAt = clock.now()
  const sources: EntrySource[] = []
  for (const source of listSources(records, documentFiles)) {
    sources.push(source)
    await progress.advance()
  }
  const totalSize = getTotalSize(sources)
  assertWithinSizeLimit(totalSize)
  progress.setTotal(totalSize)

  const entries: ManifestEntry[] = []
  await writeZip(clock, { store: cacheFiles, path: archivePath }, async (zip) => {
    for (const source of sources) {
      // Sync can delete a file while earlier entries are being written.
      const isAvailable = source.bytes !== undefined || documentFiles.exists(source.name)
      if (isAvailable) entries.push(await addEntry(zip, source))
    }
    const manifest = strToU8(serializeManifest({ createdAt, entries }))
    await zip.addBytes(MANIFEST_NAME, manifest, () => progress.advance())
  })

  const contents = summarizeRecords(records, new Set(entries.map(({ name }) => name)))
  return { ...contents, createdAt, size: cacheFiles.getSize(archivePath) }
}

function* listSources(
  records: readonly StoredRecord[],
  documentFiles: FileStore,
): Generator<EntrySource> {
  let batchIndex = 0
  for (const batch of splitIntoBatches(records)) {
    if (!batch.every(isWellFormedRecord)) {
      throw new BackupError('corrupt', `Batch ${batchIndex} has a record that restore would reject`)
    }
    const bytes = strToU8(serializeBatch(batch))
    yield { name: getBatchName(batchIndex), size: bytes.length, bytes }
    batchIndex += 1
  }
  for (const path of new Set(records.flatMap(getFilePaths))) {
    if (documentFiles.exists(path)) yield { name: path, size: documentFiles.getSize(path) }
  }
}
