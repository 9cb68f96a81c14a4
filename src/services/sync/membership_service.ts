import { createMember } from '@/domain/family/membership'
import { getFamilyVaultName, type Invitation } from '@/domain/family/share'
import { PERSONAL_VAULT } from '@/domain/settings/device_settings'
import { isSyncError, SyncError } from '@/domain/sync/sync_error'
import { getPets } from '@/domain/vault/household'
import type { Ports } from '@/ports/ports'
import type { CoreServices } from '../core_services'
import type { Vault } from '../vault/vault'
import type { AccountSession, ApplyChange, CloudConnection } from './cloud_connection'
import type { FileDownloader } from './file_downloader'
import { eraseVault, loadClosedVault, switchVault } from './local_vaults'
import { copyPets } from './pet_copy'

interface JoinOptions {
  bringsOwnPets: boolean
}

/** Joins a family. It needs no paid tier. */
export interface MembershipService {
  listInvitations(): Promise<Invitation[]>
  /** Opens the family's vault. The personal vault stays on the device, closed. */
  joinFamily(invitation: Invitation, options: JoinOptions): Promise<void>
}

export interface MembershipDependencies {
  connection: CloudConnection
  downloader: FileDownloader
  applyChange: ApplyChange
}

export function createMembershipService(
  ports: Ports,
  core: CoreServices,
  { connection, downloader, applyChange }: MembershipDependencies,
): MembershipService {
  const { vault, settings, reportError } = core

  /** Returns the open vault when a removed member rejoins, so that their queue is kept. */
  async function prepareFamilyVault(invitation: Invitation): Promise<Vault> {
    const name = getFamilyVaultName(invitation)
    const { openVault } = settings.getState()
    if (openVault.role !== 'owner' && openVault.name !== name) {
      throw new Error(`Vault ${openVault.name} is open; expected ${PERSONAL_VAULT.name} or ${name}`)
    }
    await connection.store.update({ family: invitation })
    if (openVault.name === name) return vault

    // An interrupted join may have copied pets that the user now keeps private.
    await eraseVault(ports, name, vault)
    return loadClosedVault(ports, name, reportError)
  }

  async function joinFamily(
    session: AccountSession,
    invitation: Invitation,
    { bringsOwnPets }: JoinOptions,
  ): Promise<void> {
    const { path, shareId, vaultId } = invitation
    const store = session.openStore(path)
    if ((await store.readVaultId()) !== vaultId) {
      throw new SyncError('vaultMissing', `share ${shareId} does not hold vault ${vaultId}`)
    }
    const destination = await prepareFamilyVault(invitation)
    await destination.merge((await store.pull()).records, { isPendingSync: false })
    if (bringsOwnPets) {
      await downloader.downloadMissingFiles(session.ownStore)
      await copyPets(ports, getPets(vault.index), { source: vault, destination })
    }
    await destination.commit(() => [createMember(session.account, 'member', ports.clock.now())])
    await switchVault(core, connection, { name: getFamilyVaultName(invitation), role: 'member' })
  }

  return {
    listInvitations: () => connection.runInSession(listInvitations),
    joinFamily: (invitation, options) =>
      applyChange(() =>
        connection.runInSession((session) => joinFamily(session, invitation, options)),
      ),
  }
}

async function listInvitations(session: AccountSession): Promise<Invitation[]> {
  const invitations: Invitation[] = []
  for (const share of await session.listReceivedShares()) {
    try {
      const vaultId = await session.openStore(share.path).readVaultId()
      if (vaultId) invitations.push({ ...share, vaultId })
    } catch (error) {
      // An unrelated share can forbid downloads.
      if (!isSyncError(error, 'refused')) throw error
    }
  }
  return invitations
}
