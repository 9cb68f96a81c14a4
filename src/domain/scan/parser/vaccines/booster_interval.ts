import { countDays, type CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedField } from '../../parsed_scan'
import { listReadings } from '../fields'

/**
 * `exact` is six months or whole years, which two unrelated dates rarely are. `firstCourse` is
 * the few weeks between a young animal's doses.
 */
type IntervalKind = 'exact' | 'firstCourse' | 'unusual' | 'unknown'

const BOOSTER_INTERVALS_IN_DAYS = [182.5, 365, 730.5, 1095.5]
const EXACT_TOLERANCE_DAYS = 1.5
const FIRST_COURSE_DAYS = { min: 13, max: 43 }

/** An ambiguous date counts with the reading that fits best. */
export function classifyInterval(
  givenOn: ParsedField<CalendarDate>,
  dueOn: ParsedField<CalendarDate>,
): IntervalKind {
  const dayCounts = listReadings(givenOn).flatMap((start) =>
    listReadings(dueOn).map((end) => countDays(start, end)),
  )
  if (dayCounts.length === 0) return 'unknown'
  if (dayCounts.some(isBoosterInterval)) return 'exact'
  const { min, max } = FIRST_COURSE_DAYS
  return dayCounts.some((days) => days >= min && days <= max) ? 'firstCourse' : 'unusual'
}

function isBoosterInterval(dayCount: number): boolean {
  return BOOSTER_INTERVALS_IN_DAYS.some((days) => Math.abs(dayCount - days) <= EXACT_TOLERANCE_DAYS)
}
