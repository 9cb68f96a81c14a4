import type { RestorePreview } from '@/domain/backup/backup_summary'
import { planRestore, type RestoreOptions } from '@/domain/backup/restore_plan'
import { getReferencedFilePaths } from '@/domain/sync/referenced_files'
import { getFilePaths } from '@/domain/vault/vault_files'
import { isLive, type StoredRecord } from '@/domain/vault/vault_record'
import type { Vault } from '../vault/vault'
import type { BackupPorts } from './backup_ports'
import { extractFiles, type VerifiedBackup } from './backup_reader'
import { renamePersonalFiles } from './family_vault'
import type { ProgressTracker } from './progress_tracker'

export function previewRestore(
  { documentFiles }: BackupPorts,
  vault: Vault,
  backup: VerifiedBackup,
): RestorePreview {
  const { newerRevisions, deletedSince } = planRestore(backup.records, vault.getAllRecords())
  const isInVault = ({ id }: StoredRecord): boolean => isLive(vault.getRecord(id))
  return {
    added: newerRevisions.filter((record) => isLive(record) && !isInVault(record)),
    updated: newerRevisions.filter((record) => isLive(record) && isInVault(record)),
    removed: newerRevisions.filter((record) => !isLive(record) && isInVault(record)),
    deletedSince,
    recoveredFileCount: getReferencedFilePaths(vault.index).filter(
      (path) => backup.filePaths.has(path) && !documentFiles.exists(path),
    ).length,
  }
}

/**
 * Stores the files before their records, so that no record is left without its file. An abort or
 * failure before the merge changes nothing. After a failed merge, a second call completes it.
 */
export async function restoreBackup(
  ports: BackupPorts,
  vault: Vault,
  backup: VerifiedBackup,
  { includesDeleted }: RestoreOptions,
  progress: ProgressTracker,
): Promise<void> {
  const { cacheFiles, cryptography, documentFiles } = ports
  const { newerRevisions, deletedSince } = planRestore(backup.records, vault.getAllRecords())
  const undeleted = includesDeleted ? deletedSince.map((record) => vault.stampEdit(record)) : []
  const { revisions, newPaths } = renamePersonalFiles(ports, vault, [
    ...newerRevisions,
    ...undeleted,
  ])

  const neededPaths = new Set([
    ...getReferencedFilePaths(vault.index),
    ...revisions.flatMap(getFilePaths),
  ])
  // A vault file is immutable, so one that is already on the device is never replaced.
  const files = [...backup.filePaths]
    .map((name) => ({ name, path: newPaths.get(name) ?? name }))
    .filter(({ path }) => neededPaths.has(path) && !documentFiles.exists(path))
  const stagingDirectory = `${backup.archivePath}.${cryptography.createUuid()}`

  try {
    const names = new Set(files.map(({ name }) => name))
    await extractFiles(ports, backup, names, stagingDirectory, progress)
    for (const { name, path } of files) {
      await documentFiles.importFile(cacheFiles.getUri(`${stagingDirectory}/${name}`), path)
    }
    await vault.merge(revisions, { isPendingSync: true })
  } finally {
    // A file has no record when the merge failed, or when sync deleted the record in the meantime.
    const referencedPaths = new Set(getReferencedFilePaths(vault.index))
    const orphans = files.filter(({ path }) => !referencedPaths.has(path))
    for (const { path } of orphans) await documentFiles.removeFile(path)
    await cacheFiles.removeDirectory(stagingDirectory)
  }
}
