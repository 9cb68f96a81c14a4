import type { RestorePreview } from '@/domain/backup/backup_summary'
import { isLive, planRestore, type RestoreOptions } from '@/domain/backup/restore_plan'
import { selectWinningRevisions } from '@/domain/vault/merge'
import { getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { Vault } from '../vault/vault'
import type { BackupPorts } from './backup_ports'
import { extractFiles, type VerifiedBackup } from './backup_reader'
import type { ProgressTracker } from './progress_tracker'

export function previewRestore(
  ports: BackupPorts,
  vault: Vault,
  backup: VerifiedBackup,
): RestorePreview {
  const vaultRecords = vault.getAllRecords()
  const { newerRevisions, deletedSince } = planRestore(backup.records, vaultRecords)
  const isInVault = ({ id }: StoredRecord): boolean => isLive(vault.getRecord(id))
  return {
    added: newerRevisions.filter((record) => isLive(record) && !isInVault(record)),
    updated: newerRevisions.filter((record) => isLive(record) && isInVault(record)),
    removed: newerRevisions.filter((record) => !isLive(record) && isInVault(record)),
    deletedSince,
    recoveredFileCount: getPathsToExtract(ports, backup, vaultRecords).size,
  }
}

/**
 * Stores the files before their records, so that no record is left without its file. An abort
 * or failure before the merge changes nothing. After a failed merge, repeating it completes it.
 */
export async function restoreBackup(
  ports: BackupPorts,
  vault: Vault,
  backup: VerifiedBackup,
  { includesDeleted }: RestoreOptions,
  progress: ProgressTracker,
): Promise<void> {
  const { cacheFiles, cryptography, documentFiles } = ports
  const vaultRecords = vault.getAllRecords()
  const { newerRevisions, deletedSince } = planRestore(backup.records, vaultRecords)
  const undeleted = includesDeleted ? deletedSince.map((record) => vault.stampEdit(record)) : []
  const revisions = [...newerRevisions, ...undeleted]
  const mergedRecords = selectWinningRevisions([...vaultRecords, ...revisions], () => undefined)
  const paths = getPathsToExtract(ports, backup, mergedRecords)
  const stagingDirectory = `${backup.archivePath}.${cryptography.createUuid()}`

  try {
    await extractFiles(ports, backup, paths, stagingDirectory, progress)
    for (const path of paths) {
      await documentFiles.importFile(cacheFiles.getUri(`${stagingDirectory}/${path}`), path)
    }
    await vault.merge(revisions, { isPendingSync: true })
  } finally {
    await cacheFiles.removeDirectory(stagingDirectory)
    await removeUnreferencedFiles(ports, vault, paths)
  }
}

/** A vault file is immutable, so one that is already on the device is never replaced. */
function getPathsToExtract(
  { documentFiles }: BackupPorts,
  { filePaths }: VerifiedBackup,
  records: readonly StoredRecord[],
): Set<string> {
  const paths = records.flatMap(getFilePaths)
  return new Set(paths.filter((path) => filePaths.has(path) && !documentFiles.exists(path)))
}

/** A file has no record when the merge failed, or when sync deleted the record in the meantime. */
async function removeUnreferencedFiles(
  { documentFiles }: BackupPorts,
  vault: Vault,
  paths: ReadonlySet<string>,
): Promise<void> {
  const referencedPaths = new Set(vault.getAllRecords().flatMap(getFilePaths))
  for (const path of paths) {
    if (!referencedPaths.has(path)) await documentFiles.removeFile(path)
  }
}
