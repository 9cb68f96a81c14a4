import { addDays, addMonths, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { RecordDraft } from '@/domain/vault/vault_record'

export function createVaccine(
  petId: string,
  name: string,
  expiresOn: CalendarDate,
  validMonths: number,
  lotNo?: string,
): RecordDraft {
  return {
    type: 'vaccine',
    petId,
    name,
    givenOn: addMonths(expiresOn, -validMonths),
    expiresOn,
    lotNo,
    vetId: 'okafor',
  }
}

export function createVisit(
  petId: string,
  reason: string,
  date: CalendarDate,
  costCents: number,
  notes?: string,
): RecordDraft {
  return {
    type: 'visit',
    petId,
    reason,
    date,
    costCents,
    notes,
    currency: 'USD',
    isExam: /exam|checkup/.test(reason),
    vetId: 'okafor',
  }
}

/** `series` is in grams, oldest first, and ends on `lastDate`. */
export function createWeights(
  petId: string,
  lastDate: CalendarDate,
  intervalDays: number,
  series: number[],
): RecordDraft[] {
  return series.map((grams, index) => ({
    type: 'weight',
    petId,
    grams,
    date: addDays(lastDate, (index + 1 - series.length) * intervalDays),
  }))
}
