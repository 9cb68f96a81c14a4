import { parseCostCents } from '../../../visits/cost'
import type { ParsedField } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf } from '../fields'
import { findNeighbor } from '../labels/captions'
import { findSpans, getTextBefore, type Span } from '../layout/span'
import { findBest } from '../layout/statistics'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN, containsValue } from '../values/value_patterns'
import { AMOUNT_ROLE_RULES, type AmountRole } from '../vocabulary/amount_labels'
import { CLINICAL_SERVICE } from '../vocabulary/documents'
import { classifyText, unionPatterns } from '../vocabulary/term_pattern'

interface Amount {
  span: Span
  cents: number
  role: AmountRole | 'item'
}

/** A till's decimal point is faint, and OCR reads "78.99" as "78 99". */
const AMOUNT_WITHOUT_POINT = /(?<=^[$£€]?)\d{1,4} \d\d$/
const SPACE_GROUPED_AMOUNT = /(?<=^|[$£€:] ?)\d{1,2} \d{3},\d\d/
const NEGATIVE_SIGN = /[-(][$£€]?$/
const PRINTED_AMOUNT = unionPatterns(AMOUNT_WITHOUT_POINT, SPACE_GROUPED_AMOUNT, AMOUNT_PATTERN)

/** Returns the total including tax, flagged unless the other amounts agree with it. */
export function readTotalCost(pages: readonly ScanPage[], locale: string): ParsedField<number> {
  const amounts = pages.flatMap((page) => findAmounts(page, locale))
  const candidates = listTotalCandidates(amounts)
  const sums = filterSums(candidates, amounts)
  const total = findBest(sums.length > 0 ? sums : candidates, ({ cents }) => cents)
  if (!total) return ABSENT_FIELD

  const isSum = sums.length > 0
  const mayIncludeBalance = total.role !== 'grandTotal' && sumCents(amounts, 'previousBalance') > 0
  const hasRival =
    candidates.some(({ cents }) => cents !== total.cents) || (mayIncludeBalance && !isSum)
  const isSupported = (isSum || isConsistent(total, amounts)) && !mayBeNet(total, amounts)

  let field = createField(total.cents, total.span)
  field = flagIf(AMOUNT_WITHOUT_POINT.test(total.span.text), field, 'unclearText')
  field = flagIf(hasRival, field, 'conflictingValues')
  field = flagIf(NEGATIVE_SIGN.test(getTextBefore(total.span)), field, 'implausibleValue')
  return flagIf(!isSupported, field, 'uncertainLabel')
}

/** Returns the amounts of the most reliable kind that can stand for the total. */
function listTotalCandidates(amounts: readonly Amount[]): Amount[] {
  const settlements = [...filterAmounts(amounts, 'due'), ...filterAmounts(amounts, 'payment')]
  const kinds = [
    filterAmounts(amounts, 'grandTotal'),
    filterAmounts(amounts, 'total'),
    filterSums(settlements, amounts),
    filterAmounts(amounts, 'subtotal'),
    settlements,
    amounts.filter(
      ({ span }) => amounts.length === 1 && CLINICAL_SERVICE.test(span.row.foldedText),
    ),
  ]
  return kinds.find(({ length }) => length > 0) ?? []
}

/** Whether `total` is labelled as one, covers the items, and is paid or is the only amount. */
function isConsistent(total: Amount, amounts: readonly Amount[]): boolean {
  if (total.role !== 'grandTotal' && total.role !== 'total') return false
  const coversItems = sumCents(amounts, 'item') <= total.cents + sumCents(amounts, 'discount')
  const isRepeated = amounts.some((other) => other !== total && other.cents === total.cents)
  return coversItems && (isRepeated || amounts.length === 1)
}

/** Whether a tax or a discount may still apply to `total`. */
function mayBeNet({ role, cents }: Amount, amounts: readonly Amount[]): boolean {
  if (role === 'subtotal' || role === 'item') return true
  const grossCents = cents + sumCents(amounts, 'tax') - sumCents(amounts, 'discount')
  return grossCents !== cents && amounts.some((other) => other.cents === grossCents)
}

function findAmounts(page: ScanPage, locale: string): Amount[] {
  const spans = findSpans(page.rows, PRINTED_AMOUNT)
  return spans.flatMap((span, index): Amount[] => {
    const cents = parseCostCents(span.text.replace(/[.,]? (?=\d\d$)/, '.'), locale)
    const role = classifyText(getAmountLabel(span, page), AMOUNT_ROLE_RULES)
    // An item's quantity and unit price precede its line total.
    const isLastInRow = spans[index + 1]?.row !== span.row
    return cents !== null && (role || isLastInRow) ? [{ span, cents, role: role ?? 'item' }] : []
  })
}

/** Returns the nearest words to the left of `span`, or else the label stacked on it. */
function getAmountLabel(span: Span, page: ScanPage): string {
  const leftCells = span.row.cells.slice(0, span.row.cells.indexOf(span.cell))
  const label = [...leftCells.map((cell) => cell.foldedText), getTextBefore(span)]
    .flatMap((text) => text.split(AMOUNT_PATTERN))
    .filter((text) => /[a-z]{3}/.test(text.replace(/\b(?:eur|gbp|usd|cad|aud|nzd|chf)\b/, '')))
    .pop()
  if (label) return label
  const stackedLabel = findNeighbor(span, page, page.labelDirection)?.foldedText ?? ''
  return containsValue(stackedLabel) ? '' : stackedLabel
}

function filterAmounts(amounts: readonly Amount[], role: Amount['role']): Amount[] {
  return amounts.filter((amount) => amount.role === role && amount.cents > 0)
}

function sumCents(amounts: readonly Amount[], role: Amount['role']): number {
  return filterAmounts(amounts, role).reduce((sum, { cents }) => sum + cents, 0)
}

/** Returns the `candidates` that the items or subtotals add up to, with or without discounts. */
function filterSums(candidates: readonly Amount[], amounts: readonly Amount[]): Amount[] {
  const expectedTotals = [sumCents(amounts, 'item'), sumCents(amounts, 'subtotal')]
    .map((netCents) => netCents + sumCents(amounts, 'tax'))
    .flatMap((grossCents) => [grossCents, grossCents - sumCents(amounts, 'discount')])
  return candidates.filter(({ cents }) => expectedTotals.includes(cents))
}
