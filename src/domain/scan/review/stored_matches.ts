import { normalizeText } from '../../common/text'
import { isMedicationActive } from '../../medications/medication'
import type { Pet } from '../../pets/pet'
import { getVaccineComponents } from '../../vaccines/vaccine_components'
import { findPet } from '../../vault/household'
import { getPetRecords } from '../../vault/vault_index'
import { parseCostCents } from '../../visits/cost'
import { parseWeightGrams } from '../../weight/weight_input'
import type { FieldName } from './review_field'
import { findField, getValue, type ReviewContext, type ReviewItem } from './review_item'

/** Covers the rounding of a weight that was typed in another unit. */
const WEIGHT_TOLERANCE = 0.005

/** A `duplicate` adds nothing to a stored record. A `similar` item differs from one in a detail. */
export type StoredMatch = 'duplicate' | 'similar'

interface Comparison {
  isSimilar: boolean
  isDuplicate: boolean
}

const COMPARED_MEDICATION_FIELDS = ['name', 'dose', 'frequency', 'refillOn'] as const

const COMPARATORS = {
  vaccine: compareVaccine,
  reminder: compareReminder,
  visit: compareVisit,
  weight: compareWeight,
  medication: compareMedication,
}

export function findStoredMatch(
  item: ReviewItem,
  petId: string | undefined,
  context: ReviewContext,
): StoredMatch | undefined {
  const pet = findPet(context.index, petId)
  if (!pet) return undefined
  const { isDuplicate, isSimilar } = COMPARATORS[item.kind](item, pet, context)
  if (isDuplicate) return 'duplicate'
  return isSimilar ? 'similar' : undefined
}

/** A combination vaccine can be stored as one dose per component. */
function compareVaccine(item: ReviewItem, pet: Pet, { index }: ReviewContext): Comparison {
  const components = getVaccineComponents(getValue(item, 'name'), pet.species)
  const doses = getPetRecords(index, pet.id, 'vaccine').filter(({ givenOn }) =>
    hasValue(item, 'givenOn', givenOn),
  )
  const equalDoses = doses.filter(({ expiresOn }) =>
    isEmptyOrHasValue(item, 'expiresOn', expiresOn),
  )
  return {
    isSimilar: components.some((component) => includesComponent(doses, component, pet)),
    isDuplicate: components.every((component) => includesComponent(equalDoses, component, pet)),
  }
}

function compareReminder(item: ReviewItem, pet: Pet, { index }: ReviewContext): Comparison {
  const components = getVaccineComponents(getValue(item, 'name'), pet.species)
  const reminders = getPetRecords(index, pet.id, 'customReminder')
  const dueRecords = [
    ...reminders.map(({ title, dueOn }) => ({ name: title, expiresOn: dueOn })),
    ...getPetRecords(index, pet.id, 'vaccine'),
  ].filter(({ expiresOn }) => hasValue(item, 'expiresOn', expiresOn))
  return {
    isSimilar: components.some((component) => includesComponent(dueRecords, component, pet)),
    isDuplicate: components.every((component) => includesComponent(dueRecords, component, pet)),
  }
}

function compareVisit(item: ReviewItem, pet: Pet, { index, locale }: ReviewContext): Comparison {
  const scannedCents = parseCostCents(getValue(item, 'cost'), locale)
  const visits = getPetRecords(index, pet.id, 'visit').filter(({ date }) =>
    hasValue(item, 'date', date),
  )
  return {
    isSimilar: visits.length > 0,
    isDuplicate: visits.some(({ costCents, reason }) =>
      scannedCents === null
        ? isEmptyOrHasValue(item, 'reason', reason)
        : scannedCents === costCents,
    ),
  }
}

function compareWeight(item: ReviewItem, pet: Pet, context: ReviewContext): Comparison {
  const { index, weightUnit, locale } = context
  const scannedGrams = parseWeightGrams(getValue(item, 'weight'), weightUnit, locale) ?? 0
  const entries = getPetRecords(index, pet.id, 'weight').filter(({ date }) =>
    hasValue(item, 'date', date),
  )
  return {
    isSimilar: entries.length > 0,
    isDuplicate: entries.some(
      ({ grams }) => Math.abs(grams - scannedGrams) <= grams * WEIGHT_TOLERANCE,
    ),
  }
}

function compareMedication(item: ReviewItem, pet: Pet, context: ReviewContext): Comparison {
  const medications = getPetRecords(context.index, pet.id, 'medication')
    .filter(({ name }) => isNameVariant(name, getValue(item, 'name')))
    .filter(
      (stored) =>
        isMedicationActive(stored, context.today) || hasValue(item, 'startOn', stored.startOn),
    )
  return {
    isSimilar: medications.length > 0,
    isDuplicate: medications.some((stored) =>
      COMPARED_MEDICATION_FIELDS.every((name) => isEmptyOrHasValue(item, name, stored[name])),
    ),
  }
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

function includesComponent(
  records: readonly { name: string }[],
  component: string,
  pet: Pet,
): boolean {
  return records.some(({ name }) => getVaccineComponents(name, pet.species).includes(component))
}

/** Returns whether one name has every word of the other, as "Apoquel 16 mg" and "Apoquel" do. */
function isNameVariant(left: string, right: string): boolean {
  const leftWords = normalizeText(left).match(/[^ (),]+/g)
  const rightWords = normalizeText(right).match(/[^ (),]+/g)
  if (!leftWords || !rightWords) return false
  return (
    leftWords.every((word) => rightWords.includes(word)) ||
    rightWords.every((word) => leftWords.includes(word))
  )
}
