import { replaceFilePaths, selectTransferredRecords } from '@/domain/family/pet_transfer'
import type { Pet } from '@/domain/pets/pet'
import { createVaultFilePath, getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import { StoredVault, type VaultPorts } from '../vault/stored_vault'
import type { Vault } from '../vault/vault'

/** Copies `pets` with their records and files, and keeps whatever is newer in `destination`. */
export async function copyPets(
  ports: VaultPorts,
  pets: readonly Pet[],
  { source, destination }: { source: Vault; destination: Vault },
): Promise<void> {
  const records = selectTransferredRecords(
    source.getAllRecords(),
    new Set(pets.map(({ id }) => id)),
    (id) => destination.getRecord(id),
  )
  const copies: StoredRecord[] = []
  for (const record of records) copies.push(await copyFiles(ports, record))
  await destination.merge(copies, { isPendingSync: true })
}

/** Erases the vault `name`, which must not be open, with every file that `keptVault` does not use. */
export async function eraseVault(ports: VaultPorts, name: string, keptVault: Vault): Promise<void> {
  const stored = new StoredVault(ports, name)
  await stored.load()
  // Restoring one backup into both vaults makes them refer to the same files.
  const keptPaths = new Set(keptVault.getAllRecords().flatMap(getFilePaths))
  for (const path of stored.table.getAllRecords().flatMap(getFilePaths)) {
    if (!keptPaths.has(path)) await ports.documentFiles.removeFile(path)
  }
  await stored.erase()
}

/** All vaults share one directory, and each removes a file that it no longer refers to. */
async function copyFiles(
  { documentFiles, cryptography }: VaultPorts,
  record: StoredRecord,
): Promise<StoredRecord> {
  const newPaths = new Map<string, string>()
  for (const path of getFilePaths(record)) {
    if (!documentFiles.exists(path)) continue
    const extension = path.slice(path.lastIndexOf('.') + 1)
    const newPath = createVaultFilePath(cryptography.createUuid(), extension)
    await documentFiles.write(newPath, await documentFiles.readBytes(path))
    newPaths.set(path, newPath)
  }
  if (newPaths.size === 0) return record
  return { ...replaceFilePaths(record, newPaths), revisionId: cryptography.createUuid() }
}
