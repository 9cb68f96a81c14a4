import { DAY_MS } from '@/domain/calendar/calendar_date'
import { isRefusal, isSyncError, type SyncProblem } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { CoreServices } from '../core_services'
import type { CloudConnection } from './cloud_connection'
import { updateOwnMemberRecord } from './own_member_record'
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
  core: CoreServices,
  connection: CloudConnection,
): (store: SyncStore) => Promise<SyncOutcome> {
  const { clock } = ports
  const { vault, deletedPets, reportError } = core
  const { progress } = connection
  let nextCompactionAt = 0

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
    await updateOwnMemberRecord(core, connection, clock.now())

    try {
      await pushChanges(context)
    } catch (error) {
      if (!isRefusal(error)) throw error
      return { problem: error.problem, hasRejectedRecords }
    }
    if (hasNewerFormat) return { problem: 'needsUpdate', hasRejectedRecords }

    if (needsCompaction) await compactStore(store)
    await connection.store.update({ lastSyncedAt: clock.now() })
    return { problem: undefined, hasRejectedRecords }
  }
}
