import type { CalendarDate } from '../../calendar/calendar_date'
import type { PatternInput } from '../pattern_input'
import type { Pattern } from './pattern'
import { detectVaccineGaps } from './vaccine_gaps'
import { detectVisitPatterns } from './visit_patterns'
import { detectWeightTrend } from './weight_trend'

/** Returns the patterns of the on-device detectors, in display order. */
export function detectPatterns(
  { pet, weights, visits, vaccines }: PatternInput,
  today: CalendarDate,
): Pattern[] {
  const weightTrend = detectWeightTrend(pet, weights, today)
  return [
    ...(weightTrend ? [weightTrend] : []),
    ...detectVisitPatterns(visits, today),
    ...detectVaccineGaps(vaccines, pet.species, today),
  ]
}
