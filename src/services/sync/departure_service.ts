import { getMemberId } from '@/domain/family/membership'
import { findCurrentShare, getFamilyVaultName } from '@/domain/family/share'
import { PERSONAL_VAULT } from '@/domain/settings/device_settings'
import { findPet, getPets } from '@/domain/vault/household'
import { getHouseholdRecords } from '@/domain/vault/vault_index'
import type { Ports } from '@/ports/ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import type { CoreServices } from '../core_services'
import type { VaultState } from '../vault/vault'
import type { AccountSession } from './cloud_connection'
import { openLinkedStore } from './linked_store'
import { eraseVault, loadClosedVault, switchVault } from './local_vaults'
import type { MembershipDependencies } from './membership_service'
import { copyPets } from './pet_copy'
import { pushChanges } from './push_changes'

interface LeaveOptions {
  /** Without it, leaving rejects when the queue cannot be pushed. */
  discardsUnsentChanges?: boolean
}

export interface DepartureService {
  /**
   * Copies the pets that the member brought or added to the personal vault, reopens it, and erases
   * the family's vault from this device.
   */
  leaveFamily(options?: LeaveOptions): Promise<void>
  start(): Unsubscribe
}

export function createDepartureService(
  ports: Ports,
  core: CoreServices,
  { connection, downloader, applyChange }: MembershipDependencies,
): DepartureService {
  const { vault, settings, reportError } = core

  /** A record names no author, but only one that this device wrote is new and pending at once. */
  function trackAddedPets({ name, index }: VaultState, previous: VaultState): void {
    const pets = getHouseholdRecords(index, 'pet')
    const previousPets = getHouseholdRecords(previous.index, 'pet')
    const isEdit = previous.status === 'ready' && name === previous.name
    if (!isEdit || pets === previousPets || name === PERSONAL_VAULT.name) return

    const newIds = pets
      .map(({ id }) => id)
      .filter((id) => !previousPets.some((pet) => pet.id === id))
    if (newIds.length === 0) return
    const pendingIds = new Set(vault.getPendingRecords().map(({ id }) => id))
    const addedIds = newIds.filter((id) => pendingIds.has(id))
    connection.store
      .update(({ addedPetIds = [] }) => ({ addedPetIds: [...addedPetIds, ...addedIds] }))
      .catch(reportError)
  }

  /** Finishes this device's transfers, then deletes the share. */
  async function endMembership(session: AccountSession): Promise<void> {
    const store = await openLinkedStore(session, connection, settings)
    const id = getMemberId('member', session.account.userId)
    await pushChanges({ ports, vault, store, progress: connection.progress })
    await downloader.downloadMissingFiles(store)
    await store.push([vault.stampEdit({ id, type: 'member', deletedAt: ports.clock.now() })])
    const { family } = connection.store.getState()
    const share = family && findCurrentShare(await session.listReceivedShares(), family)
    if (share) await store.removeShare(share.shareId)
  }

  async function copyOwnPets(): Promise<void> {
    const destination = await loadClosedVault(ports, PERSONAL_VAULT.name, reportError)
    const { addedPetIds = [] } = connection.store.getState()
    const ownPets = getPets(vault.index).filter(
      ({ id }) => addedPetIds.includes(id) || findPet(destination.index, id),
    )
    if (destination.isReady) await copyPets(ports, ownPets, { source: vault, destination })
  }

  /** `family` is cleared last, so the next launch repeats an interrupted erasure. */
  async function eraseFamilyVault(name: string): Promise<void> {
    await eraseVault(ports, name, vault)
    await connection.store.update({ family: undefined, addedPetIds: undefined })
  }

  async function leaveFamily({ discardsUnsentChanges }: LeaveOptions = {}): Promise<void> {
    const { name, role } = settings.getState().openVault
    if (role === 'owner') return
    try {
      if (role === 'member') await connection.runInSession(endMembership)
    } catch (error) {
      if (vault.getPendingRecords().length > 0 && !discardsUnsentChanges) throw error
      // A member must be able to leave a server that no longer responds.
      reportError(error)
    }
    await copyOwnPets()
    await switchVault(core, connection, PERSONAL_VAULT)
    await eraseFamilyVault(name)
  }

  return {
    leaveFamily: (options) => applyChange(() => leaveFamily(options)),
    start() {
      const { family } = connection.store.getState()
      if (family && vault.isReady && settings.getState().openVault.role === 'owner') {
        connection.runChange(() => eraseFamilyVault(getFamilyVaultName(family))).catch(reportError)
      }
      return vault.store.subscribe(trackAddedPets)
    },
  }
}
