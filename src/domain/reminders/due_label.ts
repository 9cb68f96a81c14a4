import { countDays, type CalendarDate } from '../calendar/calendar_date'
import { formatCompactDate } from '../calendar/date_format'
import { formatCount } from '../common/text'

export type Urgency = 'overdue' | 'soon' | 'later'

export const SOON_DAYS = 7

export function getUrgency(dueOn: CalendarDate, today: CalendarDate): Urgency {
  if (dueOn < today) return 'overdue'
  return countDays(today, dueOn) <= SOON_DAYS ? 'soon' : 'later'
}

/** "3 days overdue", "Today", "Tomorrow", "In 4 days" or "Mar 18" */
export function formatDueLabel(dueOn: CalendarDate, today: CalendarDate, locale: string): string {
  const dayCount = countDays(today, dueOn)
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Tomorrow'
  return dayCount <= SOON_DAYS ? `In ${dayCount} days` : formatCompactDate(dueOn, today, locale)
}
