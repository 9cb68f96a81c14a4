import type { FlagReason, ParsedField } from '../parsed_scan'
import type { Span } from './layout/span'

export const ABSENT_FIELD: ParsedField<never> = {
  value: null,
  flagged: false,
  flagReason: null,
  source: null,
}

/** `value` is null when `span` is printed but cannot be read. */
export function createField<Value>(value: Value | null, span: Span): ParsedField<Value> {
  const field = { ...ABSENT_FIELD, value, source: span.source }
  return flagIf(value === null || !span.isClear, field, 'unclearText')
}

export function listReadings<Value>({ value, readings }: ParsedField<Value>): readonly Value[] {
  return readings ?? (value === null ? [] : [value])
}

/** An absent field stays unflagged. An earlier reason stays, unless it is `uncertainLabel`. */
export function flagIf<Value>(
  condition: boolean,
  field: ParsedField<Value>,
  flagReason: FlagReason,
): ParsedField<Value> {
  const keepsReason = field.flagged && field.flagReason !== 'uncertainLabel'
  return condition && field.source && !keepsReason ? { ...field, flagged: true, flagReason } : field
}

/** Removes an `uncertainLabel` flag, for a field that independent evidence supports. */
export function confirmLabel<Value>(field: ParsedField<Value>): ParsedField<Value> {
  if (field.flagReason !== 'uncertainLabel') return field
  return { ...field, flagged: false, flagReason: null }
}

/** Returns the most reliable of several printings of one field, flagged if another disagrees. */
export function mergeFields<Value>(fields: readonly ParsedField<Value>[]): ParsedField<Value> {
  const readFields = fields.filter(({ value }) => value !== null)
  const best =
    readFields.find(({ flagged }) => !flagged) ??
    readFields[0] ??
    fields.find(({ source }) => source) ??
    ABSENT_FIELD
  const hasConflict = readFields.some(({ value }) => value !== best.value)
  return flagIf(hasConflict, best, 'conflictingValues')
}
