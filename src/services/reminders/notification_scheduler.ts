import type { LocalDateTime } from '@/domain/calendar/calendar_date'
import { isDueDayNotification, type PlannedReminder } from '@/domain/reminders/notification_plan'
import { getNextNotificationDate } from '@/domain/reminders/notification_time'
import type { Clock } from '@/ports/device/clock'
import type { PushGateway, ScheduleResult } from '@/ports/device/push_gateway'

/** Makes the pending notifications equal a plan, with as few gateway calls as it can. */
export class NotificationScheduler {
  /** Undefined when the operating system's state is unknown. */
  private scheduledById: Map<string, PlannedReminder> | undefined

  constructor(
    private readonly gateway: PushGateway,
    private readonly clock: Clock,
  ) {}

  /** Makes the next `applyPlan` schedule everything. It must not be called during `applyPlan`. */
  invalidate(): void {
    this.scheduledById = undefined
  }

  async applyPlan(plan: readonly PlannedReminder[]): Promise<ScheduleResult> {
    const previousById = this.scheduledById
    const plannedById = new Map(plan.map((reminder) => [reminder.id, reminder]))
    // A rejection or refusal below leaves the state unknown.
    this.invalidate()

    for (const id of previousById?.keys() ?? (await this.gateway.listScheduledIds())) {
      if (!plannedById.has(id)) await this.gateway.cancel(id)
    }
    for (const reminder of plan) {
      const result = await this.applyReminder(reminder, previousById?.get(reminder.id))
      if (result === 'refused') return result
    }
    this.scheduledById = plannedById
    return 'scheduled'
  }

  private async applyReminder(
    reminder: PlannedReminder,
    previous: PlannedReminder | undefined,
  ): Promise<ScheduleResult> {
    if (!previous || getContentKey(previous) !== getContentKey(reminder)) {
      return this.gateway.schedule(reminder)
    }
    const leadTime = findLeadTime(reminder)
    const previousLeadTime = findLeadTime(previous)
    if (!leadTime || !previousLeadTime || leadTime.date === previousLeadTime.date) {
      return 'scheduled'
    }

    const isStillPending = previousLeadTime.date >= getNextNotificationDate(this.clock.now())
    return isStillPending
      ? this.gateway.reschedule(reminder.id, leadTime)
      : this.gateway.schedule(reminder)
  }
}

/** Covers everything that `reschedule` cannot change, except `dueOn`, which is part of the id. */
function getContentKey(reminder: PlannedReminder): string {
  const slotKeys = reminder.notifications.map((notification) => {
    const { slot, triggerAt, isLastBeforeLimit } = notification
    const fixedDate = isDueDayNotification(reminder, notification) ? triggerAt.date : ''
    return `${slot}:${fixedDate}:${isLastBeforeLimit}`
  })
  return [reminder.title, reminder.petName, ...slotKeys].join('\n')
}

function findLeadTime({ notifications }: PlannedReminder): LocalDateTime | undefined {
  return notifications.find(({ slot }) => slot === 'lead')?.triggerAt
}
