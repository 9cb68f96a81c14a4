import { toCalendarDate, type Timestamp } from '../calendar/calendar_date'
import { getHouseholdRecords, type VaultIndex } from '../vault/vault_index'
import {
  getReminderId,
  toClosedReminder,
  toReminderSubject,
  type ClosedReminder,
  type DueItem,
  type ReminderSubject,
} from './reminder'

const MAX_CANCELLED_COUNT = 200

interface OpenEntry extends ReminderSubject {
  leadDays: number
  firstSeenAt: Timestamp
}

/** What this device has observed about reminders. It is never synced. */
export interface ReminderLog {
  openById: Readonly<Record<string, OpenEntry>>
  /** Newest first. */
  cancelled: readonly ClosedReminder[]
}

export const EMPTY_REMINDER_LOG: ReminderLog = { openById: {}, cancelled: [] }

/** Records which of `items` are new and which are gone. Returns `log` itself when none are. */
export function updateReminderLog(
  log: ReminderLog,
  items: readonly DueItem[],
  now: Timestamp,
): ReminderLog {
  const openById: Record<string, OpenEntry> = {}
  for (const item of items) {
    const id = getReminderId(item)
    openById[id] = toOpenEntry(item, log.openById[id], now)
  }

  const closedEntries = Object.entries(log.openById).filter(([id]) => !openById[id])
  const hasNewEntry = Object.keys(openById).some((id) => openById[id] !== log.openById[id])
  if (!hasNewEntry && closedEntries.length === 0) return log

  const cancelled = [
    ...closedEntries.map(([, entry]) => toClosedReminder(entry, 'cancelled', toCalendarDate(now))),
    ...log.cancelled.filter(({ id }) => !openById[id]),
  ]
  return { openById, cancelled: cancelled.slice(0, MAX_CANCELLED_COUNT) }
}

/** Entries hold titles, which must not outlive a purged pet or an erased family vault. */
export function pruneReminderLog(log: ReminderLog, index: VaultIndex): ReminderLog {
  const petIds = new Set(getHouseholdRecords(index, 'pet').map(({ id }) => id))
  const cancelled = log.cancelled.filter(({ petId }) => petIds.has(petId))
  return cancelled.length === log.cancelled.length ? log : { ...log, cancelled }
}

/**
 * A new lead time resets `firstSeenAt`, because it can move `notifyAt` into the past. So does a
 * clock that was set back, because a future `firstSeenAt` would delay the notification.
 */
function toOpenEntry(item: DueItem, previous: OpenEntry | undefined, now: Timestamp): OpenEntry {
  if (previous?.leadDays !== item.leadDays || previous.firstSeenAt > now) {
    return { ...toReminderSubject(item), leadDays: item.leadDays, firstSeenAt: now }
  }
  return previous.title === item.title ? previous : { ...previous, title: item.title }
}
