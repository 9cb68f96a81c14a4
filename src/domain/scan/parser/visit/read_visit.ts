import type { ParsedVisit } from '../../parsed_scan'
import { flagIf } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import { findSpans } from '../layout/span'
import type { RecordContext } from '../record_context'
import { containsText, hasTitle, type ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { CURRENCY_RULES } from '../vocabulary/amount_labels'
import {
  CLINICAL_SERVICE,
  HISTORY_TITLE,
  NON_VISIT_DOCUMENT,
  PRACTICE_NAME,
  RECORD_TITLE,
  SUMMARY_TITLE,
  VISIT_DOCUMENT,
} from '../vocabulary/documents'
import { concatPatterns, unionPatterns } from '../vocabulary/term_pattern'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { readTotalCost } from './total_cost'
import { findVisitDate } from './visit_date'
import { readVisitReason } from './visit_reason'

const LETTERHEAD_ROW_COUNT = 4
const CLINICAL_CHARGE = concatPatterns(
  unionPatterns(CLINICAL_SERVICE, VACCINE_TERM),
  /.{0,80}?/,
  AMOUNT_PATTERN,
)

/** Returns the visit of an invoice, a receipt or a visit summary, and null for other documents. */
export function readVisit(
  allPages: readonly ScanPage[],
  { today, locale, isPatientUncertain }: Omit<RecordContext, 'species' | 'visit'>,
): ParsedVisit | null {
  const pages = allPages.filter(({ isEstimate }) => !isEstimate)
  const costCents = readTotalCost(pages, locale)
  const evidence = rateVisitEvidence(pages, costCents.value !== null)
  const date = findVisitDate(
    pages.flatMap((page) => page.dates),
    today,
  )
  if (evidence === 'none' || (!date.source && !costCents.source)) return null

  const isDoubtful = evidence === 'weak' || isPatientUncertain || !pages.some(hasPracticeLetterhead)
  return {
    date: flagIf(isDoubtful, date, 'uncertainLabel'),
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

  const chargesForCare = containsText(pages, CLINICAL_CHARGE)
  if (isOtherDocument) return hasVisitTitle || chargesForCare ? 'weak' : 'none'
  // A receipt for food or a refill may not record a visit.
  return hasVisitTitle && chargesForCare ? 'strong' : 'weak'
}

/** An insurer, a groomer and a shop also print a date, a total and the name of a pet. */
function hasPracticeLetterhead({ rows }: ScanPage): boolean {
  return findSpans(rows.slice(0, LETTERHEAD_ROW_COUNT), PRACTICE_NAME).length > 0
}

function findCurrency(pages: readonly ScanPage[]): string | null {
  const [rule, otherRule] = CURRENCY_RULES.filter(([, pattern]) => containsText(pages, pattern))
  return rule && !otherRule ? rule[0] : null
}
