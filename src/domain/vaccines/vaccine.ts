import * as yup from 'yup'
import { addDays, type CalendarDate } from '../calendar/calendar_date'
import { createPastDateSchema, lineSchema } from '../common/field_schemas'
import { toOptionalText } from '../common/text'
import type { Draft, PetRecordMetadata } from '../vault/record_metadata'

export interface Vaccine extends PetRecordMetadata {
  type: 'vaccine'
  name: string
  givenOn: CalendarDate
  expiresOn?: CalendarDate
  lotNo?: string
  vetId?: string
  sourceDocId?: string
}

export type VaccineStatus = 'current' | 'dueSoon' | 'expired'

export const VACCINE_STATUS_LABELS: Record<VaccineStatus, string> = {
  current: 'Current',
  dueSoon: 'Due soon',
  expired: 'Expired',
}

export interface VaccineFormValues {
  name: string
  givenOn: CalendarDate
  expiresOn: CalendarDate
  lotNo: string
  vetId: string
  sourceDocId: string
}

export function getVaccineStatus(
  { expiresOn }: Pick<Vaccine, 'expiresOn'>,
  today: CalendarDate,
  leadDays: number,
): VaccineStatus {
  if (!expiresOn) return 'current'
  if (expiresOn < today) return 'expired'
  return expiresOn <= addDays(today, leadDays) ? 'dueSoon' : 'current'
}

export function createVaccineSchema(today: CalendarDate): yup.Schema {
  return yup.object({
    name: lineSchema.required("Enter the vaccine's name."),
    givenOn: createPastDateSchema(today).required('Choose the date it was given.'),
    expiresOn: yup
      .string()
      .test(
        'afterGivenOn',
        'The expiry must be later than the date given.',
        (expiresOn, { parent }) => !expiresOn || expiresOn > (parent.givenOn ?? ''),
      ),
    lotNo: lineSchema,
  })
}

export function toVaccineFormValues(
  vaccine: Partial<Vaccine>,
  today: CalendarDate,
): VaccineFormValues {
  return {
    name: vaccine.name ?? '',
    givenOn: vaccine.givenOn ?? today,
    expiresOn: vaccine.expiresOn ?? '',
    lotNo: vaccine.lotNo ?? '',
    vetId: vaccine.vetId ?? '',
    sourceDocId: vaccine.sourceDocId ?? '',
  }
}

export function toVaccineDraft(values: VaccineFormValues, petId: string): Draft<Vaccine> {
  return {
    type: 'vaccine',
    petId,
    name: values.name.trim(),
    givenOn: values.givenOn,
    expiresOn: toOptionalText(values.expiresOn),
    lotNo: toOptionalText(values.lotNo),
    vetId: toOptionalText(values.vetId),
    sourceDocId: toOptionalText(values.sourceDocId),
  }
}
