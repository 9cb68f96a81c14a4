import { normalizeText } from '../../common/text'
import { isMedicationActive } from '../../medications/medication'
import type { Pet } from '../../pets/pet'
import { getVaccineComponents } from '../../vaccines/vaccine_components'
import { findPet } from '../../vault/household'
import { getPetRecords } from '../../vault/vault_index'
import { parseCostCents } from '../../visits/cost'
import { parseWeightGrams } from '../../weight/weight_input'
import type { FieldName } from './review_field'
import {
  findField,
  getValue,
  type ItemKind,
  type ReviewContext,
  type ReviewItem,
} from './review_item'

/** Covers the rounding of a weight that was typed in another unit. */
const WEIGHT_TOLERANCE = 0.005

/** A `duplicate` adds nothing to a stored record. A `similar` item differs from one in a detail. */
export type StoredMatch = 'duplicate' | 'similar'

/** Returns one entry per stored record of the same event: whether the details agree too. */
type Comparison = (item: ReviewItem, pet: Pet, context: ReviewContext) => boolean[]

const COMPARISONS: Record<ItemKind, Comparison> = {
  vaccine: (item, pet, { index }) =>
    getPetRecords(index, pet.id, 'vaccine')
      .filter(
        ({ name, givenOn }) => hasValue(item, 'givenOn', givenOn) && coversItem(name, item, pet),
      )
      .map(({ expiresOn }) => isEmptyOrHasValue(item, 'expiresOn', expiresOn)),

  reminder: (item, pet, { index }) =>
    [
      ...getPetRecords(index, pet.id, 'customReminder'),
      ...getPetRecords(index, pet.id, 'vaccine').map(({ name, expiresOn }) => ({
        title: name,
        dueOn: expiresOn,
      })),
    ]
      .filter(
        ({ title, dueOn }) => hasValue(item, 'expiresOn', dueOn) && coversItem(title, item, pet),
      )
      .map(() => true),

  visit: (item, pet, { index, locale }) => {
    const scannedCents = parseCostCents(getValue(item, 'cost'), locale)
    return getPetRecords(index, pet.id, 'visit')
      .filter(({ date }) => hasValue(item, 'date', date))
      .map(({ costCents, reason }) =>
        scannedCents === null
          ? isEmptyOrHasValue(item, 'reason', reason)
          : scannedCents === costCents,
      )
  },

  weight: (item, pet, { index, weightUnit, locale }) => {
    const scannedGrams = parseWeightGrams(getValue(item, 'weight'), weightUnit, locale) ?? 0
    return getPetRecords(index, pet.id, 'weight')
      .filter(({ date }) => hasValue(item, 'date', date))
      .map(({ grams }) => Math.abs(grams - scannedGrams) <= grams * WEIGHT_TOLERANCE)
  },

  medication: (item, pet, { index, today }) =>
    getPetRecords(index, pet.id, 'medication')
      .filter(({ name }) => hasValue(item, 'name', name))
      .filter(
        (stored) => isMedicationActive(stored, today) || hasValue(item, 'startOn', stored.startOn),
      )
      .map(
        ({ dose, frequency, refillOn }) =>
          isEmptyOrHasValue(item, 'dose', dose) &&
          isEmptyOrHasValue(item, 'frequency', frequency) &&
          isEmptyOrHasValue(item, 'refillOn', refillOn),
      ),
}

export function findStoredMatch(
  item: ReviewItem,
  petId: string | undefined,
  context: ReviewContext,
): StoredMatch | undefined {
  const pet = findPet(context.index, petId)
  const agreements = pet ? COMPARISONS[item.kind](item, pet, context) : []
  if (agreements.length === 0) return undefined
  return agreements.includes(true) ? 'duplicate' : 'similar'
}

/** An ambiguous date that is not answered yet has two candidates. */
function getCandidates(item: ReviewItem, name: FieldName): readonly string[] {
  const field = findField(item, name)
  return field?.value ? [field.value] : (field?.readings ?? [])
}

function hasValue(item: ReviewItem, name: FieldName, storedValue = ''): boolean {
  return getCandidates(item, name).map(normalizeText).includes(normalizeText(storedValue))
}

function isEmptyOrHasValue(item: ReviewItem, name: FieldName, storedValue?: string): boolean {
  return getCandidates(item, name).length === 0 || hasValue(item, name, storedValue)
}

/** Whether a vaccine named `storedName` has every component of the item's vaccine. */
function coversItem(storedName: string, item: ReviewItem, { species }: Pet): boolean {
  const storedComponents = getVaccineComponents(storedName, species)
  return getVaccineComponents(getValue(item, 'name'), species).every((component) =>
    storedComponents.includes(component),
  )
}
