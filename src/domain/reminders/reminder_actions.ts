import { addDays, type CalendarDate } from '../calendar/calendar_date'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'
import { toReminderSubject, type Reminder, type ReminderSubject } from './reminder'

export type SnoozeDays = 1 | 7

/** Done and Snooze are separate records, so a snooze on one device cannot undo Done on another. */
export interface ReminderCompletion extends PetRecordMetadata, ReminderSubject {
  type: 'reminderCompletion'
  doneOn: CalendarDate
}

export interface ReminderSnooze extends PetRecordMetadata {
  type: 'reminderSnooze'
  reminderId: string
  notifyOn: CalendarDate
}

export function getCompletionId(reminderId: string): string {
  return `done:${reminderId}`
}

export function toCompletionDraft(
  reminder: Reminder,
  today: CalendarDate,
): Draft<ReminderCompletion> {
  return {
    ...toReminderSubject(reminder),
    id: getCompletionId(reminder.id),
    type: 'reminderCompletion',
    doneOn: today,
  }
}

/** Returns `today` plus `dayCount`, unless that would bring the notification forward. */
export function getSnoozeDate(
  reminder: Reminder,
  today: CalendarDate,
  dayCount: SnoozeDays,
): CalendarDate {
  const snoozeDate = addDays(today, dayCount)
  return snoozeDate > reminder.effectiveNotifyAt.date ? snoozeDate : reminder.effectiveNotifyAt.date
}

export function toSnoozeDraft(reminder: Reminder, notifyOn: CalendarDate): Draft<ReminderSnooze> {
  const { id: reminderId, petId } = reminder
  return { id: `snooze:${reminderId}`, type: 'reminderSnooze', petId, reminderId, notifyOn }
}
