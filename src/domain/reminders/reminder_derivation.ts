import { toCalendarDate, type CalendarDate, type Timestamp } from '../calendar/calendar_date'
import { compareStrings } from '../common/collections'
import { findPet } from '../vault/household'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import { getDueItems } from './due_items'
import {
  getFirstNotificationDate,
  getNextNotificationDate,
  getNotifyAt,
  toNotificationTime,
} from './notification_time'
import { getReminderId, type DueItem, type Reminder } from './reminder'
import { pruneReminderLog, updateReminderLog, type ReminderLog } from './reminder_log'

export interface DerivedReminders {
  /** Open reminders across pets, earliest due date first. */
  reminders: readonly Reminder[]
  log: ReminderLog
}

export function deriveReminders(
  index: VaultIndex,
  previousLog: ReminderLog,
  now: Timestamp,
): DerivedReminders {
  const items = getDueItems(index, toCalendarDate(now))
  const log = pruneReminderLog(updateReminderLog(previousLog, items, now), index)
  const nextNotificationDate = getNextNotificationDate(now)

  function toReminder(item: DueItem): Reminder {
    const id = getReminderId(item)
    const notifyAt = getNotifyAt(item.dueOn, item.leadDays)
    const firstDate = getFirstNotificationDate(notifyAt, log.openById[id]?.firstSeenAt ?? now)
    const snoozeDate = findSnoozeDate(index, item.petId, id)
    const isSnoozed = snoozeDate !== undefined && snoozeDate >= firstDate
    const effectiveDate = isSnoozed ? snoozeDate : firstDate
    const pendingState = isSnoozed ? 'snoozed' : 'scheduled'
    return {
      ...item,
      id,
      petName: findPet(index, item.petId)?.name ?? '',
      notifyAt,
      effectiveNotifyAt: toNotificationTime(effectiveDate),
      state: effectiveDate < nextNotificationDate ? 'fired' : pendingState,
    }
  }

  return { reminders: items.map(toReminder).sort(compareReminders), log }
}

function findSnoozeDate(
  index: VaultIndex,
  petId: string,
  reminderId: string,
): CalendarDate | undefined {
  const snoozes = getPetRecords(index, petId, 'reminderSnooze')
  return snoozes.find((snooze) => snooze.reminderId === reminderId)?.notifyOn
}

function compareReminders(left: Reminder, right: Reminder): number {
  return (
    compareStrings(left.dueOn, right.dueOn) ||
    compareStrings(left.petName, right.petName) ||
    compareStrings(left.id, right.id)
  )
}
