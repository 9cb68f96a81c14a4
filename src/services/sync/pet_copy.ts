import {
  replaceFilePaths,
  selectRestoredRecords,
  selectTransferredRecords,
} from '@/domain/family/pet_transfer'
import type { Pet } from '@/domain/pets/pet'
import { createVaultFilePath, getFileExtension, getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { VaultPorts } from '../vault/stored_vault'
import type { Vault } from '../vault/vault'

/**
 * Copies `pets` with their records and files. It keeps whatever is newer in `destination`, except
 * the deletion of one of `pets`.
 */
export async function copyPets(
  ports: VaultPorts,
  pets: readonly Pet[],
  { source, destination }: { source: Vault; destination: Vault },
): Promise<void> {
  const transfer = {
    sourceRecords: source.getAllRecords(),
    petIds: new Set(pets.map(({ id }) => id)),
    getExisting: (id: string) => destination.getRecord(id),
  }
  const records = [
    ...selectTransferredRecords(transfer),
    ...selectRestoredRecords(transfer).map((record) => destination.stampEdit(record)),
  ]
  const copies: StoredRecord[] = []
  for (const record of records) copies.push(await copyFiles(ports, record))
  await destination.merge(copies, { isPendingSync: true })
}

/** All vaults share one directory, and each removes a file that it no longer refers to. */
async function copyFiles(
  { documentFiles, cryptography }: VaultPorts,
  record: StoredRecord,
): Promise<StoredRecord> {
  const newPaths = new Map<string, string>()
  for (const path of getFilePaths(record)) {
    if (!documentFiles.exists(path)) continue
    const newPath = createVaultFilePath(cryptography.createUuid(), getFileExtension(path))
    await documentFiles.write(newPath, await documentFiles.readBytes(path))
    newPaths.set(path, newPath)
  }
  if (newPaths.size === 0) return record
  return { ...replaceFilePaths(record, newPaths), revisionId: cryptography.createUuid() }
}
