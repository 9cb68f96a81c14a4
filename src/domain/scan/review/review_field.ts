import type { FieldSource, FlagReason, ParsedField } from '../parsed_scan'

/** Each is the key of the same field in its record's form values. */
export type FieldName =
  | 'name'
  | 'givenOn'
  | 'expiresOn'
  | 'lotNo'
  | 'reason'
  | 'date'
  | 'cost'
  | 'weight'
  | 'dose'
  | 'frequency'
  | 'instructions'
  | 'startOn'
  | 'endOn'
  | 'refillOn'

export type Question = FlagReason | 'unreadable' | 'missing'

export interface ReviewField {
  name: FieldName
  /** As a form holds it: text, a `CalendarDate` or a `Frequency`. Empty for no value. */
  value: string
  /** What the user must answer before the record can be saved. */
  question?: Question
  /** Whether the user has confirmed, changed or cleared the value. */
  isAnswered: boolean
  isOptional: boolean
  source?: FieldSource
  /** The two readings of an ambiguous date. Its `value` stays empty until the user picks. */
  readings?: readonly string[]
  /** The form schema's message when `value` is invalid. */
  error?: string
}

/** A missing `expected` field is asked for like a `required` one, but can be left empty. */
type Presence = 'required' | 'expected' | 'optional'

export function toReviewField<Value>(
  name: FieldName,
  parsedField: ParsedField<Value>,
  presence: Presence,
  formatValue: (value: Value) => string = String,
): ReviewField {
  const { value, source, readings } = parsedField
  return {
    name,
    value: value === null || readings ? '' : formatValue(value),
    question: findQuestion(parsedField, presence),
    isAnswered: false,
    isOptional: presence !== 'required',
    source: source ?? undefined,
    readings: readings?.map((reading) => formatValue(reading)),
  }
}

function findQuestion(
  { value, flagReason }: ParsedField<unknown>,
  presence: Presence,
): Question | undefined {
  if (value !== null) return flagReason ?? undefined
  if (flagReason) return 'unreadable'
  return presence === 'optional' ? undefined : 'missing'
}

function hasOpenQuestion({ question, isAnswered }: ReviewField): boolean {
  return question !== undefined && !isAnswered
}

export function isUnresolved(field: ReviewField): boolean {
  return hasOpenQuestion(field) || field.error !== undefined
}
