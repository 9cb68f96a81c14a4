import { MONTH_NAME } from '../vocabulary/months'
import { concatPatterns, unionPatterns } from '../vocabulary/term_pattern'

// OCR confuses 0 with "o", and 1 with "l" and "i".
const NUMERIC_DATE = unionPatterns(
  /(?:19|20)\d\d ?[/.-] ?[\doli]{1,2} ?[/.-] ?[\doli]{1,2}/,
  /(?:\d|\b[oli])[\doli]? ?[/-] ?[\doli]{1,2} ?[/-] ?(?:[\doli]{4}|'?[\doli]{2})/,
  /\d\d?[.,/ -] ?\d\d?[.,/ -] ?(?:19|20)\d\d/,
  /\d\d?\.\d\d?\.\d\d/,
)

const DAY = /(?:\d\d?|\b[oli]\d)(?: ?(?:st|nd|rd|th|er)|["'*°])?/
const YEAR = /[ ,./-]{0,3}(?:del? )?(?:19|20)\d\d|(?:[./-] ?| |,? ')?\d\d(?![:,.]?\d)/
const NAMED_MONTH_DATE = unionPatterns(
  concatPatterns(DAY, /[ ./-]{0,2}(?:day of |of |de )?/, MONTH_NAME, YEAR),
  concatPatterns(/\b/, MONTH_NAME, /[ ./-]{0,2}/, DAY, /(?!\d),?/, YEAR),
)

/** A month without a day, or a date that OCR has damaged. */
const INCOMPLETE_DATE = unionPatterns(
  /\b[\da-z]{1,3}\/\d[\da-z]{0,2}\/[\da-z]{1,5}/,
  /\d{1,5}\/20\d\d|\d\d?\/\d{2,3}20\d\d|\d\d[.-]20\d\d/,
  concatPatterns(/\b/, MONTH_NAME, /[ ,./-]{0,2}20\d\d/),
)

/** A passport numbers its dates, and OCR can drop the space in "1 14.05.2026". */
const AFTER_ITEM_NUMBER = /(?<=^[123])(?=\d\d[./-]\d\d[./-]20\d\d)/

export const DATE_PATTERN = concatPatterns(
  unionPatterns(/(?<!\d|\d[/.])/, AFTER_ITEM_NUMBER),
  unionPatterns(NUMERIC_DATE, NAMED_MONTH_DATE, INCOMPLETE_DATE),
  /(?![\da-z]|[./]\d)/,
)

/** An amount of money with cents, or a whole amount after a currency sign. */
export const AMOUNT_PATTERN = unionPatterns(
  concatPatterns(
    /(?<![\d.,/])(?:\d{1,3}(?:[,.']\d{3}){1,2}|\d{1,6})(?:\. ?|,)\d\d/,
    /(?![.,/:]?\d| ?(?:%|k?gs?\b|m[gl]|[il|1]bs?\b|pound|kilo))/,
  ),
  /(?<=[$£€] ?)\d{1,3}(?:,?\d{3})?(?![.,]?\d)/,
)

const VALUE_PATTERN = unionPatterns(/\d{4}/, DATE_PATTERN, AMOUNT_PATTERN)

/** Whether `foldedText` holds a date, an amount or a long number, as no label or heading does. */
export function containsValue(foldedText: string): boolean {
  return /\d/.test(foldedText) && VALUE_PATTERN.test(foldedText)
}
