import type { ParsedField } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf } from '../fields'
import { BELOW, findNeighbor, getNextCell } from '../labels/captions'
import { createSpan, findSpans, isInHeader, listCellSpans, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN, DATE_PATTERN } from '../values/value_patterns'
import { AMOUNT_ROLE_RULES } from '../vocabulary/amount_labels'
import { CLINICAL_SERVICE, REASON_LABEL } from '../vocabulary/documents'
import { classifyText, concatPatterns } from '../vocabulary/term_pattern'

const LEADING_REASON_LABEL = concatPatterns(/^/, REASON_LABEL, /: ?|$|(?<=for) /)
const MAX_REASON_LENGTH = 120

/** Returns the printed reason, or else the charged service that best describes the visit. */
export function readVisitReason(pages: readonly ScanPage[]): ParsedField<string> {
  const [printedReason] = pages.flatMap((page) =>
    findSpans(page.rows, LEADING_REASON_LABEL).flatMap((label) => findValue(label, page) ?? []),
  )
  if (printedReason) return createReasonField(printedReason)

  const items = pages.flatMap(findChargedItems)
  const service = items.find(({ foldedText }) => CLINICAL_SERVICE.test(foldedText))
  const item = service ?? items[0]
  return item ? flagIf(!service, createReasonField(item), 'uncertainLabel') : ABSENT_FIELD
}

function findValue(label: Span, page: ScanPage): Span | undefined {
  const { row, cell, end } = label
  if (end < cell.text.length) return createSpan(row, cell, end)
  const nextCell = getNextCell(label)
  const isColumnHeader = isInHeader(label) && !label.text.endsWith(':')
  return nextCell && !isColumnHeader ? createSpan(row, nextCell) : findNeighbor(label, page, BELOW)
}

function findChargedItems({ rows }: ScanPage): Span[] {
  return listCellSpans(rows.filter(({ foldedText }) => AMOUNT_PATTERN.test(foldedText))).filter(
    ({ foldedText }) =>
      /[a-z]{4}/.test(foldedText) &&
      !DATE_PATTERN.test(foldedText) &&
      !classifyText(foldedText, AMOUNT_ROLE_RULES),
  )
}

function createReasonField(span: Span): ParsedField<string> {
  const [description = ''] = span.text.slice(0, MAX_REASON_LENGTH).split(AMOUNT_PATTERN)
  return createField(description.replace(/[ .$£€]{1,3}$/, '') || null, span)
}
