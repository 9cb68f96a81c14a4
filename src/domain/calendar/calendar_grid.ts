import { addDays, addMonths, countDays, type CalendarDate } from './calendar_date'

export const DAYS_PER_WEEK = 7

export function getWeekFrom(firstDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index))
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`
}

/** Returns the full weeks that cover the month of `date`. `firstWeekday` is 0 for Sunday. */
export function getMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const monthStart = getMonthStart(date)
  const leadingDayCount =
    (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK
  const gridStart = addDays(monthStart, -leadingDayCount)
  const weekCount = Math.ceil(countDays(gridStart, addMonths(monthStart, 1)) / DAYS_PER_WEEK)
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekFrom(addDays(gridStart, index * DAYS_PER_WEEK)),
  )
}
