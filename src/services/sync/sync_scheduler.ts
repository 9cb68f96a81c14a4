import { getBackoffDelayMs } from '@/domain/common/backoff'
import type { Ports } from '@/ports/ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions } from '../common/background_service'
import type { CoreServices } from '../core_services'
import type { SyncRunner } from './sync_runner'

const DEBOUNCE_MS = 1000
const POLL_INTERVAL_MS = 5 * 60_000
const RETRY_BACKOFF = { firstDelayMs: 5000, maxDelayMs: 15 * 60_000 }

interface SyncScheduler {
  /** Syncs at once, whatever the backoff. It never rejects. */
  syncNow(): Promise<void>
  start(): Unsubscribe
}

/** Decides when `runner` runs. */
export function createSyncScheduler(
  { clock, lifecycle, network }: Ports,
  { vault, settings }: CoreServices,
  runner: SyncRunner,
): SyncScheduler {
  let cancelNextRun: Unsubscribe | undefined
  let cancelDebounce: Unsubscribe | undefined
  let failureCount = 0
  let isStarted = false
  let wasOnline: boolean | undefined

  async function syncNow(): Promise<void> {
    cancelNextRun?.()
    await runner.runSync()
    scheduleNextRun()
  }

  function scheduleNextRun(): void {
    cancelNextRun?.()
    const { problem } = runner.store.getState()
    failureCount = problem ? failureCount + 1 : 0
    if (!isStarted || !runner.isLinked() || problem === 'signedOut') return
    const delayMs = problem ? getBackoffDelayMs(failureCount, RETRY_BACKOFF) : POLL_INTERVAL_MS
    cancelNextRun = clock.setTimeout(syncNow, delayMs)
  }

  /** Counting the queue reads the whole vault, so it is deferred rather than part of a save. */
  function handleVaultChange(): void {
    cancelDebounce?.()
    if (runner.isLinked()) cancelDebounce = clock.setTimeout(syncChanges, DEBOUNCE_MS)
  }

  function syncChanges(): void {
    cancelDebounce?.()
    if (!runner.isLinked()) return
    runner.updatePendingCount()
    const { problem, pendingRecordCount } = runner.store.getState()
    const isBackingOff = problem === 'unreachable' || problem === 'refused'
    if (pendingRecordCount > 0 && !isBackingOff) void syncNow()
  }

  /** The system also reports changes that leave the device online, which must not bypass backoff. */
  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline !== wasOnline) void syncNow()
    wasOnline = isOnline
  }

  function stopScheduling(): void {
    isStarted = false
    cancelNextRun?.()
    cancelDebounce?.()
  }

  return {
    syncNow,
    start() {
      isStarted = true
      void syncNow()
      return combineSubscriptions(
        vault.store.subscribe((_, previous) => {
          if (previous.status === 'failed') void syncNow()
          else handleVaultChange()
        }),
        settings.subscribe(({ entitlement }, previous) => {
          if (entitlement.tier !== previous.entitlement.tier) void syncNow()
        }),
        lifecycle.onForeground(syncNow),
        // Timeouts stop in the background, where a delayed change would wait for the next launch.
        lifecycle.onBackground(syncChanges),
        network.onChange(handleNetworkChange),
        stopScheduling,
      )
    },
  }
}
