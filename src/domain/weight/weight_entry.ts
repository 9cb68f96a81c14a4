import * as yup from 'yup'
import type { CalendarDate } from '../calendar/calendar_date'
import { compareStrings, findMaximum } from '../common/collections'
import { formatDecimal, toEditableDecimal } from '../common/decimal'
import { createPastDateSchema, lineSchema } from '../common/field_schemas'
import { memoizeByReference } from '../common/memoize'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'
import { parseWeightGrams } from './weight_input'
import { GRAMS_PER_UNIT, type MassUnit } from './weight_units'

const MIN_WEIGHT_GRAMS = 10
const MAX_WEIGHT_GRAMS = 150_000

export interface WeightEntry extends PetRecordMetadata {
  type: 'weight'
  date: CalendarDate
  grams: number
}

export interface WeightFormValues {
  date: CalendarDate
  weight: string
  /** The unit of `weight` when its text has none. */
  unit: MassUnit
}

/** Orders by date. Of two entries on one day, the later edit is the later entry. */
export function compareWeightEntries(left: WeightEntry, right: WeightEntry): number {
  return compareStrings(left.date, right.date) || left.updatedAt - right.updatedAt
}

export const findLatestWeight = memoizeByReference((entries: readonly WeightEntry[]) =>
  findMaximum(entries, compareWeightEntries),
)

export function createWeightSchema(today: CalendarDate, locale: string): yup.Schema {
  const examples = `${formatDecimal(4.5, locale)} kg, 9 lb 4 oz or 34 g`
  return yup.object({
    date: createPastDateSchema(today).required('Choose a date.'),
    weight: lineSchema
      .required('Enter a weight.')
      .test('weight', (text, { parent, createError }) => {
        if (!text) return true
        const grams = parseWeightGrams(text, parent.unit, locale)
        if (grams === null) return createError({ message: `Enter a weight such as ${examples}.` })
        if (grams >= MIN_WEIGHT_GRAMS && grams <= MAX_WEIGHT_GRAMS) return true
        return createError({
          message: 'Enter a weight between 10 g and 150 kg (0.4 oz and 330 lb).',
        })
      }),
  })
}

export function toWeightFormValues(
  { date, grams }: Pick<WeightEntry, 'date'> & Partial<WeightEntry>,
  unit: MassUnit,
  locale: string,
): WeightFormValues {
  if (grams === undefined) return { date, weight: '', unit }
  const amount = Number((grams / GRAMS_PER_UNIT[unit]).toFixed(unit === 'kg' ? 3 : 2))
  return { date, weight: toEditableDecimal(String(amount), locale), unit }
}

export function toWeightDraft(
  values: WeightFormValues,
  petId: string,
  locale: string,
): Draft<WeightEntry> {
  const grams = parseWeightGrams(values.weight, values.unit, locale)
  if (grams === null) throw new Error(`values.weight is not a weight in locale ${locale}`)
  return { type: 'weight', petId, date: values.date, grams }
}
