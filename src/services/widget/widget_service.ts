import { getBackoffDelayMs } from '@/domain/common/backoff'
import { createWidgetSnapshot } from '@/domain/widget/widget_snapshot'
import type { Ports } from '@/ports/ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import { coalesceRuns } from '../common/task_queue'
import type { CoreServices } from '../core_services'

const RETRY_BACKOFF = { firstDelayMs: 1000, maxDelayMs: 300_000 }

export type WidgetService = BackgroundService

/** Writes the widget's snapshot on launch and whenever the reminders are derived again. */
export function createWidgetService(
  { clock, widgetStore }: Pick<Ports, 'clock' | 'widgetStore'>,
  { vault, reminders, reportError }: CoreServices,
): WidgetService {
  let failureCount = 0
  let cancelRetry: Unsubscribe | undefined

  const writeSnapshot = coalesceRuns(async () => {
    cancelRetry?.()
    // After a failed load the reminder list is empty, and writing it would blank the widget.
    if (!vault.isReady) return
    try {
      await widgetStore.write(
        createWidgetSnapshot(vault.index, reminders.store.getState().reminders),
      )
      failureCount = 0
    } catch (error) {
      if (failureCount === 0) reportError(error)
      failureCount += 1
      cancelRetry = clock.setTimeout(writeSnapshot, getBackoffDelayMs(failureCount, RETRY_BACKOFF))
    }
  })

  return {
    start() {
      void writeSnapshot()
      return combineSubscriptions(reminders.store.subscribe(writeSnapshot), () => cancelRetry?.())
    },
  }
}
