import { isCalendarDate, type CalendarDate } from '../../../calendar/calendar_date'
import { MONTH_NAME, MONTH_PATTERNS } from '../vocabulary/months'

export type DateOrder = 'dayFirst' | 'monthFirst'

/** What a printed date means in each order: null where that order gives no valid date. */
export interface DateReadings extends Record<DateOrder, CalendarDate | null> {
  /** Whether a letter was read as a digit. */
  isCorrected: boolean
}

/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT = 70

/** Reads `foldedText`, a match of `DATE_PATTERN`. */
export function readDate(foldedText: string): DateReadings {
  const monthName = MONTH_NAME.exec(foldedText)?.[0]
  const numericText = foldedText
    .replace(MONTH_NAME, ' ')
    .replace(/st|nd|rd|th|er|day|of|del?/g, ' ')
  const digits = numericText.replace(/o/g, '0').replace(/[li]/g, '1')
  const [first = '', second = '', third = ''] = digits.match(/[\da-z]+/g) ?? []
  const isCorrected = digits !== numericText

  if (monthName) {
    const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1
    const date = toDate(second, String(month), first)
    return { dayFirst: date, monthFirst: date, isCorrected }
  }
  if (first.length === 4) {
    const date = toDate(first, second, third)
    return { dayFirst: date, monthFirst: date, isCorrected }
  }
  return {
    dayFirst: toDate(third, second, first),
    monthFirst: toDate(third, first, second),
    isCorrected,
  }
}

function toDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19'
  const fullYear = year.length === 2 ? century + year : year
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return /^(19|20)/.test(date) && isCalendarDate(date) ? date : null
}
