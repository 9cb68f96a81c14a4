import * as yup from 'yup'
import { lineSchema } from '../common/field_schemas'
import { toOptionalText } from '../common/text'
import type { Draft, RecordMetadata } from '../vault/record_metadata'
import { createPhoneSchema, formatPhoneNumber, normalizePhoneNumber } from './phone_number'

export interface Vet extends RecordMetadata {
  type: 'vet'
  name: string
  clinic?: string
  /** E.164 */
  phone: string
  address?: string
  isEmergency: boolean
}

export interface VetFormValues {
  name: string
  clinic: string
  phone: string
  address: string
  isEmergency: boolean
}

export function createVetSchema(regionCode: string): yup.Schema {
  return yup.object({
    name: lineSchema.required('Enter the name of the vet or hospital.'),
    clinic: lineSchema,
    phone: createPhoneSchema(regionCode).required('Enter a phone number.'),
    address: lineSchema,
  })
}

export function toVetFormValues(vet: Partial<Vet>, regionCode: string): VetFormValues {
  return {
    name: vet.name ?? '',
    clinic: vet.clinic ?? '',
    phone: formatPhoneNumber(vet.phone ?? '', regionCode),
    address: vet.address ?? '',
    isEmergency: vet.isEmergency ?? false,
  }
}

export function toVetDraft(values: VetFormValues, regionCode: string): Draft<Vet> {
  const phone = normalizePhoneNumber(values.phone, regionCode)
  if (phone === null) throw new Error(`values.phone is not valid in regionCode ${regionCode}`)
  return {
    type: 'vet',
    name: values.name.trim(),
    clinic: toOptionalText(values.clinic),
    phone,
    address: toOptionalText(values.address),
    isEmergency: values.isEmergency,
  }
}
