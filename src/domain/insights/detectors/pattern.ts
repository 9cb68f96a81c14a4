import type { CalendarDate } from '../../calendar/calendar_date'
import type { RecordMetadata } from '../../vault/record_metadata'
import type { WeightEntry } from '../../weight/weight_entry'

interface PatternBase {
  /** Distinguishes a pet's patterns of one kind. It stays the same as records are added. */
  subject: string
  records: readonly RecordMetadata[]
}

export interface WeightTrend extends PatternBase {
  kind: 'weightTrend'
  subject: 'loss' | 'gain'
  from: WeightEntry
  to: WeightEntry
  percent: number
}

export interface RepeatedReason extends PatternBase {
  kind: 'recurringReason' | 'seasonalReason'
  /** Completes "seen for". */
  label: string
  /** The first day of each episode, oldest first. */
  dates: CalendarDate[]
}

export interface FrequentVisits extends PatternBase {
  kind: 'frequentVisits'
  recentCount: number
  earlierCount: number
}

export interface VaccineGap extends PatternBase {
  kind: 'vaccineGap'
  name: string
  expiredOn: CalendarDate
  /** Undefined while the gap lasts. */
  renewedOn?: CalendarDate
}

export type Pattern = WeightTrend | RepeatedReason | FrequentVisits | VaccineGap
