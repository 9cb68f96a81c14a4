import { createMember, getMemberId } from '@/domain/family/membership'
import type { Invitation } from '@/domain/family/share'
import { PERSONAL_VAULT, type OpenVault } from '@/domain/settings/device_settings'
import { isSyncError, SyncError } from '@/domain/sync/sync_error'
import { findPet, getPets } from '@/domain/vault/household'
import type { Ports } from '@/ports/ports'
import type { CoreServices } from '../core_services'
import { Vault } from '../vault/vault'
import type { AccountSession, ApplyChange, CloudConnection } from './cloud_connection'
import type { FileDownloader } from './file_downloader'
import { openLinkedStore } from './linked_store'
import { pushChanges } from './push_changes'
import { INITIAL_PROGRESS } from './sync_progress'
import { copyPets, eraseVault } from './vault_transfer'

interface JoinOptions {
  bringsOwnPets: boolean
}

/** The invited person's side of a family. It needs no paid tier. */
export interface MembershipService {
  listInvitations(): Promise<Invitation[]>
  /** Opens the family's vault. The personal vault stays on the device, closed. */
  joinFamily(invitation: Invitation, options: JoinOptions): Promise<void>
  /** Reopens the personal vault, updates the pets brought from it, and erases the family's copy. */
  leaveFamily(): Promise<void>
}

interface MembershipDependencies {
  connection: CloudConnection
  downloader: FileDownloader
  applyChange: ApplyChange
}

export function createMembershipService(
  ports: Ports,
  { vault, settings, reportError }: CoreServices,
  { connection, downloader, applyChange }: MembershipDependencies,
): MembershipService {
  const { clock } = ports
  const { progress } = connection

  /** Loads a vault beside the open one, so that it is complete before the user sees it. */
  async function loadClosedVault(name: string): Promise<Vault> {
    const closedVault = new Vault(ports, reportError)
    await closedVault.open(name)
    return closedVault
  }

  /** The settings write is the commit point: an earlier interruption leaves the old vault open. */
  async function switchVault(openVault: OpenVault): Promise<void> {
    await progress.update(INITIAL_PROGRESS)
    await settings.update({ openVault })
    await vault.open(openVault.name)
  }

  async function prepareFamilyVault(name: string): Promise<Vault> {
    const { openVault } = settings.getState()
    if (openVault.name === name) return vault
    if (openVault.role !== 'owner') {
      throw new Error(`Vault ${openVault.name} is open; expected ${PERSONAL_VAULT.name}`)
    }
    // An interrupted join may have left pets there that the user now wants to keep private.
    await eraseVault(ports, name, vault)
    return loadClosedVault(name)
  }

  async function joinFamily(
    session: AccountSession,
    invitation: Invitation,
    { bringsOwnPets }: JoinOptions,
  ): Promise<void> {
    const store = session.openStore(invitation.path)
    if ((await store.readVaultId()) !== invitation.vaultId) {
      throw new SyncError('vaultMissing', `share ${invitation.shareId} holds no such vault`)
    }
    const name = `family-${invitation.vaultId}`
    const destination = await prepareFamilyVault(name)
    await destination.merge((await store.pull()).records, { isPendingSync: false })
    if (bringsOwnPets) {
      await downloader.downloadMissingFiles(session.ownStore)
      await copyPets(ports, getPets(vault.index), { source: vault, destination })
    }
    await destination.commit(() => [createMember(session.account, 'member', clock.now())])
    await connection.store.update({ family: invitation })
    await switchVault({ name, role: 'member' })
  }

  /** Finishes this device's transfers, then gives up the share. */
  async function resignMembership(session: AccountSession): Promise<void> {
    const store = await openLinkedStore(session, connection, settings)
    const id = getMemberId('member', session.account.userId)
    await downloader.downloadMissingFiles(store)
    await pushChanges({ ports, vault, store, progress })
    await store.push([vault.stampEdit({ id, type: 'member', deletedAt: clock.now() })])
    const { family } = connection.store.getState()
    if (family) await store.removeShare(family.shareId)
  }

  async function leaveFamily(): Promise<void> {
    const { name, role } = settings.getState().openVault
    if (role === 'owner') return
    // A member must be able to leave a server that no longer answers.
    if (role === 'member') await connection.runInSession(resignMembership).catch(reportError)

    const destination = await loadClosedVault(PERSONAL_VAULT.name)
    const ownPets = getPets(vault.index).filter(({ id }) => findPet(destination.index, id))
    if (destination.isReady) await copyPets(ports, ownPets, { source: vault, destination })
    await switchVault(PERSONAL_VAULT)
    await connection.store.update({ family: undefined })
    await eraseVault(ports, name, vault)
  }

  return {
    listInvitations: () => connection.runInSession(listInvitations),
    joinFamily: (invitation, options) =>
      applyChange(() =>
        connection.runInSession((session) => joinFamily(session, invitation, options)),
      ),
    leaveFamily: () => applyChange(leaveFamily),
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
