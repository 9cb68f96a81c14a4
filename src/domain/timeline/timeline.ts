import { toCalendarDate, type CalendarDate } from '../calendar/calendar_date'
import { compareStrings } from '../common/collections'
import type { PetDocument } from '../documents/document'
import type { Medication } from '../medications/medication'
import type { Vaccine } from '../vaccines/vaccine'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import type { Visit } from '../visits/visit'
import type { WeightEntry } from '../weight/weight_entry'
import { getWeightHistory } from '../weight/weight_history'

export type TimelineRecord = Vaccine | Visit | Medication | WeightEntry | PetDocument

export interface TimelineEntry {
  date: CalendarDate
  record: TimelineRecord
  /** On a medication's second entry, which marks its end. */
  isEnd?: boolean
  /** On a weight entry that has a predecessor. */
  previousGrams?: number
}

/** Returns the records of `petId`, newest first. */
export function getTimeline(
  index: VaultIndex,
  petId: string,
  today: CalendarDate,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...getPetRecords(index, petId, 'visit').map((record) => ({ date: record.date, record })),
    ...getPetRecords(index, petId, 'medication').flatMap((record) =>
      toMedicationEntries(record, today),
    ),
    ...getPetRecords(index, petId, 'vaccine').map((record) => ({ date: record.givenOn, record })),
    ...getWeightHistory(getPetRecords(index, petId, 'weight')),
    ...getPetRecords(index, petId, 'document').map((record) => ({
      date: toCalendarDate(record.createdAt),
      record,
    })),
  ]
  return entries.sort((left, right) => compareStrings(right.date, left.date))
}

export function getTimelineEntryKey({ record, isEnd }: TimelineEntry): string {
  return isEnd ? `${record.id}:end` : record.id
}

function toMedicationEntries(record: Medication, today: CalendarDate): TimelineEntry[] {
  const start = { date: record.startOn, record }
  return record.endOn && record.endOn < today
    ? [{ date: record.endOn, record, isEnd: true }, start]
    : [start]
}
