import type { CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedVisit } from '../../parsed_scan'
import { flagIf } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import { containsText, hasTitle, type ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { CURRENCY_RULES } from '../vocabulary/amount_labels'
import {
  CLINICAL_SERVICE,
  HISTORY_TITLE,
  NON_VISIT_DOCUMENT,
  RECORD_TITLE,
  SUMMARY_TITLE,
  VETERINARY_PRACTICE,
  VISIT_DOCUMENT,
} from '../vocabulary/documents'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { readTotalCost } from './total_cost'
import { findVisitDate } from './visit_date'
import { readVisitReason } from './visit_reason'

/** Returns the visit of an invoice, a receipt or a visit summary, and null for other documents. */
export function readVisit(
  allPages: readonly ScanPage[],
  today: CalendarDate,
  locale: string,
): ParsedVisit | null {
  const pages = allPages.filter(({ isEstimate }) => !isEstimate)
  const costCents = readTotalCost(pages, locale)
  const evidence = rateVisitEvidence(pages, costCents.value !== null)
  if (evidence === 'none') return null

  const isDoubtful = evidence === 'weak'
  const dates = pages.flatMap((page) => page.dates)
  return {
    date: flagIf(isDoubtful, findVisitDate(dates, today), 'uncertainLabel'),
    reason: flagIf(isDoubtful, readVisitReason(pages), 'uncertainLabel'),
    costCents: flagIf(isDoubtful, costCents, 'uncertainLabel'),
    currency: findCurrency(pages),
  }
}

function rateVisitEvidence(
  pages: readonly ScanPage[],
  hasTotal: boolean,
): 'strong' | 'weak' | 'none' {
  const hasVisitTitle = hasTitle(pages, VISIT_DOCUMENT)
  const isOtherDocument = hasTitle(pages, NON_VISIT_DOCUMENT) || hasTitle(pages, HISTORY_TITLE)
  if (hasTitle(pages, SUMMARY_TITLE)) return isOtherDocument ? 'weak' : 'strong'
  if (!hasTotal) {
    const hasVisitDate = pages.some(({ dates }) => filterByRole(dates, 'visit').length > 0)
    const isRecord = isOtherDocument || hasTitle(pages, RECORD_TITLE)
    return hasVisitTitle || (hasVisitDate && !isRecord) ? 'weak' : 'none'
  }

  const chargesForCare = pages.some(hasClinicalCharge)
  if (isOtherDocument) return hasVisitTitle || chargesForCare ? 'weak' : 'none'
  return hasVisitTitle && (chargesForCare || hasTitle(pages, VETERINARY_PRACTICE))
    ? 'strong'
    : 'weak'
}

function hasClinicalCharge({ rows }: ScanPage): boolean {
  return rows.some(
    ({ foldedText }) =>
      AMOUNT_PATTERN.test(foldedText) &&
      (CLINICAL_SERVICE.test(foldedText) || VACCINE_TERM.test(foldedText)),
  )
}

function findCurrency(pages: readonly ScanPage[]): string | null {
  const [rule, otherRule] = CURRENCY_RULES.filter(([, pattern]) => containsText(pages, pattern))
  return rule && !otherRule ? rule[0] : null
}
