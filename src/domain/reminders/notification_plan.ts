import {
  addDays,
  type CalendarDate,
  type LocalDateTime,
  type Timestamp,
} from '../calendar/calendar_date'
import { formatDate } from '../calendar/date_format'
import { groupBy, sortAscending } from '../common/collections'
import { getNextNotificationDate, toNotificationTime } from './notification_time'
import { getNextOccurrence } from './recurrence'
import type { Reminder } from './reminder'

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_NOTIFICATIONS = 60
const OVERFLOW_NOTE = 'Open Tailkeep so that your later reminders arrive too.'

export const NOTIFICATION_SLOTS = ['lead', 'due'] as const
export type NotificationSlot = (typeof NOTIFICATION_SLOTS)[number]

export interface PlannedNotification {
  slot: NotificationSlot
  triggerAt: LocalDateTime
  /** True on the last scheduled notification when later ones did not fit under the limit. */
  isLastBeforeLimit: boolean
}

/** A reminder with the notifications that it still has to send. */
export interface PlannedReminder extends Reminder {
  notifications: PlannedNotification[]
}

export interface NotificationContent {
  title: string
  body: string
}

/** Returns the reminders that own the soonest `MAX_PENDING_NOTIFICATIONS` future notifications. */
export function planNotifications(
  reminders: readonly Reminder[],
  now: Timestamp,
): PlannedReminder[] {
  const earliestDate = getNextNotificationDate(now)
  const candidates = reminders
    .flatMap((reminder) => getCandidates(reminder, earliestDate))
    .filter(({ date }) => date >= earliestDate)
  const soonest = sortAscending(candidates, ({ date }) => date).slice(0, MAX_PENDING_NOTIFICATIONS)
  const lastBeforeLimit =
    candidates.length > soonest.length ? soonest[soonest.length - 1] : undefined

  return [...groupBy(soonest, ({ reminder }) => reminder)].map(([reminder, group]) => ({
    ...reminder,
    notifications: group.map((candidate) => ({
      slot: candidate.slot,
      triggerAt: toNotificationTime(candidate.date),
      isLastBeforeLimit: candidate === lastBeforeLimit,
    })),
  }))
}

export function getNotificationId(reminderId: string, slot: NotificationSlot): string {
  return `${reminderId}:${slot}`
}

export function isDueDayNotification(
  { dueOn }: Reminder,
  { slot, triggerAt }: PlannedNotification,
): boolean {
  return slot === 'due' || triggerAt.date === dueOn
}

/** Except on a due day the text names the date, so it stays true when the notification is moved. */
export function getNotificationContent(
  reminder: Reminder,
  notification: PlannedNotification,
  locale: string,
): NotificationContent {
  const dueText = isDueDayNotification(reminder, notification)
    ? 'Due today.'
    : `Due ${formatDate(reminder.dueOn, locale)}.`
  return {
    title: `${reminder.title} for ${reminder.petName}`,
    body: notification.isLastBeforeLimit ? `${dueText} ${OVERFLOW_NOTE}` : dueText,
  }
}

interface Candidate {
  reminder: Reminder
  slot: NotificationSlot
  date: CalendarDate
}

function getCandidates(reminder: Reminder, earliestDate: CalendarDate): Candidate[] {
  const lead: Candidate = { reminder, slot: 'lead', date: reminder.effectiveNotifyAt.date }
  const due: Candidate = { reminder, slot: 'due', date: getDueSlotDate(reminder, earliestDate) }
  return lead.date === due.date ? [due] : [lead, due]
}

/**
 * A repeat must keep notifying when nobody marks it done, so its due slot takes the first future
 * occurrence that its lead slot does not cover.
 */
function getDueSlotDate(
  { dueOn, effectiveNotifyAt, repeat }: Reminder,
  earliestDate: CalendarDate,
): CalendarDate {
  if (!repeat) return dueOn
  const { firstDate } = repeat
  const date =
    dueOn >= earliestDate ? dueOn : getNextOccurrence(firstDate, repeat, addDays(earliestDate, -1))
  return date === effectiveNotifyAt.date ? getNextOccurrence(firstDate, repeat, date) : date
}
