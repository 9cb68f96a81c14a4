import type { LocalDateTime } from '@/domain/calendar/calendar_date'
import type { PlannedReminder } from '@/domain/reminders/notification_plan'
import type { Unsubscribe } from '../unsubscribe'

export type NotificationPermission = 'granted' | 'refused' | 'undetermined'
export type ScheduleResult = 'scheduled' | 'refused'

export interface NotificationResponse {
  reminderId: string
  action: 'open' | 'done' | 'snooze'
}

/** Local notifications. Every trigger time must be in the future. */
export interface PushGateway {
  /** Replaces the pending notifications of `reminder` with `reminder.notifications`. */
  schedule(reminder: PlannedReminder): Promise<ScheduleResult>
  cancel(id: string): Promise<void>
  /** Moves the pending lead notification of reminder `id`. Its due-day notification stays. */
  reschedule(id: string, notifyAt: LocalDateTime): Promise<ScheduleResult>
  /** Returns the ids of the reminders that have a pending notification. */
  listScheduledIds(): Promise<string[]>
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** The first listener also receives the response that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe
}
