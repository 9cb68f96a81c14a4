import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min'
import * as yup from 'yup'
import { getDigits, normalizeNumerals } from '../common/decimal'

/** "(24 hours)", "24/7" or "cell" */
const TRAILING_NOTE_PATTERN =
  /(\([^(a-z]*[a-z][^(]*\)| \(?24\/7\)?| (cell|mobile|home|work|office))$/i
/** Their numbers vary so much in length that a local number is also a valid national one. */
const OPEN_NUMBERING_REGIONS = ['AT', 'DE', 'FI', 'ID', 'SE']
const MAX_LOCAL_NUMBER_LENGTH = 8

/** Returns `text` as E.164, reading a national format in `regionCode`, or null when it is invalid. */
export function normalizePhoneNumber(text: string, regionCode: string): string | null {
  const numberText = normalizeNumerals(text).replace(TRAILING_NOTE_PATTERN, '')
  const phoneNumber = parsePhoneNumber(numberText, regionCode.toUpperCase())
  if (!phoneNumber?.isValid()) return null
  const isAmbiguous =
    hasDroppedLetters(numberText, phoneNumber) || hasAmbiguousAreaCode(numberText, phoneNumber)
  return isAmbiguous ? null : phoneNumber.number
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

/** The parser stops at a letter, so it reads "1300 12 PETS" as the valid number 130012. */
function hasDroppedLetters(text: string, { ext }: PhoneNumber): boolean {
  return !ext && /\d.*[a-z]/i.test(text)
}

/** Without a leading 0 or +, the first digits can also start a local number or a country code. */
function hasAmbiguousAreaCode(text: string, phoneNumber: PhoneNumber): boolean {
  const { country = '', countryCallingCode, nationalNumber } = phoneNumber
  if (!OPEN_NUMBERING_REGIONS.includes(country) || getDigits(text) !== nationalNumber) return false
  return (
    nationalNumber.length <= MAX_LOCAL_NUMBER_LENGTH ||
    nationalNumber.startsWith(countryCallingCode)
  )
}
