import { addDays, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { RecordDraft } from '@/domain/vault/vault_record'

const LONG_NAME_LENGTH = 40
const NAME_SUFFIXES = {
  pet: ' Bartholomew Featherstonehaugh Junior',
  vet: ' and Associates Referral Centre',
  vaccine: ' intranasal booster, modified live virus',
  medication: ' extended-release chewable tablets',
}

/** Extends every name to 40 characters, keeping its beginning. */
export function lengthenNames(drafts: readonly RecordDraft[]): RecordDraft[] {
  return drafts.map((draft) => {
    if (!('name' in draft) || draft.type === 'ownerContact') return draft
    return {
      ...draft,
      name: (draft.name + NAME_SUFFIXES[draft.type]).slice(0, LONG_NAME_LENGTH).trim(),
    }
  })
}

/** Gives every visit a currency code that makes `Intl.NumberFormat` throw. */
export function corruptCurrencies(drafts: readonly RecordDraft[]): RecordDraft[] {
  return drafts.map((draft) => (draft.type === 'visit' ? { ...draft, currency: 'invalid' } : draft))
}

/** Returns one weight a day up to `today`, with a seasonal swing and some noise. */
export function createDailyWeights(
  petId: string,
  today: CalendarDate,
  entryCount: number,
): RecordDraft[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    type: 'weight',
    petId,
    date: addDays(today, -index),
    grams: Math.round(12_400 - index / 3 + 300 * Math.sin(index / 58) + 60 * Math.sin(index * 7)),
  }))
}
