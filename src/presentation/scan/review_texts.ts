import type { DisplayContext } from '@/domain/common/display_context'
import { formatCount } from '@/domain/common/text'
import type { FieldName, Question, ReviewField } from '@/domain/scan/review/review_field'
import type { ItemKind, ReviewItem } from '@/domain/scan/review/review_item'
import { parseWeightGrams } from '@/domain/weight/weight_input'
import { formatWeight } from '@/domain/weight/weight_units'

export const ITEM_LABELS: Record<ItemKind, string> = {
  vaccine: 'Vaccine',
  reminder: 'Reminder',
  visit: 'Vet visit',
  weight: 'Weight',
  medication: 'Medication',
}

const FIELD_LABELS: Record<FieldName, string> = {
  name: 'Name',
  givenOn: 'Given',
  expiresOn: 'Expires',
  lotNo: 'Lot number',
  reason: 'Reason',
  date: 'Date',
  cost: 'Cost',
  weight: 'Weight',
  dose: 'Dose',
  frequency: 'How often',
  instructions: 'Instructions',
  startOn: 'Started',
  endOn: 'Ends',
  refillOn: 'Next refill',
}

/** Each follows a field's label and a colon. */
export const QUESTION_TEXTS: Record<Question, string> = {
  ambiguousDate: 'which date is this?',
  unclearText: 'did we read this right?',
  uncertainLabel: 'is this the right one?',
  implausibleValue: 'this looks unusual',
  conflictingValues: 'the page shows more than one',
  unreadable: "we couldn't read this",
  missing: "we didn't find this",
}

const EMPTY_VALUE_HINTS: Partial<Record<FieldName, string>> = {
  expiresOn: 'Without an expiry, there is no reminder.',
  endOn: 'Without an end date, it is listed as current.',
}

export function getFieldLabel(item: ReviewItem, name: FieldName): string {
  if (item.kind === 'reminder' && name === 'expiresOn') return 'Due'
  if (item.kind === 'visit' && name === 'cost') return `Cost (${item.currency})`
  return FIELD_LABELS[name]
}

/** Returns what helps to answer the field's question. A document may print either weight unit. */
export function findAnswerHint(
  field: ReviewField,
  { weightUnit, locale }: DisplayContext,
): string | undefined {
  if (field.value === '') {
    return field.question === 'missing' ? EMPTY_VALUE_HINTS[field.name] : undefined
  }
  const grams = field.name === 'weight' ? parseWeightGrams(field.value, weightUnit, locale) : null
  if (grams === null) return undefined
  return `${formatWeight(grams, 'kg', locale)} is ${formatWeight(grams, 'lb', locale)}.`
}

export function describeUnresolvedFields(fieldCount: number): string {
  return `${formatCount(fieldCount, 'field needs', 'fields need')} a look`
}
