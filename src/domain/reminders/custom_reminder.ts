import * as yup from 'yup'
import type { CalendarDate } from '../calendar/calendar_date'
import { normalizeNumerals } from '../common/decimal'
import { lineSchema } from '../common/field_schemas'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'
import { MAX_REPEAT_INTERVAL, type Repeat, type RepeatUnit } from './recurrence'

export interface CustomReminder extends PetRecordMetadata {
  type: 'customReminder'
  title: string
  /** The first occurrence. */
  dueOn: CalendarDate
  leadDays: number
  repeat?: Repeat
}

export interface CustomReminderFormValues {
  petId: string
  title: string
  dueOn: CalendarDate
  leadDays: number
  repeatUnit: RepeatUnit | ''
  repeatInterval: string
}

export const customReminderSchema: yup.Schema = yup.object({
  petId: yup.string().required('Choose a pet.'),
  title: lineSchema.required('Enter what to remind you about.'),
  dueOn: yup.string().required('Choose the due date.'),
  repeatInterval: yup
    .string()
    .test(
      'interval',
      `Enter a whole number from 1 to ${MAX_REPEAT_INTERVAL}.`,
      (text = '', { parent }) => {
        const interval = parseInterval(text)
        return (
          !parent.repeatUnit ||
          (Number.isInteger(interval) && interval >= 1 && interval <= MAX_REPEAT_INTERVAL)
        )
      },
    ),
})

export function toCustomReminderFormValues(
  reminder: Partial<CustomReminder>,
): CustomReminderFormValues {
  return {
    petId: reminder.petId ?? '',
    title: reminder.title ?? '',
    dueOn: reminder.dueOn ?? '',
    leadDays: reminder.leadDays ?? 0,
    repeatUnit: reminder.repeat?.unit ?? '',
    repeatInterval: String(reminder.repeat?.interval ?? 1),
  }
}

export function toCustomReminderDraft(values: CustomReminderFormValues): Draft<CustomReminder> {
  const { petId, dueOn, leadDays, repeatUnit: unit } = values
  const repeat = unit ? { unit, interval: parseInterval(values.repeatInterval) } : undefined
  return { type: 'customReminder', petId, title: values.title.trim(), dueOn, leadDays, repeat }
}

function parseInterval(text: string): number {
  return Number(normalizeNumerals(text))
}
