import { memoizeByKey } from '../common/memoize'
import type { CalendarDate } from './calendar_date'

type DateFormatter = (date: CalendarDate, locale: string) => string

/** A date-only string parses as UTC midnight, so it is formatted in UTC too. */
function createFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  const getFormat = memoizeByKey(
    (locale: string) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  )
  return (date, locale) => getFormat(locale).format(Date.parse(date))
}

/** "Jan 9, 2027" */
export const formatDate = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' })
/** "Jan 9" */
export const formatMonthDay = createFormatter({ month: 'short', day: 'numeric' })
/** "Sat, Jan 9" */
export const formatWeekdayDate = createFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
})
/** "January 2027" */
export const formatMonthYear = createFormatter({ year: 'numeric', month: 'long' })
/** "Jan 2027" */
export const formatShortMonthYear = createFormatter({ year: 'numeric', month: 'short' })
/** "January" */
export const formatMonth = createFormatter({ month: 'long' })
/** "Sat" */
export const formatWeekday = createFormatter({ weekday: 'short' })

const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' })

/** "9:00 AM" */
export function formatHour(hour: number, locale: string): string {
  return formatTime(new Date(Date.UTC(2000, 0, 1, hour)).toISOString(), locale)
}

/** Omits the year when it is the year of `today`. */
export function formatCompactDate(date: CalendarDate, today: CalendarDate, locale: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4)
  return isSameYear ? formatMonthDay(date, locale) : formatDate(date, locale)
}
