import { usePorts } from '@/hooks/app_context'
import type { Action } from './button'
import { useRunTask } from './feedback/use_run_task'

export function useOpenAppSettings(): Action {
  const { linker } = usePorts()
  const runTask = useRunTask()
  return {
    label: 'Open settings',
    onPress: () =>
      runTask(
        () => linker.openAppSettings(),
        "Open your phone's Settings app and choose Tailkeep.",
      ),
  }
}
