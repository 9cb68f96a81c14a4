import { createStore } from 'zustand/vanilla'
import { addDays, toCalendarDate, type CalendarDate } from '@/domain/calendar/calendar_date'
import { LEAD_TIMES_ID, type LeadTimes } from '@/domain/reminders/lead_times'
import type { Reminder } from '@/domain/reminders/reminder'
import {
  getCompletionId,
  getSnoozeDate,
  toCompletionDraft,
  toSnoozeDraft,
  type SnoozeDays,
} from '@/domain/reminders/reminder_actions'
import { deriveReminders, type DerivedReminders } from '@/domain/reminders/reminder_derivation'
import { EMPTY_REMINDER_LOG } from '@/domain/reminders/reminder_log'
import { getLeadTimes } from '@/domain/vault/household'
import type { DevicePorts } from '@/ports/device/device_ports'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import { createDeviceStore } from '../common/device_store'
import type { ReadonlyStore } from '../common/readonly_store'
import type { StorageServices } from '../storage_services'

export interface ReminderService extends BackgroundService {
  /** Derived again after every vault change, at midnight and on foreground, while the vault is ready. */
  store: ReadonlyStore<DerivedReminders>
  findReminder(id: string): Reminder | undefined
  markDone(reminder: Reminder): Promise<void>
  undoDone(reminderId: string): Promise<void>
  /** Returns the date of the next notification. */
  snoozeReminder(reminder: Reminder, dayCount: SnoozeDays): Promise<CalendarDate>
  setLeadDays(kind: keyof LeadTimes, leadDays: number): Promise<void>
}

export function createReminderService(
  { clock, lifecycle, storage }: DevicePorts,
  { vault, records, reportError }: StorageServices,
  todayStore: ReadonlyStore<CalendarDate>,
): ReminderService {
  const storedLog = createDeviceStore(storage, 'reminder-log', EMPTY_REMINDER_LOG)
  const store = createStore<DerivedReminders>(() => ({ reminders: [], log: EMPTY_REMINDER_LOG }))

  function refreshReminders(): void {
    if (!vault.isReady) return
    const derived = deriveReminders(vault.index, store.getState().log, clock.now())
    if (derived.log !== store.getState().log) storedLog.update(derived.log).catch(reportError)
    store.setState(derived)
  }

  /** A notification action can arrive before the foreground event that updates `todayStore`. */
  function getToday(): CalendarDate {
    return toCalendarDate(clock.now())
  }

  return {
    store,
    async load() {
      await storedLog.load()
      store.setState({ log: storedLog.getState() })
    },
    start() {
      refreshReminders()
      return combineSubscriptions(
        vault.store.subscribe(refreshReminders),
        todayStore.subscribe(refreshReminders),
        lifecycle.onForeground(refreshReminders),
      )
    },
    findReminder: (id) => store.getState().reminders.find((reminder) => reminder.id === id),
    async markDone(reminder) {
      await records.saveRecord(toCompletionDraft(reminder, getToday()))
    },
    undoDone: (reminderId) => records.deleteRecord(getCompletionId(reminderId)),
    async snoozeReminder(reminder, dayCount) {
      const today = getToday()
      const notifyOn = getSnoozeDate(reminder, today, dayCount)
      // Storing a date that the lead time set would override a longer lead time later.
      const isAlreadyLater = notifyOn > addDays(today, dayCount)
      if (!isAlreadyLater) await records.saveRecord(toSnoozeDraft(reminder, notifyOn))
      return notifyOn
    },
    async setLeadDays(kind, leadDays) {
      const leadTimes = { ...getLeadTimes(vault.index), [kind]: leadDays }
      await records.saveRecord({ ...leadTimes, id: LEAD_TIMES_ID, type: 'leadTimes' })
    },
  }
}
