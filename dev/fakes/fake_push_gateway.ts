import { toTimestamp, type LocalDateTime, type Timestamp } from '@/domain/calendar/calendar_date'
import {
  getNotificationContent,
  getNotificationId,
  NOTIFICATION_SLOTS,
  type NotificationContent,
  type NotificationSlot,
  type PlannedReminder,
} from '@/domain/reminders/notification_plan'
import type { Clock } from '@/ports/device/clock'
import type {
  NotificationPermission,
  NotificationResponse,
  PushGateway,
  ScheduleResult,
} from '@/ports/device/push_gateway'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { ListenerSet } from './listener_set'

interface PendingNotification extends NotificationContent {
  reminderId: string
  slot: NotificationSlot
  triggerAt: LocalDateTime
  /** Fixed when it is scheduled, as on Android. */
  timestamp: Timestamp
}

export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'granted'
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission = 'granted'
  readonly calls: {
    method: 'schedule' | 'cancel' | 'reschedule'
    id: string
    notifyAt?: LocalDateTime
  }[] = []
  readonly responses = new ListenerSet<NotificationResponse>()
  readonly pendingById = new Map<string, PendingNotification>()

  constructor(private readonly clock: Clock) {}

  /** Soonest first. */
  getPending(): PendingNotification[] {
    return [...this.pendingById.values()]
      .filter(({ timestamp }) => timestamp > this.clock.now())
      .sort((left, right) => left.timestamp - right.timestamp)
  }

  async schedule(reminder: PlannedReminder): Promise<ScheduleResult> {
    this.calls.push({ method: 'schedule', id: reminder.id, notifyAt: reminder.notifyAt })
    if (this.permission !== 'granted') return 'refused'
    this.removePending(reminder.id)
    for (const notification of reminder.notifications) {
      const { slot, triggerAt } = notification
      this.addPending({
        ...getNotificationContent(reminder, notification, 'en-US'),
        reminderId: reminder.id,
        slot,
        triggerAt,
      })
    }
    return 'scheduled'
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ method: 'cancel', id })
    this.removePending(id)
  }

  async reschedule(id: string, notifyAt: LocalDateTime): Promise<ScheduleResult> {
    this.calls.push({ method: 'reschedule', id, notifyAt })
    if (this.permission !== 'granted') return 'refused'
    const lead = this.getPending().find(
      ({ reminderId, slot }) => reminderId === id && slot === 'lead',
    )
    if (!lead) throw new Error(`Reminder ${id} has no pending lead notification`)
    this.addPending({ ...lead, triggerAt: notifyAt })
    return 'scheduled'
  }

  async listScheduledIds(): Promise<string[]> {
    return [...new Set(this.getPending().map(({ reminderId }) => reminderId))]
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer
    return this.permission
  }

  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe {
    return this.responses.add(listener)
  }

  private addPending(notification: Omit<PendingNotification, 'timestamp'>): void {
    const id = getNotificationId(notification.reminderId, notification.slot)
    const timestamp = toTimestamp(notification.triggerAt)
    // Android drops a past trigger silently.
    if (timestamp <= this.clock.now()) {
      throw new Error(`Notification ${id} has a past trigger, ${notification.triggerAt.date}`)
    }
    this.pendingById.set(id, { ...notification, timestamp })
  }

  private removePending(reminderId: string): void {
    for (const slot of NOTIFICATION_SLOTS) {
      this.pendingById.delete(getNotificationId(reminderId, slot))
    }
  }
}
