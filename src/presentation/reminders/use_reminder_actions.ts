import { findEditDenial } from '@/domain/access/access'
import { formatCompactDate } from '@/domain/calendar/date_format'
import type { Reminder, ReminderSubject } from '@/domain/reminders/reminder'
import type { SnoozeDays } from '@/domain/reminders/reminder_actions'
import { usePorts, useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import type { Action } from '../components/button'
import { useShowToast } from '../components/feedback/toast'
import { useRunTask } from '../components/feedback/use_run_task'
import type { Destination } from '../navigation/destinations'
import { useRootNavigation } from '../navigation/routes'

interface ReminderActions {
  markDone(reminder: Reminder): void
  undoDone(reminderId: string): void
  snoozeReminder(reminder: Reminder, dayCount: SnoozeDays): void
}

export function useReminderActions(): ReminderActions {
  const { haptics } = usePorts()
  const { reminders, settings, vault } = useServices()
  const { today, locale } = useDisplayContext()
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const showToast = useShowToast()

  function undoDone(reminderId: string): void {
    runTask(() => reminders.undoDone(reminderId))
  }

  async function markDone(reminder: Reminder): Promise<void> {
    await reminders.markDone(reminder)
    haptics.playFeedback('success')
    const actions: Action[] = [{ label: 'Undo', onPress: () => undoDone(reminder.id) }]
    const nextStep = findNextStep(reminder)
    if (nextStep && !findEditDenial(vault.index, settings.getState(), reminder.petId)) {
      const { label, destination } = nextStep
      actions.push({ label, onPress: () => navigation.push(...destination) })
    }
    showToast(`${reminder.title} marked done`, actions)
  }

  async function snoozeReminder(reminder: Reminder, dayCount: SnoozeDays): Promise<void> {
    const notifyOn = await reminders.snoozeReminder(reminder, dayCount)
    haptics.playFeedback('success')
    showToast(`Snoozed until ${formatCompactDate(notifyOn, today, locale)}`)
  }

  return {
    undoDone,
    markDone: (reminder) => runTask(() => markDone(reminder)),
    snoozeReminder: (reminder, dayCount) => runTask(() => snoozeReminder(reminder, dayCount)),
  }
}

function findNextStep({
  kind,
  petId,
  refId,
  title,
}: ReminderSubject): { label: string; destination: Destination } | undefined {
  switch (kind) {
    case 'vaccine':
      return {
        label: 'Record new dose',
        destination: ['VaccineForm', { petId, previousDoseId: refId }],
      }
    case 'refill':
      return { label: 'Set next refill', destination: ['RefillForm', { recordId: refId }] }
    case 'exam':
      return { label: 'Add the visit', destination: ['VisitForm', { petId, reason: title }] }
    case 'custom':
      return undefined
  }
}
