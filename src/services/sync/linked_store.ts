import { findCurrentShare } from '@/domain/family/share'
import { SetupError, SyncError } from '@/domain/sync/sync_error'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { StorageServices } from '../storage_services'
import type { AccountSession, CloudConnection } from './cloud_connection'

/** Returns the open vault's store, after checking that it holds the vault that the user agreed to. */
export async function openLinkedStore(
  session: AccountSession,
  connection: CloudConnection,
  settings: StorageServices['settings'],
): Promise<SyncStore> {
  const { personalVaultId, family } = connection.store.getState()
  const { openVault } = settings.getState()
  if (openVault.role === 'owner') {
    assertSameVault(await session.ownStore.readVaultId(), personalVaultId)
    return session.ownStore
  }
  if (!family) throw new SyncError('vaultMissing', `vault ${openVault.name} has no invitation`)

  const store = session.openStore(family.path)
  if ((await store.readVaultId()) === family.vaultId) return store

  // A removed member gets 404, but so does one whose directory was renamed or whose proxy is down.
  const shares = await session.listReceivedShares().catch((cause) => {
    if (!(cause instanceof SetupError)) throw cause
    throw new SyncError('unreachable', 'the sharing API is unavailable', { cause })
  })
  const share = findCurrentShare(shares, family)
  if (!share) {
    await settings.update({ openVault: { ...openVault, role: 'removedMember' } })
    throw new SyncError('vaultMissing', `share ${family.shareId} was removed`)
  }

  const movedStore = session.openStore(share.path)
  assertSameVault(await movedStore.readVaultId(), family.vaultId)
  await connection.store.update({ family: { ...family, ...share } })
  return movedStore
}

function assertSameVault(vaultId: string | undefined, expectedId: string | undefined): void {
  if (vaultId === undefined) throw new SyncError('vaultMissing', 'vault.json is absent')
  if (vaultId !== expectedId) {
    throw new SyncError('differentVault', `vaultId is ${vaultId}; expected ${expectedId}`)
  }
}
