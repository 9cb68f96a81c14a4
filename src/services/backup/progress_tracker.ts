import type { TaskControl } from '@/domain/backup/progress'
import type { Clock } from '@/ports/device/clock'
import { createTimeSlicer } from '../common/time_slicer'

export interface ProgressTracker {
  setTotal(byteCount: number): void
  /** Reports `byteCount` more bytes, yields when due, and rejects if the task has been aborted. */
  advance(byteCount?: number): Promise<void>
}

export function createProgressTracker(
  clock: Clock,
  { signal, onProgress }: TaskControl,
): ProgressTracker {
  const timeSlicer = createTimeSlicer(clock)
  let completedBytes = 0
  let totalBytes = 0

  return {
    setTotal(byteCount) {
      totalBytes = byteCount
      onProgress?.({ completedBytes, totalBytes })
    },
    async advance(byteCount = 0) {
      completedBytes += byteCount
      if (byteCount > 0) onProgress?.({ completedBytes, totalBytes })
      await timeSlicer.yieldIfDue()
      // React Native's AbortSignal has no `throwIfAborted`.
      if (signal.aborted) throw new Error(`Aborted after ${completedBytes} of ${totalBytes} bytes`)
    },
  }
}
