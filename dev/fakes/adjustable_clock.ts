import { systemClock } from '@/adapters/device/system_clock'
import { countDays, DAY_MS, isCalendarDate, toCalendarDate } from '@/domain/calendar/calendar_date'
import type { Clock } from '@/ports/device/clock'
import type { KeyValueStorage } from '@/ports/device/key_value_storage'
import { createDeviceStore } from '@/services/common/device_store'
import type { StandIns } from '../panel/dev_controls'

/** A clock that runs a whole number of days away from the real one. */
export async function createClockStandIn(
  storage: KeyValueStorage,
): Promise<StandIns<{ clock: Clock }>> {
  const offsetStore = createDeviceStore(storage, 'dev-clock', { offsetDays: 0 })
  await offsetStore.load()

  /** An empty `text` selects the real date. */
  function setDate(text: string): Promise<void> {
    const realDate = toCalendarDate(systemClock.now())
    const date = text.trim() || realDate
    if (!isCalendarDate(date)) throw new Error(`Date "${text}" is not YYYY-MM-DD`)
    return offsetStore.update({ offsetDays: countDays(realDate, date) })
  }

  return {
    ports: {
      clock: {
        ...systemClock,
        now: () => systemClock.now() + offsetStore.getState().offsetDays * DAY_MS,
      },
    },
    actions: [{ label: 'Set date', placeholder: 'YYYY-MM-DD', restartsApp: true, run: setDate }],
  }
}
