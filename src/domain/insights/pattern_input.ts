import { compareStrings } from '../common/collections'
import { memoizeByReference } from '../common/memoize'
import type { Medication } from '../medications/medication'
import type { Pet } from '../pets/pet'
import type { Vaccine } from '../vaccines/vaccine'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import type { Visit } from '../visits/visit'
import type { WeightEntry } from '../weight/weight_entry'
import { sortWeightEntries } from '../weight/weight_history'

/** The records that Patterns reads. Each list is oldest first. */
export interface PatternInput {
  pet: Pet
  weights: readonly WeightEntry[]
  vaccines: readonly Vaccine[]
  medications: readonly Medication[]
  visits: readonly Visit[]
}

const MIN_RECORD_COUNT = 3

/** The id breaks ties, because the index reorders a list on each edit. */
function createDateSorter<Item extends { id: string }>(
  getDate: (item: Item) => string,
): (items: readonly Item[]) => readonly Item[] {
  return memoizeByReference((items) =>
    [...items].sort(
      (left, right) =>
        compareStrings(getDate(left), getDate(right)) || compareStrings(left.id, right.id),
    ),
  )
}

const sortVaccines = createDateSorter<Vaccine>(({ givenOn }) => givenOn)
const sortMedications = createDateSorter<Medication>(({ startOn }) => startOn)
const sortVisits = createDateSorter<Visit>(({ date }) => date)

export function getPatternInput(index: VaultIndex, pet: Pet): PatternInput {
  return {
    pet,
    weights: sortWeightEntries(getPetRecords(index, pet.id, 'weight')),
    vaccines: sortVaccines(getPetRecords(index, pet.id, 'vaccine')),
    medications: sortMedications(getPetRecords(index, pet.id, 'medication')),
    visits: sortVisits(getPetRecords(index, pet.id, 'visit')),
  }
}

/** Returns whether there are three records, two of which have the same type and can be compared. */
export function hasEnoughRecords({
  weights,
  vaccines,
  medications,
  visits,
}: PatternInput): boolean {
  const counts = [weights, vaccines, medications, visits].map((records) => records.length)
  return Math.max(...counts) > 1 && counts.reduce((sum, count) => sum + count) >= MIN_RECORD_COUNT
}
