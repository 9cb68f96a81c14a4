import { toTimestamp } from '@/domain/calendar/calendar_date'

export class FakeClock {
  timeouts = new Set()

  constructor(timestamp) {
    this.timestamp = timestamp
  }

  now() {
    return this.timestamp
  }

  setTimeout(callback, delayMs) {
    const timeout = { callback, dueAt: this.timestamp + delayMs }
    this.timeouts.add(timeout)
    return () => this.timeouts.delete(timeout)
  }

  /** Runs each timeout that is due afterwards. */
  advanceBy(durationMs) {
    this.timestamp += durationMs
    for (const timeout of [...this.timeouts]) {
      if (timeout.dueAt <= this.timestamp && this.timeouts.delete(timeout)) timeout.callback()
    }
  }

  advanceTo(date, hour = 12) {
    this.advanceBy(toTimestamp({ date, hour }) - this.timestamp)
  }
}
