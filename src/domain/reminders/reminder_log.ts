import { toCalendarDate, type Timestamp } from '../calendar/calendar_date'
import { sortDescending } from '../common/collections'
import { getPets } from '../vault/household'
import { getHouseholdRecords, getPetRecords, type VaultIndex } from '../vault/vault_index'
import {
  getReminderId,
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

/** Returns the done and cancelled reminders of visible pets, newest first. */
export function getReminderHistory(index: VaultIndex, log: ReminderLog): ClosedReminder[] {
  const petIds = getPets(index).map((pet) => pet.id)
  const done = petIds
    .flatMap((petId) => getPetRecords(index, petId, 'reminderCompletion'))
    .map((completion) => toClosedReminder(completion, 'done', completion.doneOn))
  const doneIds = new Set(done.map(({ id }) => id))
  const cancelled = log.cancelled.filter(
    ({ id, petId }) => !doneIds.has(id) && petIds.includes(petId),
  )
  return sortDescending([...done, ...cancelled], ({ closedOn }) => closedOn)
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

function toClosedReminder(
  subject: ReminderSubject,
  state: ClosedReminder['state'],
  closedOn: ClosedReminder['closedOn'],
): ClosedReminder {
  return { ...toReminderSubject(subject), id: getReminderId(subject), state, closedOn }
}
