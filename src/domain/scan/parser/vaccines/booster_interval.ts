import { countDays, type CalendarDate } from '../../../calendar/calendar_date'

/**
 * `exact` is six months or whole years, which two unrelated dates rarely are. `firstCourse` is
 * the few weeks between a young animal's doses.
 */
type IntervalKind = 'exact' | 'firstCourse' | 'unusual' | 'unknown'

const BOOSTER_INTERVALS_IN_DAYS = [182.5, 365, 730.5, 1095.5]
const EXACT_TOLERANCE_DAYS = 2.5
const FIRST_COURSE_DAYS = { min: 13, max: 43 }

export function classifyInterval(
  givenOn: CalendarDate | null,
  dueOn: CalendarDate | null,
): IntervalKind {
  if (!givenOn || !dueOn) return 'unknown'
  const dayCount = countDays(givenOn, dueOn)
  const deviation = Math.min(...BOOSTER_INTERVALS_IN_DAYS.map((days) => Math.abs(dayCount - days)))
  if (deviation <= EXACT_TOLERANCE_DAYS) return 'exact'
  const isFirstCourse = dayCount >= FIRST_COURSE_DAYS.min && dayCount <= FIRST_COURSE_DAYS.max
  return isFirstCourse ? 'firstCourse' : 'unusual'
}
