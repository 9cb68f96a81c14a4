import { toCalendarDate, toTimestamp } from '@/domain/calendar/calendar_date'
import type { Clock } from '@/ports/device/clock'
import type { WidgetStore } from '@/ports/widget/widget_ports'

/** Skips the platform's redraw when a write would change nothing, as after most saves. */
export function skipRepeatedWrites(store: WidgetStore, clock: Clock): WidgetStore {
  let writtenKey: string | undefined
  return {
    async write(snapshot) {
      // The start of the day differs on a new day and in a new time zone.
      const dayStart = toTimestamp({ date: toCalendarDate(clock.now()), hour: 0 })
      const key = JSON.stringify([dayStart, snapshot])
      if (key === writtenKey) return
      // A rejection leaves the store's content unknown.
      writtenKey = undefined
      await store.write(snapshot)
      writtenKey = key
    },
  }
}
