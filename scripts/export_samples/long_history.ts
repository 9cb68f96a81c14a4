import { addDays, addMonths, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { RecordDraft } from '@/domain/vault/vault_record'

export const HISTORY_YEAR_COUNT = 15
/** The sample household has its own records for the most recent years. */
const FIRST_YEAR_OFFSET = 5

const EXAM_NOTES =
  'Bright, alert and responsive. Heart and lungs are clear. Body condition 5 of 9.\nKeep up the dental chews, and recheck in a year.'

/** Returns the vaccines, visits, medications and weights of 15 years. */
export function createLongHistory(petId: string, today: CalendarDate): RecordDraft[] {
  return Array.from({ length: HISTORY_YEAR_COUNT }, (_, index) =>
    createYear(petId, addMonths(today, -12 * (index + 1)), index + 1),
  ).flat()
}

function createYear(petId: string, date: CalendarDate, yearOffset: number): RecordDraft[] {
  const visit = { type: 'visit', petId, vetId: 'okafor', currency: 'USD' } as const
  const illnessDate = addDays(date, 40 + 11 * yearOffset)
  const vaccineNames = yearOffset < FIRST_YEAR_OFFSET ? [] : ['Rabies', 'DHPP', 'Bordetella']
  return [
    ...[...vaccineNames, 'Leptospirosis', 'Lyme'].map((name): RecordDraft => {
      const expiresOn = addMonths(date, 14)
      return { type: 'vaccine', petId, name, givenOn: date, expiresOn, vetId: 'okafor' }
    }),
    { ...visit, date, reason: 'Annual exam', isExam: true, notes: EXAM_NOTES, costCents: 11_500 },
    { ...visit, date: illnessDate, reason: 'Itchy skin', isExam: false, costCents: 7_400 },
    {
      type: 'medication',
      petId,
      name: 'Apoquel',
      dose: '5.4 mg',
      frequency: 'daily',
      instructions: 'With breakfast.',
      startOn: illnessDate,
      endOn: addDays(illnessDate, 14),
      active: true,
    },
    ...[0, 3, 6, 9].map((monthOffset): RecordDraft => {
      const grams = Math.round(
        12_400 - 8 * yearOffset ** 2 + 150 * Math.sin(yearOffset + monthOffset),
      )
      return { type: 'weight', petId, date: addMonths(date, monthOffset), grams }
    }),
  ]
}
