import type { Timestamp } from '@/domain/calendar/calendar_date'
import type { Unsubscribe } from '../unsubscribe'

export interface Clock {
  now(): Timestamp
  /** Calls `callback` after `delayMs`, unless the returned function is called first. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe
}
