import { DAY_MS } from '@/domain/calendar/calendar_date'

/** The number of intervals in Hermes's `LocalTimeOffsetCache`. */
const CACHE_SIZE = 32
const YEAR_MS = 365 * DAY_MS

/**
 * Makes `Date` follow a change of the device's time zone. Hermes reads the zone again only on a
 * cache miss, and more dates than the cache holds guarantee one. Remove this once React Native
 * resets the cache: https://github.com/facebook/hermes/issues/1751
 */
export function refreshTimeZone(): void {
  for (let yearCount = 1; yearCount <= CACHE_SIZE + 1; yearCount += 1) {
    new Date(Date.now() - yearCount * YEAR_MS).getTimezoneOffset()
  }
}
