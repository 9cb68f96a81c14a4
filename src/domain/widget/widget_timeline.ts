import {
  addDays,
  toCalendarDate,
  toTimestamp,
  type CalendarDate,
  type Timestamp,
} from '../calendar/calendar_date'
import { SOON_DAYS } from '../reminders/due_label'
import { describeWidget, type WidgetContent } from './widget_content'
import type { WidgetSnapshot } from './widget_snapshot'

/** WidgetKit renders every entry in advance, inside an extension with little memory. */
const MIDNIGHT_COUNT = 30

interface WidgetTimelineEntry {
  startsAt: Timestamp
  content: WidgetContent
}

/** Returns the content for `now` and for later midnights. The last entry never goes out of date. */
export function createWidgetTimeline(
  snapshot: WidgetSnapshot,
  now: Timestamp,
  locale: string,
): WidgetTimelineEntry[] {
  const today = toCalendarDate(now)
  const midnightEntries = getChangeDates(snapshot, today).map((date, index) => ({
    startsAt: toTimestamp({ date, hour: 0 }),
    content: describeWidget(snapshot, {
      today: date,
      locale,
      isOpenEnded: index === MIDNIGHT_COUNT - 1,
    }),
  }))
  return [
    { startsAt: now, content: describeWidget(snapshot, { today, locale }) },
    ...midnightEntries,
  ]
}

/** No label changes before the first item is due soon, which can be years from `today`. */
function getChangeDates(
  { items: [firstItem] }: WidgetSnapshot,
  today: CalendarDate,
): CalendarDate[] {
  if (!firstItem) return []
  const soonDate = addDays(firstItem.dueOn, -SOON_DAYS)
  const firstDate = soonDate > today ? soonDate : addDays(today, 1)
  return Array.from({ length: MIDNIGHT_COUNT }, (_, index) => addDays(firstDate, index))
}
