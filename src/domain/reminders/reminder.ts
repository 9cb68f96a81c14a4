import type { CalendarDate, LocalDateTime } from '../calendar/calendar_date'
import type { Repeat } from './recurrence'

export const REMINDER_KINDS = ['vaccine', 'refill', 'exam', 'custom'] as const
export type ReminderKind = (typeof REMINDER_KINDS)[number]

/** What identifies a reminder. Two devices with the same records derive the same keys. */
export interface ReminderKey {
  kind: ReminderKind
  /** The id of the vaccine, medication or custom reminder; for an exam, the id of the pet. */
  refId: string
  dueOn: CalendarDate
}

export interface ReminderSubject extends ReminderKey {
  petId: string
  title: string
}

/** Something that the records say is due. */
export interface DueItem extends ReminderSubject {
  leadDays: number
  /** `dueOn` is one of the occurrences that are counted from `firstDate`. */
  repeat?: Repeat & { firstDate: CalendarDate }
}

/** An open reminder. It is derived and never stored. */
export interface Reminder extends DueItem {
  id: string
  petName: string
  /** `dueOn` minus `leadDays`, at 09:00. */
  notifyAt: LocalDateTime
  /** `notifyAt`, or later when it had passed before the reminder appeared or was snoozed. */
  effectiveNotifyAt: LocalDateTime
  state: 'scheduled' | 'fired' | 'snoozed'
}

/** An entry of the reminder history. */
export interface ClosedReminder extends ReminderSubject {
  id: string
  state: 'done' | 'cancelled'
  closedOn: CalendarDate
}

export function getReminderId({ kind, refId, dueOn }: ReminderKey): string {
  return `${kind}:${refId}:${dueOn}`
}

export function toReminderSubject({
  kind,
  refId,
  dueOn,
  petId,
  title,
}: ReminderSubject): ReminderSubject {
  return { kind, refId, dueOn, petId, title }
}

export function toClosedReminder(
  subject: ReminderSubject,
  state: ClosedReminder['state'],
  closedOn: ClosedReminder['closedOn'],
): ClosedReminder {
  return { ...toReminderSubject(subject), id: getReminderId(subject), state, closedOn }
}
