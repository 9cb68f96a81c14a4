import type { CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedVisit } from '../../parsed_scan'
import { flagIf } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import { containsText, hasTitle, type ScanPage } from '../scan_document'
import { CURRENCY_RULES } from '../vocabulary/amount_labels'
import {
  CLINICAL_SERVICE,
  NON_VISIT_DOCUMENT,
  SUMMARY_TITLE,
  VETERINARY_PRACTICE,
  VISIT_DOCUMENT,
} from '../vocabulary/documents'
import { compileTerms } from '../vocabulary/term_pattern'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { readTotalCost } from './total_cost'
import { findVisitDate } from './visit_date'
import { readVisitReason } from './visit_reason'

/** These print the date of an examination without being its summary. */
const RECORD_TITLE = compileTerms('certifica*, passport, history, vaccination record, reminder')

const HISTORY_TITLE = compileTerms('medical history, clinical history, patient history, chart')

/** Returns the visit of an invoice, a receipt or a visit summary, and null for other documents. */
export function readVisit(
  allPages: readonly ScanPage[],
  today: CalendarDate,
  locale: string,
): ParsedVisit | null {
  const pages = allPages.filter(({ isEstimate }) => !isEstimate)
  const dates = pages.flatMap((page) => page.dates)
  const costCents = readTotalCost(pages, locale)
  const hasVisitTitle = hasTitle(pages, VISIT_DOCUMENT)
  const hasRecordTitle = hasTitle(pages, RECORD_TITLE)
  const hasVisitDate = filterByRole(dates, 'visit').length > 0 && !hasRecordTitle
  const hasTotal = costCents.value !== null
  if (!hasVisitTitle && !hasTotal && !hasVisitDate) return null

  const isClinical = [VETERINARY_PRACTICE, CLINICAL_SERVICE, VACCINE_TERM].some((pattern) =>
    containsText(pages, pattern),
  )
  const isSummary = hasTitle(pages, SUMMARY_TITLE) && !hasTitle(pages, HISTORY_TITLE)
  const isVisitDocument = isSummary || (hasVisitTitle && hasTotal)
  const isDoubtful = !isVisitDocument || !isClinical || hasTitle(pages, NON_VISIT_DOCUMENT)
  return {
    date: flagIf(isDoubtful, findVisitDate(dates, today), 'uncertainLabel'),
    reason: flagIf(isDoubtful, readVisitReason(pages), 'uncertainLabel'),
    costCents: flagIf(isDoubtful, costCents, 'uncertainLabel'),
    currency: findCurrency(pages),
  }
}

function findCurrency(pages: readonly ScanPage[]): string | null {
  const [rule, otherRule] = CURRENCY_RULES.filter(([, pattern]) => containsText(pages, pattern))
  return rule && !otherRule ? rule[0] : null
}
