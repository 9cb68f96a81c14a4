import type { CalendarDate } from '../calendar/calendar_date'
import { memoizeByReference } from '../common/memoize'
import { compareWeightEntries, type WeightEntry } from './weight_entry'

export interface WeightHistoryEntry {
  date: CalendarDate
  record: WeightEntry
  previousGrams?: number
}

/** Returns `entries` oldest first. */
export const sortWeightEntries = memoizeByReference(
  (entries: readonly WeightEntry[]): readonly WeightEntry[] =>
    [...entries].sort(compareWeightEntries),
)

/** Returns `entries` newest first, each with the weight before it. */
export const getWeightHistory = memoizeByReference(
  (entries: readonly WeightEntry[]): readonly WeightHistoryEntry[] =>
    sortWeightEntries(entries)
      .map((record, index, sorted) => ({
        date: record.date,
        record,
        previousGrams: sorted[index - 1]?.grams,
      }))
      .reverse(),
)
