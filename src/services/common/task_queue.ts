export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Runs tasks one at a time, in order. A rejection reaches its caller and stops no later task. */
export function createTaskQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = tail.then(task, task)
    tail = result
    return result
  }
}

/** Serializes runs of `task`. Requests that arrive before the next run starts share that run. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue()
  let nextRun: Promise<void> | undefined
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = undefined
      return task()
    })
    return nextRun
  }
}
