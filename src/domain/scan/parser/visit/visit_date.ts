import type { CalendarDate } from '../../../calendar/calendar_date'
import { sortDescending } from '../../../common/collections'
import type { ParsedField } from '../../parsed_scan'
import { flagIf, mergeFields } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { isSentence } from '../layout/sentences'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { hasOnlyWording, VISIT_DATE_WORDING } from '../vocabulary/expected_wording'
import { VACCINE_TERM } from '../vocabulary/vaccines'

/** Returns the date of the visit among `dates`, flagged when several could be it. */
export function findVisitDate(
  dates: readonly LabelledDate[],
  today: CalendarDate,
): ParsedField<CalendarDate> {
  const pastDates = dates.filter(({ field }) =>
    (field.readings ?? [field.value]).some((value) => value === null || value <= today),
  )
  const formDates = pastDates.filter(({ span }) => !VACCINE_TERM.test(span.row.foldedText))
  const openDates = filterByRole(pastDates, 'generic', 'unlabelled', 'visit')
  const chargeDates = openDates.filter(({ span }) => AMOUNT_PATTERN.test(span.row.foldedText))
  const labelledDates = [
    ...filterByRole(formDates, 'visit'),
    ...filterByRole(formDates, 'invoice'),
    ...filterByRole(formDates, 'generic').filter(({ position }) => position !== 'column'),
    ...chargeDates,
  ]
  if (labelledDates.length > 0) return mergeDates(labelledDates)

  // A till receipt or a letterhead prints its date without a label, or under a column header.
  const bareDates = filterByRole(formDates, 'generic', 'unlabelled').filter(
    ({ span }) => !isSentence(span.cell),
  )
  if (bareDates.length > 0) return mergeDates([...bareDates, ...filterByRole(formDates, 'issue')])

  const weakDates = filterByRole(pastDates, 'issue', 'given', 'start', 'generic', 'unlabelled')
  const latestFirst = sortDescending(weakDates, ({ field }) => field.value ?? '')
  return flagIf(true, mergeDates(latestFirst), 'uncertainLabel')
}

function mergeDates(dates: readonly LabelledDate[]): ParsedField<CalendarDate> {
  const merged = mergeFields(dates.map(({ field }) => field))
  return flagIf(!dates.some(hasExpectedLabel), merged, 'uncertainLabel')
}

/** The words before a date without a role are a label that the vocabulary does not have. */
function hasExpectedLabel({ labelText, span }: LabelledDate): boolean {
  if (labelText) return hasOnlyWording(labelText, VISIT_DATE_WORDING)
  const [textBefore = ''] = span.row.foldedText.split(span.foldedText)
  return span.start === 0 && hasOnlyWording(textBefore, VISIT_DATE_WORDING)
}
