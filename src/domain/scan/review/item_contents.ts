import { formatWeight } from '../../weight/weight_units'
import type {
  ParsedField,
  ParsedMedication,
  ParsedScan,
  ParsedVaccine,
  ParsedVisit,
  ParsedWeight,
} from '../parsed_scan'
import { ABSENT_FIELD } from '../parser/fields'
import { toReviewField } from './review_field'
import type { ItemContent, ReviewContext } from './review_item'

export function getItemContents(scan: ParsedScan, context: ReviewContext): ItemContent[] {
  return [
    ...scan.vaccines.filter((vaccine) => !isDueOnly(vaccine)).map(toVaccineContent),
    ...(scan.visit ? [toVisitContent(scan.visit, context)] : []),
    ...(scan.weight ? [toWeightContent(scan.weight, context)] : []),
    ...scan.medications.map(toMedicationContent),
    ...scan.vaccines.filter(isDueOnly).map(toReminderContent),
  ]
}

/** Turns a reminder into a dose that asks for the date given. */
export function toDoseContent(reminder: ItemContent): ItemContent {
  const nameFields = reminder.fields.filter(({ name }) => name === 'name')
  const expiryFields = reminder.fields.filter(({ name }) => name === 'expiresOn')
  return {
    kind: 'vaccine',
    fields: [
      ...nameFields,
      toReviewField('givenOn', ABSENT_FIELD, 'required'),
      ...expiryFields.map((field) => ({ ...field, isOptional: true })),
      toReviewField('lotNo', ABSENT_FIELD, 'optional'),
    ],
  }
}

function isPrinted({ value, flagged }: ParsedField<unknown>): boolean {
  return value !== null || flagged
}

/** A lot number is evidence of a dose, even when its date was not found. */
function isDueOnly({ givenOn, expiresOn, lotNo }: ParsedVaccine): boolean {
  return isPrinted(expiresOn) && !isPrinted(givenOn) && !isPrinted(lotNo)
}

function toVaccineContent({ name, givenOn, expiresOn, lotNo }: ParsedVaccine): ItemContent {
  return {
    kind: 'vaccine',
    fields: [
      toReviewField('name', name, 'required'),
      toReviewField('givenOn', givenOn, 'required'),
      toReviewField('expiresOn', expiresOn, 'expected'),
      toReviewField('lotNo', lotNo, 'optional'),
    ],
  }
}

function toReminderContent({ name, expiresOn }: ParsedVaccine): ItemContent {
  return {
    kind: 'reminder',
    fields: [
      toReviewField('name', name, 'required'),
      toReviewField('expiresOn', expiresOn, 'required'),
    ],
  }
}

function toVisitContent(visit: ParsedVisit, { locale, currencyCode }: ReviewContext): ItemContent {
  const costFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 })
  return {
    kind: 'visit',
    currency: visit.currency ?? currencyCode,
    isExam: true,
    fields: [
      toReviewField('reason', visit.reason, 'required'),
      toReviewField('date', visit.date, 'required'),
      toReviewField('cost', visit.costCents, 'optional', (cents) => costFormat.format(cents / 100)),
    ],
  }
}

function toWeightContent(weight: ParsedWeight, { weightUnit, locale }: ReviewContext): ItemContent {
  return {
    kind: 'weight',
    parsedGrams: weight.grams.value,
    fields: [
      toReviewField('weight', weight.grams, 'required', (grams) =>
        formatWeight(grams, weightUnit, locale),
      ),
      toReviewField('date', weight.date, 'required'),
    ],
  }
}

function toMedicationContent(medication: ParsedMedication): ItemContent {
  return {
    kind: 'medication',
    fields: [
      toReviewField('name', medication.name, 'required'),
      toReviewField('dose', medication.dose, 'required'),
      toReviewField('frequency', medication.frequency, 'required'),
      toReviewField('startOn', medication.startOn, 'required'),
      // Unless it is asked, a finished course would appear as current on a sitter's care sheet.
      toReviewField('endOn', ABSENT_FIELD, 'expected'),
      toReviewField('refillOn', medication.refillOn, 'optional'),
      toReviewField('instructions', medication.instructions, 'optional'),
    ],
  }
}
