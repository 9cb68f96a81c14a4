import { countMonths, type CalendarDate } from '../../calendar/calendar_date'
import { getMonthStart } from '../../calendar/calendar_grid'
import { memoizeByKey } from '../../common/memoize'
import type { Pet, Species } from '../../pets/pet'
import type { VaultIndex } from '../../vault/vault_index'
import type { WeightEntry } from '../../weight/weight_entry'
import { getPatternInput } from '../pattern_input'
import { findNewIdentifiers, type Identifier } from './identifiers'
import { createRedactor } from './redaction'

/** Everything that leaves the device. Each list is oldest first. */
export interface InsightsPayload {
  species: Species
  ageYears: number | null
  weights: { index: number; date: CalendarDate; grams: number }[]
  vaccines: { index: number; name: string }[]
  medications: { index: number; name: string }[]
  visits: { index: number; reason: string }[]
}

export interface IndexedPayload {
  payload: InsightsPayload
  /** The record id for each `index` of `payload`. It stays on the device. */
  recordIds: string[]
}

const MAX_RECORDS_PER_TYPE = 50
const RECENT_WEIGHT_COUNT = 24
const MONTHLY_WEIGHT_COUNT = 36

/** `pastIdentifiers` are removed from free text along with those that `index` holds now. */
export function buildInsightsPayload(
  index: VaultIndex,
  pet: Pet,
  today: CalendarDate,
  pastIdentifiers: readonly Identifier[],
): IndexedPayload {
  const { weights, vaccines, medications, visits } = getPatternInput(index, pet)
  const redactText = memoizeByKey(
    createRedactor([...pastIdentifiers, ...findNewIdentifiers(index, pastIdentifiers)]),
  )
  const recordIds: string[] = []

  function assignIndex(id: string): number {
    recordIds.push(id)
    return recordIds.length - 1
  }

  const payload: InsightsPayload = {
    species: pet.species,
    ageYears: pet.birthDate ? Math.floor(countMonths(pet.birthDate, today) / 12) : null,
    weights: selectWeights(weights).map(({ id, date, grams }) => ({
      index: assignIndex(id),
      date,
      grams,
    })),
    vaccines: vaccines
      .slice(-MAX_RECORDS_PER_TYPE)
      .map(({ id, name }) => ({ index: assignIndex(id), name: redactText(name) })),
    medications: medications
      .slice(-MAX_RECORDS_PER_TYPE)
      .map(({ id, name }) => ({ index: assignIndex(id), name: redactText(name) })),
    visits: visits
      .slice(-MAX_RECORDS_PER_TYPE)
      .map(({ id, reason }) => ({ index: assignIndex(id), reason: redactText(reason) })),
  }
  return { payload, recordIds }
}

/** Keeps the latest entries, and the last of each earlier month so that a slow trend shows. */
function selectWeights(weights: readonly WeightEntry[]): WeightEntry[] {
  const lastByMonth = new Map(
    weights.slice(0, -RECENT_WEIGHT_COUNT).map((entry) => [getMonthStart(entry.date), entry]),
  )
  return [
    ...[...lastByMonth.values()].slice(-MONTHLY_WEIGHT_COUNT),
    ...weights.slice(-RECENT_WEIGHT_COUNT),
  ]
}
