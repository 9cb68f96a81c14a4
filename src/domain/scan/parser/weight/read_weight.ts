import type { CalendarDate } from '../../../calendar/calendar_date'
import { sortDescending } from '../../../common/collections'
import type { Species } from '../../../pets/pet'
import { parseWeightGrams } from '../../../weight/weight_input'
import type { ParsedField, ParsedWeight } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf } from '../fields'
import { ABOVE, findNeighbor, getNextCell } from '../labels/captions'
import { findLabels } from '../labels/label_search'
import { filterByRole } from '../labels/labelled_dates'
import { findSpans, getTextAfter, getTextBefore, type Span } from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { DRUG_NAME } from '../vocabulary/drugs'
import { hasOnlyWording, WEIGHT_WORDING } from '../vocabulary/expected_wording'
import { WEIGHT_LABEL } from '../vocabulary/field_labels'
import {
  compileTerms,
  concatPatterns,
  findMatches,
  unionPatterns,
} from '../vocabulary/term_pattern'

interface Weighing {
  span: Span
  grams: number
  isLabelled: boolean
  date: ParsedField<CalendarDate> | undefined
  /** The nearest date above, which ranks weights that have no `date` of their own. */
  precedingDate: CalendarDate
}

/** OCR reads the "l" of "lb" as "I", "1" or a bar. */
const POUND = /[il|1]bs?/
const UNIT = concatPatterns(
  unionPatterns(POUND, /kgs?|kilo[a-z]*|pounds?|grams?|g|oz|#/),
  /(?![a-z/])/,
)
const UNIT_IN_LABEL = concatPatterns(/(?<![a-z])/, UNIT)
const NUMBER = /(?<![a-z\d.,/-])\d{1,5}(?:[.,]\d{1,3})?/
const WEIGHT = unionPatterns(
  concatPatterns(NUMBER, / ?/, UNIT, /(?:\.?,? ?\d{1,2}(?:\.\d)? ?[o0]z)?/),
  concatPatterns(/(?<=^|[:)] |kg )/, NUMBER, /$/),
)

const NOT_CURRENT = compileTerms(`
  previous*, prev, prior, last visit, last year, was, from, target, ideal, goal, optimal,
  healthy, birth, adult, standard, expected, gain*, lost, loss, lose, change, up, down, over,
  under, to, max*, min, limit, net, total, crate, carrier, shipping, zielgewicht, idealgewicht`)
/** OCR loses a faint decimal point, and reads "2.9 lb" as "29 lb". */
const WHOLE_KG_OR_LB = /^\d+(?![\d.,]| ?g|.*z)/
const RANGE_BEFORE = /(?:\d ?-|[<>]) ?$/
const RANGE_OR_PACK_AFTER =
  /^ ?(?:- ?\d+(?:\.\d)? ?(?:kg|.b)|to \d|or |and (?:over|under|up)|dose|bag|sack|tub|tin|can\b)/

const PLAUSIBLE_GRAMS: Record<Species, readonly [number, number]> = {
  dog: [500, 90_000],
  cat: [200, 13_000],
  rabbit: [200, 10_000],
  bird: [10, 10_000],
  reptile: [10, 100_000],
  other: [10, 100_000],
}

/** One weight printed in both kg and lb differs by rounding. */
const ROUNDING_TOLERANCE_GRAMS = 10

/** Returns the current weight: the latest of a history, and never a target or a size range. */
export function readWeight(
  pages: readonly ScanPage[],
  { species, visit, locale, isPatientUncertain }: RecordContext,
): ParsedWeight | null {
  const weighings = pages.flatMap((page) =>
    findSpans(page.rows, WEIGHT).flatMap((span) => readWeighing(span, page, locale) ?? []),
  )
  const [minGrams, maxGrams] = PLAUSIBLE_GRAMS[species ?? 'other']
  const plausible = weighings.filter(({ grams }) => grams >= minGrams && grams <= maxGrams)
  const labelled = weighings.filter(({ isLabelled }) => isLabelled)
  const candidates = sortDescending(
    labelled.length > 0 ? labelled : plausible,
    (weighing) => getRecency(weighing) + weighing.precedingDate,
  )
  const [current] = candidates
  if (!current) return null

  const { grams, span, isLabelled, date } = current
  const hasRival = [...labelled, ...plausible].some(
    (other) => Math.abs(other.grams - grams) > ROUNDING_TOLERANCE_GRAMS,
  )

  let field = createField(grams, span)
  field = flagIf(!plausible.includes(current), field, 'implausibleValue')
  field = flagIf(hasRival, field, 'conflictingValues')
  field = flagIf(WHOLE_KG_OR_LB.test(span.foldedText), field, 'unclearText')
  field = flagIf(!isLabelled || isPatientUncertain, field, 'uncertainLabel')
  return { grams: field, date: date ?? visit?.date ?? ABSENT_FIELD }
}

/** An undated weight is the current one, so it sorts after every date. */
function getRecency({ date }: Weighing): string {
  return date?.value ?? 'current'
}

function readWeighing(span: Span, page: ScanPage, locale: string): Weighing | undefined {
  const before = getTextBefore(span)
  const inlineLabel = before.split(/[,;] /).pop()?.split(' ').slice(-6).join(' ') ?? ''
  const labels = /[a-z]{2}/.test(before) ? [inlineLabel] : listOuterLabels(span, page)
  const label = labels.join(' | ')
  const hasWeightLabel = WEIGHT_LABEL.test(labels[0] ?? '')
  const hasUnit = UNIT.test(span.foldedText)
  if (!hasWeightLabel && (!hasUnit || isProductRow(span))) return undefined
  if (NOT_CURRENT.test(label.replace(/weight (?:today )?was/, ''))) return undefined
  if (RANGE_BEFORE.test(before) || RANGE_OR_PACK_AFTER.test(getTextAfter(span))) return undefined

  const unitText = `${label} ${getNextCell(span)?.foldedText.slice(0, 6)}`
  const unit = hasUnit ? '' : UNIT_IN_LABEL.exec(unitText)?.[0]
  if (unit === undefined) return undefined
  const text = `${span.foldedText} ${unit}`.replace(POUND, 'lb').replace('0z', 'oz')
  const grams = parseWeightGrams(text, 'kg', locale)
  const hasOneUnit = hasUnit || findMatches(label, UNIT_IN_LABEL).length === 1
  const isLabelled = hasWeightLabel && hasOneUnit && hasOnlyWording(label, WEIGHT_WORDING)
  return grams ? { span, grams, isLabelled, ...findWeighingDates(span, page) } : undefined
}

/** Returns the nearest label, and the column's in a table that compares visits. */
function listOuterLabels(span: Span, page: ScanPage): string[] {
  return findLabels(span, page)
    .filter(
      ({ position }, index) => index === 0 || (position === 'column' && span.row.cells.length > 2),
    )
    .map(({ text }) => text)
}

function isProductRow({ row }: Span): boolean {
  return DRUG_NAME.test(row.foldedText) || AMOUNT_PATTERN.test(row.foldedText)
}

/** A weight's own date is in its row or, in a chart with a column for each visit, above it. */
function findWeighingDates(weight: Span, page: ScanPage): Pick<Weighing, 'date' | 'precedingDate'> {
  const dates = filterByRole(page.dates, 'generic', 'unlabelled', 'visit', 'given')
  const cellAbove = findNeighbor(weight, page, ABOVE)?.cell
  const isChart = dates.filter(({ span }) => span.row.index === weight.row.index - 1).length > 2
  const own = dates.find(({ span }) =>
    isChart ? span.cell === cellAbove : span.row === weight.row,
  )
  const preceding = dates.filter(({ span }) => span.row.index <= weight.row.index).pop()
  return { date: own?.field, precedingDate: preceding?.field.value ?? '' }
}
