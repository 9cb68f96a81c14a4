import * as yup from 'yup'
import { lineSchema } from '../common/field_schemas'
import { toOptionalText } from '../common/text'
import type { Draft, RecordMetadata } from '../vault/record_metadata'
import { createPhoneSchema, formatPhoneNumber, normalizePhoneNumber } from './phone_number'

/** A vault has one owner contact. A fixed id makes the edits of two devices merge. */
export const OWNER_CONTACT_ID = 'owner-contact'

export interface OwnerContactFormValues {
  name: string
  phone: string
  backupName: string
  backupPhone: string
}

export interface OwnerContact extends RecordMetadata, Partial<OwnerContactFormValues> {
  type: 'ownerContact'
}

export function createOwnerContactSchema(regionCode: string): yup.Schema {
  const phoneSchema = createPhoneSchema(regionCode)
  return yup.object({
    name: lineSchema,
    phone: phoneSchema,
    backupName: lineSchema,
    backupPhone: phoneSchema,
  })
}

export function toOwnerContactFormValues(
  contact: Partial<OwnerContact>,
  regionCode: string,
): OwnerContactFormValues {
  return {
    name: contact.name ?? '',
    phone: formatPhoneNumber(contact.phone ?? '', regionCode),
    backupName: contact.backupName ?? '',
    backupPhone: formatPhoneNumber(contact.backupPhone ?? '', regionCode),
  }
}

export function toOwnerContactDraft(
  values: OwnerContactFormValues,
  regionCode: string,
): Draft<OwnerContact> {
  return {
    id: OWNER_CONTACT_ID,
    type: 'ownerContact',
    name: toOptionalText(values.name),
    phone: normalizePhoneNumber(values.phone, regionCode) ?? undefined,
    backupName: toOptionalText(values.backupName),
    backupPhone: normalizePhoneNumber(values.backupPhone, regionCode) ?? undefined,
  }
}
