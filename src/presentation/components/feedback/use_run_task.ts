import { usePorts, useServices } from '@/hooks/app_context'
import { getErrorMessage } from './error_messages'
import { useShowToast } from './toast'

type RunTask = (task: () => Promise<unknown>, failureMessage?: string) => void

/** Returns a function that starts `task` from an event handler and shows its failure in a toast. */
export function useRunTask(): RunTask {
  const { haptics } = usePorts()
  const { reportError } = useServices()
  const showToast = useShowToast()
  return (task, failureMessage) => {
    task().catch((error) => {
      reportError(error)
      haptics.playFeedback('error')
      showToast(getErrorMessage(error, failureMessage))
    })
  }
}
