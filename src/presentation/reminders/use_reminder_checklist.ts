import { useEffect, useState } from 'react'
import type { Reminder } from '@/domain/reminders/reminder'
import { useReminders } from '@/hooks/use_reminders'
import { useReminderActions } from './use_reminder_actions'

const SNAPSHOT_DURATION_MS = 600

interface Checklist {
  reminders: readonly Reminder[]
  checkedIds: readonly string[]
}

/**
 * `checkReminder` saves at once, but the list keeps its cards for `SNAPSHOT_DURATION_MS`.
 * Otherwise the next card would move under the second tap of a double tap.
 */
export function useReminderChecklist(): Checklist & { checkReminder(reminder: Reminder): void } {
  const currentReminders = useReminders()
  const { markDone } = useReminderActions()
  const [snapshot, setSnapshot] = useState<Checklist>()
  const { reminders, checkedIds } = snapshot ?? { reminders: currentReminders, checkedIds: [] }

  useEffect(() => {
    if (!snapshot) return undefined
    const timeoutId = setTimeout(() => setSnapshot(undefined), SNAPSHOT_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [snapshot])

  function checkReminder(reminder: Reminder): void {
    setSnapshot({ reminders, checkedIds: [...checkedIds, reminder.id] })
    markDone(reminder)
  }

  return { reminders, checkedIds, checkReminder }
}
