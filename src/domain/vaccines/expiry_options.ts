import { addMonths, type CalendarDate } from '../calendar/calendar_date'

const DURATIONS = [
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
  { label: '3 years', monthCount: 36 },
]

/** Returns the shortcuts that the user can pick an expiry from. None is ever preselected. */
export function getExpiryOptions(givenOn: CalendarDate): { label: string; value: CalendarDate }[] {
  return DURATIONS.map(({ label, monthCount }) => ({
    label,
    value: addMonths(givenOn, monthCount),
  }))
}
