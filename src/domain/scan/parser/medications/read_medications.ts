import { countDays, type CalendarDate } from '../../../calendar/calendar_date'
import { groupBy, sortDescending } from '../../../common/collections'
import type { ParsedField, ParsedMedication } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf, mergeFields } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import { getClause, getSection } from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { END_LABEL, NON_PRESCRIPTION_ITEM, PRESCRIBED, TAKE_HOME } from '../vocabulary/directions'
import { PROPOSED } from '../vocabulary/services'
import { readDosage } from './dosage'
import { findDrugEntries, getDrugKey, type DrugEntry } from './drug_entries'

const MAX_REFILL_INTERVAL_DAYS = 200

/** Returns the medications that are prescribed, current or sold to take home. */
export function readMedications(
  pages: readonly ScanPage[],
  context: RecordContext,
): ParsedMedication[] {
  const entries = pages.filter(({ isEstimate }) => !isEstimate).flatMap(findDrugEntries)
  const entriesByDrug = groupBy(entries, getDrugKey)
  return [...entriesByDrug.values()].map((drugEntries) => toMedication(drugEntries, context))
}

/** `entries` are the printings of one drug, such as its prescription and its invoice line. */
function toMedication(entries: readonly DrugEntry[], context: RecordContext): ParsedMedication {
  const dosage = readDosage(entries.flatMap(({ cells }) => cells))
  const dates = entries.flatMap((entry) => entry.dates)
  const startOn = mergeFields(filterByRole(dates, 'start').map(({ field }) => field))
  const refillOn = readRefillDate(entries, startOn.value ?? context.visit?.date.value ?? null)

  const hasFrequency = dosage.frequency.source !== null
  const isDoubtful =
    context.isPatientUncertain ||
    !entries.some((entry) => isTakenAtHome(entry, hasFrequency, context))
  const names = entries.map(({ span }) => createField(span.text, span))
  const name = names.find(({ flagged }) => !flagged) ?? names[0] ?? ABSENT_FIELD
  const visitDate = flagIf(true, context.visit?.date ?? ABSENT_FIELD, 'uncertainLabel')
  return {
    ...dosage,
    name: flagIf(isDoubtful, name, 'uncertainLabel'),
    startOn: startOn.source ? startOn : visitDate,
    refillOn: flagIf(isDoubtful, refillOn, 'uncertainLabel'),
  }
}

/** Directions alone are not enough, because general advice has them too. */
function isTakenAtHome(
  { span, isKnown, dates }: DrugEntry,
  hasFrequency: boolean,
  { visit }: RecordContext,
): boolean {
  const section = getSection(span)
  if (!isKnown || section === 'due' || PROPOSED.test(getClause(span))) return false

  const rowText = span.row.foldedText
  const isInvoiced = visit?.date.flagged === false && AMOUNT_PATTERN.test(rowText)
  if (!hasFrequency)
    return isInvoiced && TAKE_HOME.test(rowText) && !NON_PRESCRIPTION_ITEM.test(rowText)
  const isDispensed = filterByRole(dates, 'start', 'refill').length > 0
  const hasEnded = dates.some(({ labelText }) => END_LABEL.test(labelText))
  return (
    !hasEnded &&
    (isInvoiced || isDispensed || section === 'medications' || PRESCRIBED.test(rowText))
  )
}

/** A due date on the drug's own row may be its next dose, so it is a flagged fallback. */
function readRefillDate(
  entries: readonly DrugEntry[],
  startOn: CalendarDate | null,
): ParsedField<CalendarDate> {
  const refillDates = entries.flatMap(({ dates }) => filterByRole(dates, 'refill'))
  const dueDates = entries.flatMap(({ dates, span }) =>
    filterByRole(dates, 'due').filter(
      (date) => date.span.row === span.row || /repeat/.test(date.labelText),
    ),
  )
  const dates = refillDates.length > 0 ? refillDates : dueDates
  const latestFirst = sortDescending(dates, ({ field }) => field.value ?? '')
  const refillOn = mergeFields(latestFirst.map(({ field }) => field))
  const dayCount = startOn && refillOn.value ? countDays(startOn, refillOn.value) : 1
  const isImplausible = dayCount <= 0 || dayCount > MAX_REFILL_INTERVAL_DAYS
  const field = flagIf(isImplausible, refillOn, 'implausibleValue')
  return flagIf(refillDates.length === 0, field, 'uncertainLabel')
}
