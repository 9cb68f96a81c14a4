import { usePorts, useServices } from '@/hooks/app_context'
import { getErrorMessage } from './error_messages'
import { useShowToast } from './toast'

export type FailureMessage = string | ((error: unknown) => string)
type RunTask = (task: () => Promise<unknown>, failureMessage?: FailureMessage) => void

/** Returns a function that starts `task` from an event handler and shows its failure in a toast. */
export function useRunTask(): RunTask {
  const { haptics } = usePorts()
  const { reportError } = useServices()
  const showToast = useShowToast()
  return (task, failureMessage) => {
    task().catch((error) => {
      reportError(error)
      haptics.playFeedback('error')
      showToast(
        typeof failureMessage === 'function'
          ? failureMessage(error)
          : getErrorMessage(error, failureMessage),
      )
    })
  }
}
