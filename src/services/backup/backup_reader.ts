import { BackupError } from '@/domain/backup/backup_error'
import { summarizeRecords, type BackupSummary } from '@/domain/backup/backup_summary'
import { getTotalSize, isBatchName } from '@/domain/backup/manifest'
import { NewerFormatError, parseBatch } from '@/domain/vault/batch'
import { isWellFormedRecord } from '@/domain/vault/record_shape'
import type { StoredRecord } from '@/domain/vault/vault_record'
import { withBackupArchive } from './backup_archive'
import type { BackupPorts } from './backup_ports'
import type { ProgressTracker } from './progress_tracker'

export interface VerifiedBackup {
  /** Relative to the cache directory. */
  archivePath: string
  records: StoredRecord[]
  /** The vault files that the archive holds. */
  filePaths: ReadonlySet<string>
  summary: BackupSummary
}

/** Reads every entry of the archive and writes nothing. It rejects a bad one with `BackupError`. */
export function verifyBackup(
  ports: BackupPorts,
  archivePath: string,
  progress: ProgressTracker,
): Promise<VerifiedBackup> {
  return withBackupArchive(ports, archivePath, progress, async (archive) => {
    const { createdAt, entries } = archive.manifest
    const batches: StoredRecord[][] = []
    const filePaths = new Set<string>()
    progress.setTotal(getTotalSize(entries))
    for (const entry of entries) {
      if (isBatchName(entry.name)) {
        batches.push(parseRecords(entry.name, await archive.readText(entry)))
      } else {
        await archive.streamContent(entry)
        filePaths.add(entry.name)
      }
    }

    const records = batches.flat()
    const size = ports.cacheFiles.getSize(archivePath)
    const summary = { ...summarizeRecords(records, filePaths), createdAt, size }
    return { archivePath, records, filePaths, summary }
  })
}

/** Copies the entries `names` from the archive to `outputDirectory`, in the cache directory. */
export function extractFiles(
  ports: BackupPorts,
  { archivePath }: VerifiedBackup,
  names: ReadonlySet<string>,
  outputDirectory: string,
  progress: ProgressTracker,
): Promise<void> {
  return withBackupArchive(ports, archivePath, progress, async (archive) => {
    const entries = archive.manifest.entries.filter(({ name }) => names.has(name))
    progress.setTotal(getTotalSize(entries))
    for (const entry of entries) {
      const output = ports.cacheFiles.openWriter(`${outputDirectory}/${entry.name}`)
      await archive.streamContent(entry, output).finally(() => output.close())
    }
  })
}

function parseRecords(name: string, json: string): StoredRecord[] {
  try {
    const { records } = parseBatch(name, json)
    if (records.every(isWellFormedRecord)) return records
  } catch (error) {
    if (error instanceof NewerFormatError) throw new BackupError('newerFormat', error.message)
  }
  throw new BackupError('corrupt', `${name} is not a batch of well-formed records`)
}
