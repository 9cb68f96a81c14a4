import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min'
import * as yup from 'yup'
import { normalizeNumerals } from '../common/decimal'

/** Returns `text` as E.164, reading a national format in `regionCode`, or null when it is invalid. */
export function normalizePhoneNumber(text: string, regionCode: string): string | null {
  const phoneNumber = parsePhoneNumber(normalizeNumerals(text), regionCode.toUpperCase())
  return phoneNumber?.isValid() ? phoneNumber.number : null
}

/** Formats an E.164 number: nationally inside `regionCode`, otherwise with its country code. */
export function formatPhoneNumber(phone: string, regionCode: string): string {
  const phoneNumber = parsePhoneNumber(phone, regionCode)
  if (!phoneNumber) return phone
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational()
}

export function createPhoneSchema(regionCode: string): yup.StringSchema {
  return yup
    .string()
    .trim()
    .test(
      'phoneNumber',
      'Enter the full number with its area code. For another country, start with + and its code.',
      (text) => !text || normalizePhoneNumber(text, regionCode) !== null,
    )
}

function parsePhoneNumber(text: string, regionCode: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(text, isSupportedCountry(regionCode) ? regionCode : undefined)
}
