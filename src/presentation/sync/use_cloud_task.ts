import { useState } from 'react'
import { useRunTask } from '../components/feedback/use_run_task'
import { getCloudErrorMessage } from './cloud_error_messages'

interface CloudTask {
  isBusy: boolean
  /** Starts `task`, and shows the cause of its failure in a toast. */
  runCloudTask(task: () => Promise<unknown>): void
}

export function useCloudTask(): CloudTask {
  const runTask = useRunTask()
  const [isBusy, setIsBusy] = useState(false)
  return {
    isBusy,
    runCloudTask(task) {
      setIsBusy(true)
      runTask(() => task().finally(() => setIsBusy(false)), getCloudErrorMessage)
    },
  }
}
