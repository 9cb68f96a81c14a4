import { useServices } from '@/hooks/app_context'
import { useNotificationPermission } from '@/hooks/use_reminders'
import type { Action } from '../components/button'
import { useRunTask } from '../components/feedback/use_run_task'
import { useOpenAppSettings } from '../components/use_open_app_settings'

/** Returns the way to allow notifications: the system prompt, or settings once that was refused. */
export function usePermissionAction(): Action {
  const { notifications } = useServices()
  const runTask = useRunTask()
  const settingsAction = useOpenAppSettings()
  if (useNotificationPermission() === 'refused') return settingsAction
  return {
    label: 'Allow',
    onPress: () => runTask(notifications.requestPermission, "Couldn't turn on notifications."),
  }
}
