import { addDays, addMonths, countDays, type CalendarDate } from '../calendar/calendar_date'
import { formatCount } from '../common/text'

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const
export type RepeatUnit = (typeof REPEAT_UNITS)[number]
export const MAX_REPEAT_INTERVAL = 365

export interface Repeat {
  interval: number
  unit: RepeatUnit
}

const MAX_DAYS_PER_UNIT: Record<RepeatUnit, number> = { day: 1, week: 7, month: 31, year: 366 }

export const REPEAT_UNIT_LABELS: Record<RepeatUnit, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
}

/**
 * Returns the first occurrence later than `after`. Each is counted from `firstDate`, so a monthly
 * repeat from 31 January returns to the 31st after February.
 */
export function getNextOccurrence(
  firstDate: CalendarDate,
  repeat: Repeat,
  after: CalendarDate,
): CalendarDate {
  const maxIntervalDays = repeat.interval * MAX_DAYS_PER_UNIT[repeat.unit]
  let index = Math.max(0, Math.floor(countDays(firstDate, after) / maxIntervalDays))
  while (getOccurrence(firstDate, repeat, index) <= after) index += 1
  return getOccurrence(firstDate, repeat, index)
}

/** "Monthly" or "Every 3 months" */
export function describeRepeat({ interval, unit }: Repeat): string {
  return interval === 1 ? REPEAT_UNIT_LABELS[unit] : `Every ${formatCount(interval, unit)}`
}

function getOccurrence(
  firstDate: CalendarDate,
  { interval, unit }: Repeat,
  index: number,
): CalendarDate {
  const unitCount = interval * index
  if (unit === 'year') return addMonths(firstDate, unitCount * 12)
  if (unit === 'month') return addMonths(firstDate, unitCount)
  return addDays(firstDate, unitCount * MAX_DAYS_PER_UNIT[unit])
}
