import type { Clock } from '@/ports/device/clock'

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs)
    return () => clearTimeout(timeout)
  },
}
