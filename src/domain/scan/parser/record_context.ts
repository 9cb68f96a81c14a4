import type { CalendarDate } from '../../calendar/calendar_date'
import type { Species } from '../../pets/pet'
import type { ParsedVisit } from '../parsed_scan'

/** What is known about the whole document when its vaccines, weight and medications are read. */
export interface RecordContext {
  today: CalendarDate
  locale: string
  species: Species | undefined
  visit: ParsedVisit | null
  /** Whether the document is about several pets or none, so that every record is doubtful. */
  isPatientUncertain: boolean
}
