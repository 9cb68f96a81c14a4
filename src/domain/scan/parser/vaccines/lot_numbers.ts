import type { ParsedField } from '../../parsed_scan'
import { createField, flagIf } from '../fields'
import { ABOVE, BELOW, findNeighbor } from '../labels/captions'
import { findLabels } from '../labels/label_search'
import { isLabelCell } from '../layout/rows'
import { findSpans, getTextAfter, getTextBefore, spansIntersect, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { FIELD_LABEL, LOT_LABEL } from '../vocabulary/field_labels'
import { compileTerms, concatPatterns } from '../vocabulary/term_pattern'
import { VACCINE_PRODUCT, VACCINE_TERM } from '../vocabulary/vaccines'

export interface LotNumber {
  span: Span
  field: ParsedField<string>
}

/** Letters with at least two digits, as in "18577A", "24-0917" or "A712 C01". */
const CODE = concatPatterns(
  // OCR can drop the space after "Lot".
  /(?<=\blot)|(?<![a-z\d$£€]|\d[.,])(?!lot)/,
  /(?:[a-z]{1,4}-)?[a-z\d]{0,8}\d[a-z]{0,2}\d[a-z\d]{0,10}/,
  /(?:[/-][a-z\d]{1,8}){0,2}/,
  /(?: [a-z]?\d{2,4}[a-z]?$| [a-z]$)?/,
  /(?![a-z\d]|[.,]\d)/,
)
const ENDS_WITH_LOT_LABEL = concatPatterns(
  LOT_LABEL,
  /(?:\W{0,3}(?:number|nummer|num|no|nr|n|id|is|was)\b)?\W{0,4}$/,
)
const ENDS_WITH_VACCINE = concatPatterns(VACCINE_TERM, /\W{1,3}$/)
/** A column that a lot number shares with another number. */
const OTHER_NUMBER_LABEL = compileTerms('tag, licen*, certificate, microchip, chip')
const STICKER_LABEL = compileTerms('sticker, label, vignette, etiquette, etiqueta')
const MIN_LOT_LENGTH = 4

export function findLotNumbers(page: ScanPage): LotNumber[] {
  return findSpans(page.rows, CODE)
    .filter((span) => span.text.length >= MIN_LOT_LENGTH && !isQuantity(span))
    .filter(({ foldedText }) => VACCINE_TERM.exec(foldedText)?.[0] !== foldedText.split('/')[0])
    .filter((span) => !page.dates.some((date) => spansIntersect(date.span, span)))
    .flatMap((span) => {
      const label = findLotLabel(span, page)
      if (label) return [{ span, field: createLotField(span, label) }]
      const isLikely = followsProduct(span, page) || hasLotCaption(span, page)
      return isLikely ? [{ span, field: createLotField(span, '') }] : []
    })
}

function isQuantity({ foldedText }: Span): boolean {
  return /^\d{1,3}-?(?:ml|mg|mo|months?|wks?|weeks?|kg|lbs?)$/.test(foldedText)
}

function findLotLabel(span: Span, page: ScanPage): string | undefined {
  const before = getTextBefore(span)
  const inlineLabel = ENDS_WITH_LOT_LABEL.exec(before)?.[0]
  if (inlineLabel) return before.slice(-inlineLabel.length - 'certificate '.length)
  if (FIELD_LABEL.test(before) && !VACCINE_TERM.test(before)) return undefined
  if (OTHER_NUMBER_LABEL.test(before)) return undefined

  const label = findLabels(span, page).find(
    ({ text, position }) => position !== 'left' || LOT_LABEL.test(text) || /:$|tag/.test(text),
  )?.text
  return label && (LOT_LABEL.test(label) || STICKER_LABEL.test(label)) ? label : undefined
}

/** A sticker can print its lot after or below the product, without the word "Lot". */
function followsProduct(span: Span, page: ScanPage): boolean {
  if (span.text === span.cell.text) {
    return VACCINE_PRODUCT.test(findNeighbor(span, page, ABOVE)?.foldedText ?? '')
  }
  return ENDS_WITH_VACCINE.test(getTextBefore(span)) && /\d{3}.{2}|[a-z]\d{3}/.test(span.foldedText)
}

/** Finds a caption below `span` on a form that otherwise has its labels above. */
function hasLotCaption(span: Span, page: ScanPage): boolean {
  const caption = findNeighbor(span, page, BELOW)?.cell
  if (!caption || span.text !== span.cell.text) return false
  return isLabelCell(caption) && LOT_LABEL.test(caption.foldedText)
}

function createLotField(span: Span, label: string): ParsedField<string> {
  // Manufacturers avoid O and I, and print no lower case, so these are misread characters.
  const hasLookalike = /[OIa-z]/.test(span.text)
  const mayContinue = /^(?:[^ ,;.)]| [a-z]?\d{1,6}[a-z]?(?![a-z\d/-]))/.test(getTextAfter(span))
  const mayHavePrefix = /^[a-z\d]{1,2} $/.test(getTextBefore(span))
  const isUncertain = !LOT_LABEL.test(label) || OTHER_NUMBER_LABEL.test(label)
  const field = flagIf(
    hasLookalike || mayContinue || mayHavePrefix,
    createField(span.text, span),
    'unclearText',
  )
  return flagIf(isUncertain, field, 'uncertainLabel')
}
