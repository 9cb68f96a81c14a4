import { BackupError } from '@/domain/backup/backup_error'
import { getBatchName, MANIFEST_NAME } from '@/domain/backup/manifest'
import type { ZipEntry } from '../archive/zip_directory'

/**
 * Returns the entries beside and below the manifest, by their name relative to it. Zipping a
 * backup again on a computer usually wraps it in a directory.
 */
export function indexBackupEntries(zipEntries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const rootPrefix = findRootPrefix(zipEntries.map(({ name }) => name))
  return new Map(
    zipEntries
      .filter(({ name }) => name.startsWith(rootPrefix))
      .map((entry) => [entry.name.slice(rootPrefix.length), entry]),
  )
}

function findRootPrefix(names: readonly string[]): string {
  const [manifestName, ...otherManifestNames] = names.filter((name) =>
    endsWithPath(name, MANIFEST_NAME),
  )
  if (otherManifestNames.length > 0) {
    throw new BackupError('severalBackups', `Archive has more than one ${MANIFEST_NAME}`)
  }
  if (manifestName !== undefined) return manifestName.slice(0, -MANIFEST_NAME.length)

  const message = `Archive has no ${MANIFEST_NAME}`
  const hasBatch = names.some((name) => endsWithPath(name, getBatchName(0)))
  if (hasBatch) throw new BackupError('corrupt', message)
  const hasInnerZip = names.some((name) => name.toLowerCase().endsWith('.zip'))
  throw new BackupError(hasInnerZip ? 'nested' : 'notBackup', message)
}

function endsWithPath(name: string, path: string): boolean {
  return name === path || name.endsWith(`/${path}`)
}
