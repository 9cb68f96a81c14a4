import { useEffect, useRef, useState } from 'react'
import type { Progress, TaskControl } from '@/domain/backup/progress'
import { usePorts, useServices } from '@/hooks/app_context'

type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress?: Progress }
  | { status: 'finished'; result: Result }
  | { status: 'failed'; error: unknown }

interface CancellableTask<Input, Result> {
  state: TaskState<Result>
  startTask(input: Input): void
  resetTask(): void
}

/** Runs one task at a time. `startTask`, `resetTask` and unmounting abort the previous run. */
export function useCancellableTask<Result, Input = void>(
  runTask: (input: Input, control: TaskControl) => Promise<Result>,
): CancellableTask<Input, Result> {
  const { haptics } = usePorts()
  const { reportError } = useServices()
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' })
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function startTask(input: Input): void {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current

    function onProgress(progress: Progress): void {
      if (!signal.aborted) setState({ status: 'running', progress })
    }

    setState({ status: 'running' })
    runTask(input, { signal, onProgress }).then(
      (result) => {
        if (signal.aborted) return
        haptics.playFeedback('success')
        setState({ status: 'finished', result })
      },
      (error) => {
        if (signal.aborted) return
        reportError(error)
        haptics.playFeedback('error')
        setState({ status: 'failed', error })
      },
    )
  }

  function resetTask(): void {
    controllerRef.current?.abort()
    setState({ status: 'idle' })
  }

  return { state, startTask, resetTask }
}
