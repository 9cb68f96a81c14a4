import { DAY_MS } from '@/domain/calendar/calendar_date'
import { findOwner, shouldPublishTier } from '@/domain/family/membership'
import { isSyncError, type SyncProblem } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { CoreServices } from '../core_services'
import type { CloudConnection } from './cloud_connection'
import { pullChanges } from './pull_changes'
import { pushChanges } from './push_changes'

interface SyncOutcome {
  /** A problem that still lets this device download. Any other is thrown. */
  problem: SyncProblem | undefined
  hasRejectedRecords: boolean
}

/** Returns a function that pulls, pushes and compacts once. It must run as a transfer. */
export function createVaultSync(
  ports: Ports,
  { vault, settings, deletedPets, reportError }: CoreServices,
  connection: CloudConnection,
): (store: SyncStore) => Promise<SyncOutcome> {
  const { clock } = ports
  const { progress } = connection
  let nextCompactionAt = 0

  async function publishOwnerTier(): Promise<void> {
    const { openVault, entitlement } = settings.getState()
    if (openVault.role !== 'owner') return
    const { tier } = entitlement
    const { previousTier } = connection.store.getState()
    await vault.commit(() => {
      const owner = findOwner(vault.index)
      const isDue = owner && shouldPublishTier(owner, { tier, previousTier }, clock.now())
      return isDue ? [{ ...owner, tier }] : []
    })
    if (tier !== previousTier) await connection.store.update({ previousTier: tier })
  }

  async function compactStore(store: SyncStore): Promise<void> {
    const { cursor } = progress.getState()
    if (cursor === undefined || clock.now() < nextCompactionAt) return
    try {
      await progress.update({ cursor: await store.compact(cursor) })
    } catch (error) {
      // Each failed attempt can leave another copy of the vault on the server.
      nextCompactionAt = clock.now() + DAY_MS
      if (isSyncError(error, 'signedOut')) throw error
      reportError(error)
    }
  }

  return async function syncVault(store) {
    const context = { ports, vault, store, progress }
    const { hasNewerFormat, hasRejectedRecords, needsCompaction } = await pullChanges(context)
    // A batch that this release cannot read may restore a deleted pet.
    if (!hasNewerFormat) await deletedPets.purgeExpiredPets()
    await publishOwnerTier()

    try {
      await pushChanges(context)
    } catch (error) {
      if (!isSyncError(error, 'refused', 'storageFull', 'fileTooLarge')) throw error
      return { problem: error.problem, hasRejectedRecords }
    }
    if (hasNewerFormat) return { problem: 'needsUpdate', hasRejectedRecords }

    if (needsCompaction) await compactStore(store)
    await connection.store.update({ lastSyncedAt: clock.now() })
    return { problem: undefined, hasRejectedRecords }
  }
}
