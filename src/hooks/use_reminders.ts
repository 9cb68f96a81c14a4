import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { ClosedReminder, Reminder } from '@/domain/reminders/reminder'
import { getReminderHistory } from '@/domain/reminders/reminder_history'
import type { NotificationPermission } from '@/ports/device/push_gateway'
import { useServices } from './app_context'
import { useVaultIndex } from './use_vault'

export function useReminders(): readonly Reminder[] {
  return useStore(useServices().reminders.store, ({ reminders }) => reminders)
}

export function useReminderHistory(): ClosedReminder[] {
  const index = useVaultIndex()
  const log = useStore(useServices().reminders.store, (state) => state.log)
  return useMemo(() => getReminderHistory(index, log), [index, log])
}

export function useNotificationPermission(): NotificationPermission {
  return useStore(useServices().notifications.permissionStore)
}
