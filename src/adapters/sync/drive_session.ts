import { strFromU8, strToU8 } from 'fflate'
import { SyncError } from '@/domain/sync/sync_error'
import { FORMAT_VERSION } from '@/domain/vault/batch'
import type { Cryptography } from '@/ports/device/cryptography'
import type { CloudSession } from '@/ports/sync/sync_ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { CloudDrive } from './cloud_drive'
import type { ShareApi } from './ocs_share_api'
import { RemoteBatches } from './remote_batches'
import { createRemoteFiles } from './remote_files'
import { createRemoteRecords } from './remote_records'

/** A vault id becomes part of local storage keys and file names. */
const VAULT_ID_PATTERN = /^[\w-]{1,64}$/

/** Lays out each vault as `vault.json`, `records/` and `blobs/` in one directory of `drive`. */
export function createDriveSession(
  drive: CloudDrive,
  shareApi: ShareApi,
  cryptography: Cryptography,
): CloudSession {
  function openStore(vaultPath: string): SyncStore {
    const manifestPath = `${vaultPath}/vault.json`
    const recordsPath = `${vaultPath}/records`
    const blobsPath = `${vaultPath}/blobs`

    async function readVaultId(): Promise<string | undefined> {
      const content = await drive.readFile(manifestPath)
      return content && parseVaultId(strFromU8(content))
    }

    async function createVault(vaultId: string): Promise<void> {
      for (const path of [vaultPath, recordsPath, blobsPath]) await drive.createDirectory(path)
      if ((await readVaultId()) === vaultId) return
      const manifest = JSON.stringify({ formatVersion: FORMAT_VERSION, vaultId })
      await drive.writeFile(manifestPath, strToU8(manifest))
    }

    return {
      ...createRemoteRecords(new RemoteBatches(drive, recordsPath, cryptography)),
      ...createRemoteFiles(drive, blobsPath, cryptography),
      readVaultId,
      createVault,
      invite: (email) => shareApi.createShare(vaultPath, email),
      listShares: () => shareApi.listShares(vaultPath),
      removeShare: (shareId) => shareApi.deleteShare(shareId),
    }
  }

  return { openStore, listReceivedShares: () => shareApi.listReceivedShares() }
}

function parseVaultId(json: string): string | undefined {
  const { formatVersion, vaultId } = parseManifest(json)
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    const detail = `vault.json has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`
    throw new SyncError('needsUpdate', detail)
  }
  return typeof vaultId === 'string' && VAULT_ID_PATTERN.test(vaultId) ? vaultId : undefined
}

function parseManifest(json: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(json) }
  } catch {
    // An interrupted `createVault` leaves a truncated manifest, which the next one replaces.
    return {}
  }
}
