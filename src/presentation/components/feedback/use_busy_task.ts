import { useState } from 'react'
import { useRunTask, type FailureMessage } from './use_run_task'

interface BusyTask {
  isBusy: boolean
  runTask(task: () => Promise<unknown>): void
}

/** `useRunTask` for a button that shows a spinner until its task settles. */
export function useBusyTask(failureMessage: FailureMessage): BusyTask {
  const runTask = useRunTask()
  const [isBusy, setIsBusy] = useState(false)
  return {
    isBusy,
    runTask(task) {
      setIsBusy(true)
      runTask(() => task().finally(() => setIsBusy(false)), failureMessage)
    },
  }
}
