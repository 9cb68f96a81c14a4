import type { OpenVault } from '@/domain/settings/device_settings'
import { getFilePaths } from '@/domain/vault/vault_files'
import type { StorageServices } from '../storage_services'
import { StoredVault, type VaultPorts } from '../vault/stored_vault'
import { Vault } from '../vault/vault'
import type { CloudConnection } from './cloud_connection'
import { INITIAL_PROGRESS } from './sync_progress'

/** Loads a vault beside the open one, so that it is complete before the user sees it. */
export async function loadClosedVault(
  ports: VaultPorts,
  name: string,
  reportError: StorageServices['reportError'],
): Promise<Vault> {
  const vault = new Vault(ports, reportError)
  await vault.open(name)
  return vault
}

/** The settings write is the commit point: an earlier interruption leaves the old vault open. */
export async function switchVault(
  { vault, settings }: StorageServices,
  { progress }: CloudConnection,
  openVault: OpenVault,
): Promise<void> {
  await progress.update(INITIAL_PROGRESS)
  await settings.update({ openVault })
  await vault.open(openVault.name)
}

/** Erases the vault `name`, which must not be open, with every file that `keptVault` does not use. */
export async function eraseVault(ports: VaultPorts, name: string, keptVault: Vault): Promise<void> {
  const stored = new StoredVault(ports, name)
  await stored.load()
  // A record that was copied before its file was downloaded has the same path in both vaults.
  const keptPaths = new Set(keptVault.getAllRecords().flatMap(getFilePaths))
  for (const path of stored.table.getAllRecords().flatMap(getFilePaths)) {
    if (!keptPaths.has(path)) await ports.documentFiles.removeFile(path)
  }
  await stored.erase()
}
