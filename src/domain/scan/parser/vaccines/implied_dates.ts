import type { CalendarDate } from '../../../calendar/calendar_date'
import type { ParsedField, ParsedVisit } from '../../parsed_scan'
import { ABSENT_FIELD, flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { areInSameSection } from '../layout/rows'
import { isSentence } from '../layout/sentences'
import { getClause, getSection, isInHeader, type Span } from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { DUE_WORD } from '../vocabulary/date_labels'
import { DOSE_WORDING, hasOnlyWording } from '../vocabulary/expected_wording'
import { PROPOSED } from '../vocabulary/services'
import { compileTerms, findMatches } from '../vocabulary/term_pattern'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { findVisitDate } from '../visit/visit_date'
import { classifyInterval } from './booster_interval'
import type { VaccineEntry } from './vaccine_entries'

const ADMINISTERED = compileTerms('given, gave, administered, received, vaccinated, today, sq, s c')
const EARLIER = compileTerms(
  'last, ago, previous*, prior, elsewhere, history, up to date, utd, current',
)

/** Whether the page shows that the dose was given: by a charge, a lot number or its wording. */
export function hasAdministrationEvidence({ span, lots }: VaccineEntry): boolean {
  const { foldedText } = span.row
  if (lots.length > 0) return true
  if (isPlanned(span) || EARLIER.test(foldedText)) return false
  return AMOUNT_PATTERN.test(foldedText) || ADMINISTERED.test(foldedText)
}

/** Returns the date given of an entry that prints none: that of its group, or of the visit. */
export function findImpliedGivenDate(
  entry: VaccineEntry,
  page: ScanPage,
  { today, visit }: RecordContext,
): ParsedField<CalendarDate> {
  if (page.isEstimate || isInHeader(entry.span)) return ABSENT_FIELD
  const groupDate = findGroupDate(entry.span, page, today)?.field
  const pageDate = findVisitDate(page.dates, today)
  const date = groupDate ?? (pageDate.source ? pageDate : (visit?.date ?? ABSENT_FIELD))
  if (hasAdministrationEvidence(entry)) {
    const isVisitDate = visit?.date.value === date.value && !visit.date.flagged
    return flagIf(!isVisitDate || !isGivenAtVisit(entry, visit), date, 'uncertainLabel')
  }
  if (getSection(entry.span) === 'given') return flagIf(true, date, 'uncertainLabel')
  const rowText = entry.span.row.foldedText
  if (isPlanned(entry.span) || EARLIER.test(rowText) || PROPOSED.test(rowText)) return ABSENT_FIELD

  const isListed = entry.kind === 'vaccine' && !isSentence(entry.span.cell)
  const isLikely =
    entry.dates.length > 0
      ? entry.dates.some(({ field }) => classifyInterval(date, field) === 'exact')
      : isListed && Boolean(groupDate ?? visit)
  return isLikely ? flagIf(true, date, 'uncertainLabel') : ABSENT_FIELD
}

/** Prices that do not add up to the total may be a preprinted price list. */
function isGivenAtVisit({ span: { row }, lots }: VaccineEntry, visit: ParsedVisit): boolean {
  const price = findMatches(row.foldedText, AMOUNT_PATTERN).pop()?.[0] ?? ''
  const isCharged = /[1-9]/.test(price) && (lots.length > 0 || !visit.costCents.flagged)
  const isStated = isCharged || row.foldedText.includes('today')
  return isStated && hasOnlyWording(row.foldedText, DOSE_WORDING)
}

function isPlanned(span: Span): boolean {
  const clause = getClause(span)
  return getSection(span) === 'due' || DUE_WORD.test(clause) || PROPOSED.test(clause)
}

/** Returns the nearest date above `name` that is printed once for several items. */
function findGroupDate(name: Span, page: ScanPage, today: CalendarDate): LabelledDate | undefined {
  return filterByRole(page.dates, 'given', 'visit', 'generic', 'unlabelled')
    .filter(({ span, field }) => span.row.index <= name.row.index && (field.value ?? '') <= today)
    .filter(({ span, role, position }) => {
      if (span.cell === name.cell) return role === 'given'
      if (span.foldedText === span.row.foldedText) return true
      const startsRow = span.start === 0 && span.cell === span.row.cells[0]
      const isInVaccineRow = VACCINE_TERM.test(span.row.foldedText)
      if (startsRow) {
        return areInSameSection(span.row, name.row) && (!isInVaccineRow || span.right < name.left)
      }
      const isFormField = position !== 'column' && !isInVaccineRow
      return isFormField && (role === 'given' || role === 'visit')
    })
    .pop()
}
