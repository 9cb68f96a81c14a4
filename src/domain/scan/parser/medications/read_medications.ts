import { countDays, type CalendarDate } from '../../../calendar/calendar_date'
import { groupBy, sortDescending } from '../../../common/collections'
import type { ParsedField, ParsedMedication } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf, mergeFields } from '../fields'
import { filterByRole } from '../labels/labelled_dates'
import { isSentence } from '../layout/sentences'
import { getHeading, getTextBefore, type Span } from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { DRUG_NAME, LISTED_DRUG_NAME } from '../vocabulary/drugs'
import { hasOnlyWording, PRESCRIPTION_WORDING } from '../vocabulary/expected_wording'
import { readDosage } from './dosage'
import { findDrugEntries, getDrugKey, type DrugEntry } from './drug_entries'

const MAX_REFILL_INTERVAL_DAYS = 200

/** Returns the medications that are prescribed, current or sold to take home. */
export function readMedications(
  pages: readonly ScanPage[],
  context: RecordContext,
): ParsedMedication[] {
  const entries = pages.filter(({ isEstimate }) => !isEstimate).flatMap(findDrugEntries)
  const entriesByDrug = groupBy(entries, ({ span }) => getDrugKey(span))
  return [...entriesByDrug.values()].map((drugEntries) => toMedication(drugEntries, context))
}

/** `entries` are the printings of one drug, such as its prescription and its invoice line. */
function toMedication(entries: readonly DrugEntry[], context: RecordContext): ParsedMedication {
  const dosage = readDosage(entries.flatMap(({ cells }) => cells))
  const dates = entries.flatMap((entry) => entry.dates)
  const startOn = mergeFields(filterByRole(dates, 'start').map(({ field }) => field))
  const refillOn = readRefillDate(
    entries,
    startOn.value ?? context.visit?.date.value ?? context.today,
  )

  const isDoubtful =
    context.isPatientUncertain ||
    !dosage.frequency.source ||
    !entries.some((entry) => isTakenAtHome(entry, context))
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
  { span, isOnlyDrug, dates }: DrugEntry,
  { visit, today }: RecordContext,
): boolean {
  // A name after another drug's can be one of its ingredients.
  if (!LISTED_DRUG_NAME.test(span.foldedText) || DRUG_NAME.test(getTextBefore(span))) return false

  const formDates = filterByRole(dates, 'start', 'refill').filter(
    ({ position }) => position !== 'column',
  )
  const isDispensingLabel = isOnlyDrug && formDates.length > 0 && !isSentence(span.cell)
  if (isDispensingLabel) return true

  const hasNextRefill = filterByRole(dates, 'refill').some(
    ({ field }) => (field.value ?? '') >= today,
  )
  const isCurrent = hasNextRefill || (isInMedicationList(span) && visit?.date.flagged === false)
  return isCurrent && hasOnlyWording(span.row.foldedText, PRESCRIPTION_WORDING)
}

function isInMedicationList(name: Span): boolean {
  const heading = getHeading(name)
  return (
    heading?.section === 'medications' && hasOnlyWording(heading.foldedText, PRESCRIPTION_WORDING)
  )
}

/** A due date on the drug's own row may be its next dose, so it is a flagged fallback. */
function readRefillDate(
  entries: readonly DrugEntry[],
  startOn: CalendarDate,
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
  const dayCount = refillOn.value ? countDays(startOn, refillOn.value) : 1
  const isImplausible = dayCount <= 0 || dayCount > MAX_REFILL_INTERVAL_DAYS
  const field = flagIf(isImplausible, refillOn, 'implausibleValue')
  return flagIf(!entries.some(hasOwnRefillDate), field, 'uncertainLabel')
}

/** A refill date in another row can be another drug's. */
function hasOwnRefillDate({ span: { row }, dates, isOnlyDrug }: DrugEntry): boolean {
  return filterByRole(dates, 'refill').some(
    ({ span, position }) => span.row === row || (isOnlyDrug && position !== 'column'),
  )
}
