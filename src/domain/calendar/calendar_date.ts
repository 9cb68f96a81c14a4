// dayjs does only the month arithmetic: on Hermes it is too slow for what runs on every save.
import dayjs from 'dayjs'

/** A day without a time zone, as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type CalendarDate = string

/** Milliseconds since the Unix epoch. */
export type Timestamp = number

/** A wall-clock hour, in whichever time zone the device is in when it is converted. */
export interface LocalDateTime {
  date: CalendarDate
  hour: number
}

export const DAY_MS = 86_400_000
const MINUTE_MS = 60_000
const DATE_FORMAT = 'YYYY-MM-DD'

export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false
  // `Date` rolls 30 February over into March and, on Hermes, month 13 into the next year.
  const timestamp = Date.parse(value)
  return !Number.isNaN(timestamp) && toUtcDate(timestamp) === value
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS)
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT)
}

/** Returns the days from `from` to `to`; negative when `to` is earlier. */
export function countDays(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Returns the complete months from `from` to `to`. */
export function countMonths(from: CalendarDate, to: CalendarDate): number {
  return dayjs(to).diff(from, 'month')
}

/** Returns the date of `timestamp` in the device's time zone. */
export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  return toUtcDate(timestamp - new Date(timestamp).getTimezoneOffset() * MINUTE_MS)
}

/** Returns the instant at which the device's time zone reaches `hour` on `date`. */
export function toTimestamp({ date, hour }: LocalDateTime): Timestamp {
  const day = new Date(date)
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour).getTime()
}

function toUtcDate(timestamp: Timestamp): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, DATE_FORMAT.length)
}
