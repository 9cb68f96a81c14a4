import * as yup from 'yup'
import type { CalendarDate } from '../calendar/calendar_date'
import { formatDecimal, toEditableDecimal } from '../common/decimal'
import { createPastDateSchema, lineSchema, noteSchema } from '../common/field_schemas'
import type { DeviceLocale } from '../common/locale'
import { toOptionalText } from '../common/text'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'
import { parseCostCents } from './cost'

export interface Visit extends PetRecordMetadata {
  type: 'visit'
  date: CalendarDate
  reason: string
  /** Whether the visit restarts the annual exam reminder. */
  isExam: boolean
  vetId?: string
  notes?: string
  costCents?: number
  /** ISO 4217 code. */
  currency: string
}

export interface VisitFormValues {
  date: CalendarDate
  reason: string
  isExam: boolean
  vetId: string
  notes: string
  cost: string
  currency: string
}

export function createVisitSchema(today: CalendarDate, locale: string): yup.Schema {
  return yup.object({
    reason: lineSchema.required('Enter the reason for the visit.'),
    date: createPastDateSchema(today).required('Choose the date of the visit.'),
    notes: noteSchema,
    cost: lineSchema.test(
      'cost',
      `Enter one amount, such as 85 or ${formatDecimal(1249.95, locale)}.`,
      (text) => !text || parseCostCents(text, locale) !== null,
    ),
  })
}

export function toVisitFormValues(
  visit: Partial<Visit>,
  today: CalendarDate,
  { languageTag, currencyCode }: DeviceLocale,
): VisitFormValues {
  return {
    date: visit.date ?? today,
    reason: visit.reason ?? '',
    isExam: visit.isExam ?? true,
    vetId: visit.vetId ?? '',
    notes: visit.notes ?? '',
    cost:
      visit.costCents === undefined
        ? ''
        : toEditableDecimal((visit.costCents / 100).toFixed(2), languageTag),
    currency: visit.currency ?? currencyCode,
  }
}

export function toVisitDraft(values: VisitFormValues, petId: string, locale: string): Draft<Visit> {
  return {
    type: 'visit',
    petId,
    date: values.date,
    reason: values.reason.trim(),
    isExam: values.isExam,
    vetId: toOptionalText(values.vetId),
    notes: toOptionalText(values.notes),
    costCents: parseCostCents(values.cost, locale) ?? undefined,
    currency: values.currency,
  }
}
