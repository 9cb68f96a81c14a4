import { strFromU8 } from 'fflate'
import { BackupError } from '@/domain/backup/backup_error'
import {
  assertWithinSizeLimit,
  getTotalSize,
  MANIFEST_NAME,
  parseManifest,
  type Manifest,
  type ManifestEntry,
} from '@/domain/backup/manifest'
import type { Cryptography } from '@/ports/device/cryptography'
import type { FileWriter } from '@/ports/device/file_store'
import { readZipEntries, type ZipEntry, type ZipFile } from '../archive/zip_directory'
import { ZipError } from '../archive/zip_error'
import { readEntryBytes, readEntryChunks } from '../archive/zip_reader'
import { indexBackupEntries } from './backup_layout'
import type { BackupPorts } from './backup_ports'
import { createContentDigest } from './content_digest'
import type { ProgressTracker } from './progress_tracker'

/** The manifest and each batch are held in memory whole, so a corrupt size must not be trusted. */
const MAX_JSON_BYTES = 64_000_000

/** Keeps `archivePath`, in the cache directory, open while `read` runs. */
export async function withBackupArchive<Result>(
  { cacheFiles, cryptography }: BackupPorts,
  archivePath: string,
  progress: ProgressTracker,
  read: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> {
  const reader = cacheFiles.openReader(archivePath)
  try {
    const file = { read: reader.read, size: cacheFiles.getSize(archivePath) }
    const zipEntries: ZipEntry[] = []
    for (const entry of readZipEntries(file)) {
      zipEntries.push(entry)
      await progress.advance()
    }
    const entriesByName = indexBackupEntries(zipEntries)
    return await read(new BackupArchive(file, entriesByName, cryptography, progress))
  } catch (error) {
    if (!(error instanceof ZipError)) throw error
    throw new BackupError(error.reason === 'notZip' ? 'notBackup' : error.reason, error.message)
  } finally {
    reader.close()
  }
}

/** Reads the entries that the manifest lists. A read rejects unless the content has its digest. */
class BackupArchive {
  readonly manifest: Manifest

  constructor(
    private readonly file: ZipFile,
    private readonly entriesByName: ReadonlyMap<string, ZipEntry>,
    private readonly cryptography: Cryptography,
    private readonly progress: ProgressTracker,
  ) {
    this.manifest = parseManifest(strFromU8(this.readJsonBytes(MANIFEST_NAME)))
    assertWithinSizeLimit(getTotalSize(this.manifest.entries))
    for (const { name, size: expectedSize } of this.manifest.entries) {
      const { size } = this.getZipEntry(name)
      if (size !== expectedSize) {
        throw new BackupError('corrupt', `${name} has ${size} bytes; expected ${expectedSize}`)
      }
    }
  }

  async readText(entry: ManifestEntry): Promise<string> {
    const bytes = this.readJsonBytes(entry.name)
    await this.verifyChunks(entry, [bytes])
    return strFromU8(bytes)
  }

  /** Without `output`, it only verifies the content. */
  streamContent(entry: ManifestEntry, output?: FileWriter): Promise<void> {
    const chunks = readEntryChunks(this.file, this.getZipEntry(entry.name))
    return this.verifyChunks(entry, chunks, output)
  }

  private async verifyChunks(
    { name, size, digest: expectedDigest }: ManifestEntry,
    chunks: Iterable<Uint8Array>,
    output?: FileWriter,
  ): Promise<void> {
    const contentDigest = createContentDigest(this.cryptography, size)
    for (const chunk of chunks) {
      if (chunk.length > 0) output?.write(chunk)
      await contentDigest.update(chunk)
      await this.progress.advance(chunk.length)
    }
    const digest = await contentDigest.finish()
    if (digest !== expectedDigest) {
      throw new BackupError('corrupt', `${name} has digest ${digest}; expected ${expectedDigest}`)
    }
  }

  private readJsonBytes(name: string): Uint8Array {
    const entry = this.getZipEntry(name)
    if (entry.size <= MAX_JSON_BYTES) return readEntryBytes(this.file, entry)
    throw new BackupError(
      'corrupt',
      `${name} has ${entry.size} bytes; the limit is ${MAX_JSON_BYTES}`,
    )
  }

  private getZipEntry(name: string): ZipEntry {
    const entry = this.entriesByName.get(name)
    if (!entry) throw new BackupError('corrupt', `Archive lacks ${name}`)
    return entry
  }
}
