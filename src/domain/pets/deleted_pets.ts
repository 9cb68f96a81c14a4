import { DAY_MS, type Timestamp } from '../calendar/calendar_date'

export const RETENTION_DAYS = 30

/** Returns the days left in Recently deleted, counted from when this device saw the deletion. */
export function getRemainingRetentionDays(firstSeenAt: Timestamp, now: Timestamp): number {
  const elapsedDays = Math.max(0, Math.floor((now - firstSeenAt) / DAY_MS))
  return Math.max(0, RETENTION_DAYS - elapsedDays)
}
