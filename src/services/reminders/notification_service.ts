import { createStore } from 'zustand/vanilla'
import { planNotifications } from '@/domain/reminders/notification_plan'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { NotificationPermission } from '@/ports/device/push_gateway'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import type { ReadonlyStore } from '../common/readonly_store'
import { coalesceRuns } from '../common/task_queue'
import type { StorageServices } from '../storage_services'
import { NotificationScheduler } from './notification_scheduler'
import type { ReminderService } from './reminder_service'

export interface NotificationService extends BackgroundService {
  permissionStore: ReadonlyStore<NotificationPermission>
  requestPermission(): Promise<void>
}

export function createNotificationService(
  { clock, lifecycle, pushGateway }: DevicePorts,
  { vault, reportError }: StorageServices,
  reminders: ReminderService,
): NotificationService {
  const permissionStore = createStore<NotificationPermission>(() => 'undetermined')
  const scheduler = new NotificationScheduler(pushGateway, clock)
  let isSystemStateStale = true

  const updateSchedule = coalesceRuns(async () => {
    if (isSystemStateStale) {
      isSystemStateStale = false
      scheduler.invalidate()
      permissionStore.setState(await pushGateway.getPermission())
    }
    // After a failed load the reminder list is empty, and applying it would cancel everything.
    if (!vault.isReady) return
    const plan = planNotifications(reminders.store.getState().reminders, clock.now())
    const result = await scheduler.applyPlan(plan)
    if (result === 'refused') permissionStore.setState(await pushGateway.getPermission())
  })

  /** Android can drop alarms that it still lists, and keeps the old time zone in the others. */
  function rescheduleAll(): Promise<void> {
    isSystemStateStale = true
    return updateSchedule().catch(reportError)
  }

  return {
    permissionStore,
    start() {
      void rescheduleAll()
      return combineSubscriptions(
        reminders.store.subscribe(() => updateSchedule().catch(reportError)),
        lifecycle.onForeground(rescheduleAll),
      )
    },
    async requestPermission() {
      permissionStore.setState(await pushGateway.requestPermission())
      await rescheduleAll()
    },
  }
}
