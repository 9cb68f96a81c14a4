import { replaceFilePaths } from '@/domain/family/pet_transfer'
import { PERSONAL_VAULT } from '@/domain/settings/device_settings'
import { getReferencedFilePaths } from '@/domain/sync/referenced_files'
import { createVaultFilePath, getFileExtension, getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { Vault } from '../vault/vault'
import type { BackupPorts } from './backup_ports'

interface RenamedRevisions {
  revisions: StoredRecord[]
  /** From a file's path in the archive to its path in the vault, where they differ. */
  newPaths: ReadonlyMap<string, string>
}

/** Omits the members of someone else's family, who would appear as the user's own once restored. */
export function getRecordsToBackUp(vault: Vault): StoredRecord[] {
  const records = vault.getAllRecords()
  return isFamilyVault(vault) ? records.filter(({ type }) => type !== 'member') : records
}

/**
 * Gives a new path to each file of `revisions` that the closed personal vault may own. Vaults share
 * one directory, so deleting the family's record would otherwise erase the personal one's file.
 */
export function renamePersonalFiles(
  { cryptography, documentFiles }: BackupPorts,
  vault: Vault,
  revisions: StoredRecord[],
): RenamedRevisions {
  const newPaths = new Map<string, string>()
  if (!isFamilyVault(vault)) return { revisions, newPaths }

  const familyPaths = new Set(getReferencedFilePaths(vault.index))
  for (const path of revisions.flatMap(getFilePaths)) {
    if (familyPaths.has(path) || !documentFiles.exists(path)) continue
    newPaths.set(path, createVaultFilePath(cryptography.createUuid(), getFileExtension(path)))
  }

  function applyNewPaths(record: StoredRecord): StoredRecord {
    if (!getFilePaths(record).some((path) => newPaths.has(path))) return record
    // It must beat the backup's revision, so that a repeated restore is harmless, but no later edit.
    const stamp = { updatedAt: record.updatedAt + 1, revisionId: cryptography.createUuid() }
    return { ...replaceFilePaths(record, newPaths), ...stamp }
  }

  return { revisions: revisions.map(applyNewPaths), newPaths }
}

/** True while the user is, or was, a member of a family that someone else owns. */
function isFamilyVault(vault: Vault): boolean {
  return vault.store.getState().name !== PERSONAL_VAULT.name
}
