import type { Frequency } from '../../../medications/medication'
import type { ParsedField, ParsedMedication } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf } from '../fields'
import { createSpan, type Span } from '../layout/span'
import { ANY_FREQUENCY, DIRECTION_VERB, FREQUENCY_RULES } from '../vocabulary/directions'
import {
  classifyText,
  concatPatterns,
  findMatches,
  unionPatterns,
} from '../vocabulary/term_pattern'

type Dosage = Pick<ParsedMedication, 'dose' | 'frequency' | 'instructions'>

/** "75 mg" or "1.5 mg/ml" */
export const STRENGTH = /\b\d{1,4}(?:[.,]\d{1,3})? ?(?:mg|mcg|ug|iu)(?: ?\/ ?(?:m[li!]|g)|\b(?!\/))/

/** What is given each time: "1/2 tablet", "0.6 ml" or "1 mg/kg". */
const QUANTITY = concatPatterns(
  /(?<![\d.,/])(?:\d (?:and |to )?|\d-)?(?:\d\/\d|\d{0,3}[.,]?\d{1,3})|\b(?:one[ -]half|one|two|three|half(?: of)?(?: a)?)/,
  / ?(?:\(\d\) )?/,
  /(?:tablet|tab|capsule|cap|chewable|chew|m[l!]|cc|drop|unit|pump|pipette|tube|sachet|packet|scoop|mg\/kg)s?(?![a-z])/,
)
const DIRECTIONS_START = unionPatterns(DIRECTION_VERB, QUANTITY, ANY_FREQUENCY)

/** Reads the dosage from `cells`: the text from a drug's name up to the next drug. */
export function readDosage(cells: readonly Span[]): Dosage {
  const directionsCell =
    cells.find(({ foldedText }) => DIRECTION_VERB.test(foldedText) && QUANTITY.test(foldedText)) ??
    cells.find(({ foldedText }) => ANY_FREQUENCY.test(foldedText)) ??
    cells.find(({ foldedText }) => DIRECTION_VERB.test(foldedText))
  const directions = directionsCell && trimToDirections(directionsCell)
  const quantity = directions && findInSpan(directions, QUANTITY)
  const [strength] = cells.flatMap((cell) => findInSpan(cell, STRENGTH) ?? [])
  return {
    dose: createDoseField(quantity, strength),
    frequency: readFrequency(cells),
    instructions: directions ? createField(directions.text, directions) : ABSENT_FIELD,
  }
}

/** Drops the name and pack size in "Surolan 15 ml: 5 drops twice daily". */
function trimToDirections(span: Span): Span {
  const { row, cell, start, foldedText } = span
  const afterName = createSpan(row, cell, start + foldedText.search(/: | - /) + 1)
  const first =
    findInSpan(span, DIRECTION_VERB) ??
    findInSpan(afterName, DIRECTIONS_START) ??
    findInSpan(span, DIRECTIONS_START)
  const frequencyStart = findInSpan(span, ANY_FREQUENCY)?.start ?? Infinity
  return first && first.start <= frequencyStart ? createSpan(row, cell, first.start) : span
}

function findInSpan({ row, cell, start, foldedText }: Span, pattern: RegExp): Span | undefined {
  const match = pattern.exec(foldedText)
  if (!match) return undefined
  return createSpan(row, cell, start + match.index, start + match.index + match[0].length)
}

/** A strength alone is flagged, because the pet may take half a tablet or two. */
function createDoseField(quantity?: Span, strength?: Span): ParsedField<string> {
  if (!quantity) {
    return strength
      ? flagIf(true, createField(strength.text, strength), 'uncertainLabel')
      : ABSENT_FIELD
  }
  if (!strength) return createField(quantity.text, quantity)
  const field = createField(`${quantity.text} (${strength.text})`, quantity)
  return flagIf(!strength.isClear, field, 'unclearText')
}

/** Several schedules, as in a tapering course, are flagged. */
function readFrequency(cells: readonly Span[]): ParsedField<Frequency> {
  const schedules = cells.flatMap((cell) =>
    findMatches(cell.foldedText, ANY_FREQUENCY).map(([text]) => ({
      cell,
      frequency: classifyText(text, FREQUENCY_RULES),
    })),
  )
  const [first] = schedules
  if (!first?.frequency) return ABSENT_FIELD
  const field = createField(first.frequency === 'unsupported' ? null : first.frequency, first.cell)
  const hasRival = schedules.some(({ frequency }) => frequency !== first.frequency)
  return flagIf(hasRival, field, 'conflictingValues')
}
