import { createStore } from 'zustand/vanilla'
import { SyncError } from '@/domain/sync/sync_error'
import type { SyncActivity } from '@/domain/sync/sync_status'
import type { Ports } from '@/ports/ports'
import type { ReadonlyStore } from '../common/readonly_store'
import { coalesceRuns } from '../common/task_queue'
import type { CoreServices } from '../core_services'
import type { AccountSession, CloudConnection } from './cloud_connection'
import type { FileDownloader } from './file_downloader'
import { openLinkedStore } from './linked_store'
import { createVaultSync } from './vault_sync'

const IDLE_ACTIVITY: SyncActivity = {
  isSyncing: false,
  problem: undefined,
  pendingRecordCount: 0,
  hasRejectedRecords: false,
}

export interface SyncRunner {
  /** `isSyncing` becomes false after the pull and the push; downloads continue after that. */
  store: ReadonlyStore<SyncActivity>
  /** Returns whether the open vault has a cloud to sync with. */
  isLinked(): boolean
  /** Syncs once and publishes the outcome to `store`. It never rejects. */
  runSync(): Promise<void>
  updatePendingCount(): void
  resetActivity(): void
}

export function createSyncRunner(
  ports: Ports,
  core: CoreServices,
  connection: CloudConnection,
  downloader: FileDownloader,
): SyncRunner {
  const { vault, settings, reportError } = core
  const store = createStore<SyncActivity>(() => IDLE_ACTIVITY)
  const syncVault = createVaultSync(ports, core, connection)
  const requestRun = coalesceRuns(() => connection.runTransfer(attemptSync))
  let isRunQueued = false

  function isLinked(): boolean {
    const { name, role } = settings.getState().openVault
    const isOpen = vault.isReady && vault.store.getState().name === name
    return isOpen && role !== 'removedMember' && connection.store.getState().account !== undefined
  }

  function publishActivity(activity: Partial<SyncActivity>): void {
    store.setState({ ...activity, pendingRecordCount: vault.getPendingRecords().length })
  }

  async function transferChanges(session: AccountSession): Promise<void> {
    if (!(await ports.network.isOnline())) throw new SyncError('offline', 'no network connection')
    const syncStore = await openLinkedStore(session, connection, settings)
    publishActivity({ ...(await syncVault(syncStore)), isSyncing: isRunQueued })
    // An edit must not wait behind a long download. The next run resumes it.
    await downloader.downloadMissingFiles(syncStore, () => isRunQueued)
  }

  async function attemptSync(signal: AbortSignal): Promise<void> {
    isRunQueued = false
    if (signal.aborted || !isLinked()) return store.setState({ isSyncing: false })
    try {
      await connection.runInSession(transferChanges, signal)
    } catch (error) {
      if (signal.aborted || !isLinked()) return store.setState(IDLE_ACTIVITY)
      if (!(error instanceof SyncError)) reportError(error)
      const problem = error instanceof SyncError ? error.problem : 'deviceError'
      publishActivity({ problem, isSyncing: isRunQueued })
    }
  }

  return {
    store,
    isLinked,
    updatePendingCount: () => publishActivity({}),
    resetActivity: () => store.setState(IDLE_ACTIVITY),
    async runSync() {
      if (!isLinked()) return
      isRunQueued = true
      store.setState({ isSyncing: true })
      await requestRun()
    },
  }
}
