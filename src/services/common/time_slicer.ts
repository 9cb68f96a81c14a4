import type { Clock } from '@/ports/device/clock'

const TIME_SLICE_MS = 50

interface TimeSlicer {
  /** Lets pending touches and renders run, if the current time slice has elapsed. */
  yieldIfDue(): Promise<void>
}

/** For long work on the JavaScript thread, where awaiting a resolved promise does not yield. */
export function createTimeSlicer(clock: Clock): TimeSlicer {
  let sliceStartedAt = clock.now()
  return {
    async yieldIfDue() {
      if (clock.now() - sliceStartedAt < TIME_SLICE_MS) return
      await new Promise<void>((resolve) => clock.setTimeout(resolve, 0))
      sliceStartedAt = clock.now()
    },
  }
}
