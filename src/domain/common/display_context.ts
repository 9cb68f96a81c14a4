import type { CalendarDate } from '../calendar/calendar_date'
import type { WeightUnit } from '../weight/weight_units'

/** What turning a record into text depends on. */
export interface DisplayContext {
  today: CalendarDate
  /** BCP 47 tag. */
  locale: string
  regionCode: string
  weightUnit: WeightUnit
}
