import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent } from 'react'
import { parseDeepLink } from '@/domain/links/deep_link'
import type { Reminder } from '@/domain/reminders/reminder'
import { usePorts, useServices } from '@/hooks/app_context'
import type { NotificationResponse } from '@/ports/device/push_gateway'
import { useShowToast } from '@/presentation/components/feedback/toast'
import { getReminderDestination } from '@/presentation/navigation/destinations'
import { useRootNavigation } from '@/presentation/navigation/routes'
import { useReminderActions } from '@/presentation/reminders/use_reminder_actions'

/** Follows deep links and notification responses, including the one that launched the app. */
export function useExternalNavigation(): void {
  const { linker, pushGateway } = usePorts()
  const { reminders } = useServices()
  const navigation = useRootNavigation()
  const sheets = useBottomSheetModal()
  const showToast = useShowToast()
  const { markDone, snoozeReminder } = useReminderActions()

  function openReminder(reminder: Reminder): void {
    const { params = {} } = navigation.getState().routes.at(-1) ?? {}
    // A second form for the same record would hide the first one's unsaved edits.
    if ('recordId' in params && params.recordId === reminder.refId) return
    navigation.push(...getReminderDestination(reminder))
  }

  function handleReminder({ reminderId, action }: NotificationResponse): void {
    sheets.dismissAll()
    const reminder = reminders.findReminder(reminderId)
    if (reminder && action === 'open') return openReminder(reminder)

    navigation.popTo('Home', { screen: 'Reminders' })
    if (!reminder) showToast('That reminder was completed, changed or deleted.')
    else if (action === 'done') markDone(reminder)
    else snoozeReminder(reminder, 1)
  }

  const handleResponse = useEffectEvent(handleReminder)

  const handleUrl = useEffectEvent((url: string) => {
    const link = parseDeepLink(url)
    if (!link) return
    if (link.target === 'reminder') {
      return handleReminder({ reminderId: link.reminderId, action: 'open' })
    }

    sheets.dismissAll()
    if (link.target === 'emergency') navigation.navigate('Emergency', {})
    else navigation.popTo('Home', { screen: link.target === 'pets' ? 'Pets' : 'Reminders' })
  })

  useEffect(() => pushGateway.onResponse((response) => handleResponse(response)), [pushGateway])
  useEffect(() => linker.onIncomingUrl((url) => handleUrl(url)), [linker])
}
