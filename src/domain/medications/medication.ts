import * as yup from 'yup'
import type { CalendarDate } from '../calendar/calendar_date'
import { formatDate } from '../calendar/date_format'
import { lineSchema, noteSchema } from '../common/field_schemas'
import { joinDetails, toOptionalText } from '../common/text'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'

export const FREQUENCIES = ['daily', 'twiceDaily', 'weekly', 'monthly', 'asNeeded'] as const
export type Frequency = (typeof FREQUENCIES)[number]

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Daily',
  twiceDaily: 'Twice daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  asNeeded: 'As needed',
}

export interface Medication extends PetRecordMetadata {
  type: 'medication'
  name: string
  /** Always shown verbatim, as are `instructions`. */
  dose: string
  frequency: Frequency
  instructions?: string
  startOn: CalendarDate
  endOn?: CalendarDate
  refillOn?: CalendarDate
  active: boolean
}

export interface MedicationFormValues {
  name: string
  dose: string
  /** Empty until chosen: a default frequency would be printed on a sitter's care sheet. */
  frequency: Frequency | ''
  instructions: string
  startOn: CalendarDate
  endOn: CalendarDate
  refillOn: CalendarDate
  active: boolean
}

type MedicationSchedule = Pick<Medication, 'active' | 'endOn' | 'refillOn'>

export function isMedicationActive(
  { active, endOn }: MedicationSchedule,
  today: CalendarDate,
): boolean {
  return active && (!endOn || endOn >= today)
}

/** Returns the refill date, unless the medication has stopped or will have ended by then. */
export function findRefillDueDate(
  medication: MedicationSchedule,
  today: CalendarDate,
): CalendarDate | undefined {
  const { refillOn } = medication
  const isDue =
    refillOn && isMedicationActive(medication, today) && isMedicationActive(medication, refillOn)
  return isDue ? refillOn : undefined
}

/** "Started Dec 14, 2026" or "Dec 14, 2026 – Dec 28, 2026" */
export function describePeriod(
  { startOn, endOn }: Medication,
  today: CalendarDate,
  locale: string,
): string {
  const startDate = formatDate(startOn, locale)
  if (endOn) return `${startDate} – ${formatDate(endOn, locale)}`
  return `${startOn > today ? 'Starts' : 'Started'} ${startDate}`
}

/** "2.5 mg · Twice daily" */
export function describeDosage({ dose, frequency }: Medication): string {
  return joinDetails([dose, FREQUENCY_LABELS[frequency]])
}

const dateFromStartSchema = yup
  .string()
  .test(
    'fromStartOn',
    "This date can't be before the start.",
    (date, { parent }) => !date || date >= (parent.startOn ?? ''),
  )

export const medicationSchema: yup.Schema = yup.object({
  name: lineSchema.required("Enter the medication's name."),
  dose: lineSchema.required('Enter the dose as it is on the label.'),
  frequency: yup.string().required('Choose how often it is given.'),
  instructions: noteSchema,
  startOn: yup.string().required('Choose the start date.'),
  endOn: dateFromStartSchema,
  refillOn: dateFromStartSchema,
})

export function toMedicationFormValues(
  medication: Partial<Medication>,
  today: CalendarDate,
): MedicationFormValues {
  return {
    name: medication.name ?? '',
    dose: medication.dose ?? '',
    frequency: medication.frequency ?? '',
    instructions: medication.instructions ?? '',
    startOn: medication.startOn ?? today,
    endOn: medication.endOn ?? '',
    refillOn: medication.refillOn ?? '',
    active: medication.active ?? true,
  }
}

export function toMedicationDraft(values: MedicationFormValues, petId: string): Draft<Medication> {
  if (!values.frequency) throw new Error('values.frequency is empty')
  return {
    type: 'medication',
    petId,
    name: values.name.trim(),
    dose: values.dose.trim(),
    frequency: values.frequency,
    instructions: toOptionalText(values.instructions),
    startOn: values.startOn,
    endOn: toOptionalText(values.endOn),
    refillOn: toOptionalText(values.refillOn),
    active: values.active,
  }
}
