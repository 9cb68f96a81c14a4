import { foldText } from './text_folding'
import {
  findMatches,
  LETTER,
  removeSeparators,
  SEPARATOR,
  toSeparatedSource,
  type Matcher,
} from './text_patterns'

/** A sequence this long can be a phone number, so it is removed even when it is unknown. */
const MIN_UNKNOWN_DIGIT_COUNT = 7
/** People quote a known number by its last four digits. */
const MIN_KNOWN_DIGIT_COUNT = 4
const DIGIT_SEQUENCE_PATTERN = new RegExp(`[+(]*\\d(?:(?:${SEPARATOR}|x)*\\d)*`, 'g')

/** Returns a matcher for phone, microchip and policy numbers, whatever their separators. */
export function createNumberMatcher(numbers: readonly string[]): Matcher {
  const knownNumbers = numbers.map((number) => removeSeparators(foldText(number))).filter(Boolean)
  const patterns = knownNumbers.map(createNumberPattern)

  function isKnownPart(digits: string): boolean {
    return (
      digits.length >= MIN_KNOWN_DIGIT_COUNT &&
      knownNumbers.some((number) => number.includes(digits))
    )
  }

  function isIdentifying(sequence: string): boolean {
    const groups = sequence.split(/\D+/)
    const digits = groups.join('')
    return digits.length >= MIN_UNKNOWN_DIGIT_COUNT || [digits, ...groups].some(isKnownPart)
  }

  return (text) => [
    ...patterns.flatMap((pattern) => findMatches(text, pattern)),
    ...findMatches(text, DIGIT_SEQUENCE_PATTERN).filter((range) => isIdentifying(range.text)),
  ]
}

/** A short value, such as "n/a", matches only on its own. */
function createNumberPattern(number: string): RegExp {
  const source = toSeparatedSource(number)
  const isShort = number.length < MIN_UNKNOWN_DIGIT_COUNT
  return new RegExp(isShort ? `(?<!${LETTER}|\\d)${source}(?!${LETTER}|\\d)` : source, 'g')
}
