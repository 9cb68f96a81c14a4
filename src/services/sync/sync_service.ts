import type { SyncActivity } from '@/domain/sync/sync_status'
import type { Ports } from '@/ports/ports'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import type { ReadonlyStore } from '../common/readonly_store'
import type { CoreServices } from '../core_services'
import { createAccountService, type AccountService } from './account_service'
import { CloudConnection, type ConnectionState } from './cloud_connection'
import { createDepartureService, type DepartureService } from './departure_service'
import { FileDownloader } from './file_downloader'
import { createMembershipService, type MembershipService } from './membership_service'
import { createSharingService, type SharingService } from './sharing_service'
import { INITIAL_PROGRESS } from './sync_progress'
import { createSyncRunner } from './sync_runner'
import { createSyncScheduler } from './sync_scheduler'

export interface SyncService
  extends
    BackgroundService,
    AccountService,
    SharingService,
    MembershipService,
    Pick<DepartureService, 'leaveFamily'> {
  connectionStore: ReadonlyStore<ConnectionState>
  activityStore: ReadonlyStore<SyncActivity>
  /** The paths of the files that are not downloaded yet. */
  missingFilesStore: ReadonlyStore<readonly string[]>
  /** It never rejects: a failure is published to `activityStore`. */
  syncNow(): Promise<void>
}

export function createSyncService(ports: Ports, core: CoreServices): SyncService {
  const { vault, calendar, deletedPets, reportError } = core
  const connection = new CloudConnection(ports)
  const downloader = new FileDownloader(ports, vault)
  const runner = createSyncRunner(ports, core, connection, downloader)
  const scheduler = createSyncScheduler(ports, core, runner)
  const departure = createDepartureService(ports, core, { connection, downloader, applyChange })

  async function applyChange(task: () => Promise<void>): Promise<void> {
    try {
      await connection.runChange(task)
      runner.resetActivity()
      await downloader.updateMissingPaths()
    } finally {
      void scheduler.syncNow()
    }
  }

  /** With an account, even a signed-out one, another device may have restored the pet. */
  function purgeIfNotConnected(): void {
    if (!connection.store.getState().account) deletedPets.purgeExpiredPets().catch(reportError)
  }

  /** Records that the device has lost are behind the cursor, and would never be pulled again. */
  function resetProgressAfterFailedLoad(): void {
    if (vault.isReady || !connection.store.getState().account) return
    connection.progress.update(INITIAL_PROGRESS).catch(reportError)
  }

  return {
    ...createAccountService(ports, core, connection, applyChange),
    ...createSharingService(ports, core, connection),
    ...createMembershipService(ports, core, { connection, downloader, applyChange }),
    leaveFamily: departure.leaveFamily,
    connectionStore: connection.store,
    activityStore: runner.store,
    missingFilesStore: downloader.store,
    syncNow() {
      downloader.resetFailedFiles()
      return scheduler.syncNow()
    },
    async load() {
      await Promise.all([connection.store.load(), connection.progress.load()])
    },
    start() {
      resetProgressAfterFailedLoad()
      purgeIfNotConnected()
      return combineSubscriptions(
        departure.start(),
        scheduler.start(),
        calendar.store.subscribe(purgeIfNotConnected),
      )
    },
  }
}
