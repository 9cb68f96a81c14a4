import { memoizeByKey } from './memoize'

const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '])(\d{2,3}\2)*\d{3})$/
const GROUP_LENGTH = 3

const getDecimalSeparator = memoizeByKey((locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
)

/** Maps full-width and Arabic digits, separators and spaces to ASCII. */
export function normalizeNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/**
 * Reads a non-negative number with optional grouping and either decimal separator. `locale`
 * decides only the case that the text cannot: one separator followed by three digits.
 */
export function parseDecimal(
  text: string,
  locale: string,
  maxFractionDigits = Infinity,
): number | null {
  const separatorIndex = findDecimalSeparatorIndex(text, locale)
  const integerPart = text.slice(0, separatorIndex)
  const fractionPart = text.slice(separatorIndex + 1)
  if (fractionPart.length > maxFractionDigits) return null

  const isNumber =
    /\d/.test(text) && INTEGER_PATTERN.test(integerPart) && /^\d*$/.test(fractionPart)
  return isNumber ? Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`) : null
}

/** Returns `text.length` when `text` has no fraction. */
function findDecimalSeparatorIndex(text: string, locale: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','))
  const separator = text[index]
  if (separator === undefined || text.indexOf(separator) < index) return text.length

  const canBeGrouping = text.length - index - 1 === GROUP_LENGTH && INTEGER_PATTERN.test(text)
  return canBeGrouping && separator !== getDecimalSeparator(locale) ? text.length : index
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
