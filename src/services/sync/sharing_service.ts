import { AccessError } from '@/domain/access/access'
import type { Member } from '@/domain/family/member'
import { createMember, findOwner, getMemberId, getMembers } from '@/domain/family/membership'
import { parseEmailAddress } from '@/domain/family/invite_form'
import type { Share } from '@/domain/family/share'
import { SetupError } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { CoreServices } from '../core_services'
import type { CloudConnection } from './cloud_connection'
import { openLinkedStore } from './linked_store'

/** The owner's side of a family. Only inviting needs the paid tier. */
export interface SharingService {
  inviteMember(emailText: string): Promise<Share>
  /** Returns everyone with access, and deletes the record of a member who has lost it. */
  loadShares(): Promise<Share[]>
  /** Ends the access of a member, or of an invitee who has not joined. Returns the other shares. */
  removeMember(memberId: string): Promise<Share[]>
}

export function createSharingService(
  { clock }: Ports,
  { vault, settings }: CoreServices,
  connection: CloudConnection,
): SharingService {
  /** Skips a record that has changed, or whose vault was closed, while the request was pending. */
  async function deleteMembers(members: readonly Member[]): Promise<void> {
    await vault.commit(() =>
      members
        .filter((member) => vault.getRecord(member.id) === member)
        .map(({ id, type }) => ({ id, type, deletedAt: clock.now() })),
    )
  }

  function isOwner(): boolean {
    return settings.getState().openVault.role === 'owner'
  }

  async function holdsPersonalVault(store: SyncStore): Promise<boolean> {
    return (await store.readVaultId()) === connection.store.getState().personalVaultId
  }

  function getInvitedMembers(): Member[] {
    return isOwner() ? getMembers(vault.index).filter(({ role }) => role === 'member') : []
  }

  return {
    async inviteMember(emailText) {
      const { tier } = settings.getState().entitlement
      if (!isOwner()) throw new Error('openVault.role is not owner')
      if (tier !== 'paid') throw new AccessError('paidFeature')
      const email = parseEmailAddress(emailText)
      if (!email) throw new SetupError('unknownInvitee')

      return connection.runInSession(async (session) => {
        const store = await openLinkedStore(session, connection, settings)
        const share = await store.invite(email)
        const owner = { ...createMember(session.account, 'owner', clock.now()), tier }
        await vault.commit(() => (isOwner() && !findOwner(vault.index) ? [owner] : []))
        return share
      })
    },

    loadShares: () =>
      connection.runInSession(async ({ ownStore }) => {
        const members = getInvitedMembers()
        const shares = await ownStore.listShares()
        const memberIds = new Set(shares.map(({ userId }) => getMemberId('member', userId)))
        const formerMembers = members.filter(({ id }) => !memberIds.has(id))
        if (formerMembers.length > 0 && (await holdsPersonalVault(ownStore))) {
          await deleteMembers(formerMembers)
        }
        return shares
      }),

    removeMember: (memberId) =>
      connection.runInSession(async ({ ownStore }) => {
        const shares = await ownStore.listShares()
        const share = shares.find(({ userId }) => getMemberId('member', userId) === memberId)
        if (share) await ownStore.removeShare(share.shareId)
        await deleteMembers(getInvitedMembers().filter(({ id }) => id === memberId))
        return shares.filter((otherShare) => otherShare !== share)
      }),
  }
}
