import { formatCount } from '@/domain/common/text'
import type { FieldName, Question } from '@/domain/scan/review/review_field'
import type { ItemKind, ReviewItem } from '@/domain/scan/review/review_item'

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

export function getFieldLabel(item: ReviewItem, name: FieldName): string {
  if (item.kind === 'reminder' && name === 'expiresOn') return 'Due'
  if (item.kind === 'visit' && name === 'cost') return `Cost (${item.currency})`
  return FIELD_LABELS[name]
}

export function describeUnresolvedFields(fieldCount: number): string {
  return `${formatCount(fieldCount, 'field needs', 'fields need')} a look`
}
