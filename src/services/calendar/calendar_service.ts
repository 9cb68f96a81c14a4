import { createStore } from 'zustand/vanilla'
import {
  addDays,
  toCalendarDate,
  toTimestamp,
  type CalendarDate,
} from '@/domain/calendar/calendar_date'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import type { ReadonlyStore } from '../common/readonly_store'

export interface CalendarService extends BackgroundService {
  /** Today's local date. It changes at midnight and on return to the foreground. */
  store: ReadonlyStore<CalendarDate>
}

export function createCalendarService({ clock, lifecycle }: DevicePorts): CalendarService {
  const store = createStore<CalendarDate>(() => toCalendarDate(clock.now()))
  let cancelTimeout: Unsubscribe | undefined

  function updateToday(): void {
    const today = toCalendarDate(clock.now())
    const nextMidnight = toTimestamp({ date: addDays(today, 1), hour: 0 })
    cancelTimeout?.()
    cancelTimeout = clock.setTimeout(updateToday, nextMidnight - clock.now())
    store.setState(today)
  }

  return {
    store,
    start() {
      updateToday()
      return combineSubscriptions(lifecycle.onForeground(updateToday), () => cancelTimeout?.())
    },
  }
}
