import { useEffect, useState } from 'react'

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retry(): void }

/** Calls `load` on mount and whenever its identity changes, so `load` must be memoized. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [attempt, setAttempt] = useState(0)
  const [settled, setSettled] = useState<{
    load: unknown
    attempt: number
    result: AsyncValue<Value>
  }>()

  useEffect(() => {
    let isCurrent = true
    function publishResult(result: AsyncValue<Value>): void {
      if (isCurrent) setSettled({ load, attempt, result })
    }
    load().then(
      (value) => publishResult({ status: 'loaded', value }),
      (error) => publishResult({ status: 'failed', error, retry: () => setAttempt(attempt + 1) }),
    )
    return () => {
      isCurrent = false
    }
  }, [load, attempt])

  return settled?.load === load && settled.attempt === attempt
    ? settled.result
    : { status: 'loading' }
}
