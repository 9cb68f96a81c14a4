import { memoizeByKey } from './memoize'

/** Groups of three digits, or the Indian "12,34,567". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])(\d{3}\2)*|[1-9]\d?,(\d{2},)+)\d{3}$/
/** Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits, each from 0 to 9. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙၀၁၂၃၄၅၆၇၈၉'
const NATIVE_DIGIT_PATTERN = new RegExp(`[${NATIVE_DIGITS}]`, 'g')
const INVISIBLE_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g
/** Normalization turns these into plain digits, which must not join the digits before them. */
const SMALL_NUMERAL_PATTERN = /[²³¹¼-¾\u2070-\u2089\u2150-\u215e]/g

const getDecimalSeparator = memoizeByKey((locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
)

/** Maps the digits, separators and spaces of other scripts to ASCII. */
export function normalizeNumerals(text: string): string {
  return text
    .replace(SMALL_NUMERAL_PATTERN, ' $&')
    .normalize('NFKC')
    .replace(NATIVE_DIGIT_PATTERN, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .replace(/[٫。·•]/g, '.')
    .replace(/،/g, ',')
    .replace(/[٬‘’]/g, "'")
    .replace(/⁄/g, '/')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** `locale` decides only the case that the text cannot: one separator followed by three digits. */
export function isGroupedInteger(text: string, locale: string): boolean {
  return GROUPED_PATTERN.test(text) && text.replace(/\d/g, '') !== getDecimalSeparator(locale)
}

/** Reads a non-negative number with optional grouping and either decimal separator. */
export function parseDecimal(
  text: string,
  locale: string,
  maxFractionDigits = Infinity,
): number | null {
  if (/^\d+$/.test(text) || isGroupedInteger(text, locale)) return Number(getDigits(text))

  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? []
  if (!separator || text === separator || fractionPart.length > maxFractionDigits) return null

  const isGrouped = GROUPED_PATTERN.test(integerPart) && !integerPart.includes(separator)
  if (!isGrouped && !/^\d*$/.test(integerPart)) return null
  return Number(`${getDigits(integerPart)}.${fractionPart}`)
}

export function getDigits(text: string): string {
  return text.replace(/\D/g, '')
}

const getDecimalFormat = memoizeByKey(
  (locale: string) => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
)

/** Formats `value` with at most two fraction digits. */
export function formatDecimal(value: number, locale: string): string {
  return getDecimalFormat(locale).format(value)
}

/** Gives ASCII digits the locale's decimal separator, for a text field that is parsed again. */
export function toEditableDecimal(digits: string, locale: string): string {
  return digits.replace('.', getDecimalSeparator(locale))
}
