import type { CalendarDate } from '../../../calendar/calendar_date'
import { sortAscending } from '../../../common/collections'
import type { ParsedField, ParsedVaccine } from '../../parsed_scan'
import { mergeFields } from '../fields'
import type { LabelledDate } from '../labels/labelled_dates'
import { getOverlap } from '../layout/cell'
import type { Span } from '../layout/span'
import { findBest } from '../layout/statistics'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { DOSE_WORDING, hasOnlyWording } from '../vocabulary/expected_wording'
import { classifyInterval } from './booster_interval'
import { resolveDoseDates } from './dose_dates'
import { findImpliedGivenDate, hasAdministrationEvidence } from './implied_dates'
import type { LotNumber } from './lot_numbers'
import type { VaccineEntry } from './vaccine_entries'

/** What one part of the document says about a dose. */
export interface Dose extends Omit<ParsedVaccine, 'name'> {
  names: readonly Span[]
  families: readonly string[]
  isDoubtful: boolean
  /** Whether `expiresOn` may describe something else, even at an exact booster interval. */
  isExpiryDoubtful: boolean
}

/** Returns a dose for each date on which `entry` was given, or one dose if it prints none. */
export function createDoses(entry: VaccineEntry, page: ScanPage, context: RecordContext): Dose[] {
  const { givenDates, dueDates } = resolveDoseDates(entry, context.today)
  if (givenDates.length === 0) {
    const givenOn = findImpliedGivenDate(entry, page, context)
    const isDoubtful =
      entry.isDoubtful || (givenOn.source !== null && !hasAdministrationEvidence(entry))
    return [createDose({ ...entry, isDoubtful }, givenOn, dueDates, entry.lots)]
  }
  return givenDates.map((given) => {
    // A further date can belong to a neighbor whose name is unknown or was lost by OCR.
    const isDoubtful =
      entry.isDoubtful || (givenDates.length > 1 && given.span.row !== entry.span.row)
    return createDose(
      { ...entry, isDoubtful },
      given.field,
      dueDates.filter(({ span }) => findLatest(listNearestDates(span, givenDates)) === given),
      entry.lots.filter(
        ({ span }) => findAligned(span, listNearestDates(span, givenDates)) === given,
      ),
    )
  })
}

function createDose(
  { names, families, isDoubtful }: VaccineEntry,
  givenOn: ParsedField<CalendarDate>,
  dueDates: readonly LabelledDate[],
  lots: readonly LotNumber[],
): Dose {
  const expiresOn = selectDueDate(givenOn, dueDates, lots)
  const lotNo = mergeFields(lots.map(({ field }) => field))
  const isExpiryDoubtful = dueDates.every(
    ({ role, span, labelText }) =>
      (role === 'expiry' && followsLot(span, lots)) || !hasOnlyWording(labelText, DOSE_WORDING),
  )
  return { names, families, isDoubtful, isExpiryDoubtful, givenOn, expiresOn, lotNo }
}

/** Returns the `dates` in the row of `value`, or else in the nearest row above it. */
function listNearestDates(value: Span, dates: readonly LabelledDate[]): LabelledDate[] {
  const nearest = dates.filter(({ span }) => span.top < value.bottom).pop() ?? dates[0]
  return dates.filter(({ span }) => span.row === nearest?.span.row)
}

function findLatest(dates: readonly LabelledDate[]): LabelledDate | undefined {
  return sortAscending(dates, ({ field }) => field.value ?? '').pop()
}

function findAligned(value: Span, dates: readonly LabelledDate[]): LabelledDate | undefined {
  return findBest(dates, ({ span }) => getOverlap(span, value))
}

/** After a lot number, a bare "Expires" is the vial's unless it is a booster interval away. */
function selectDueDate(
  givenOn: ParsedField<CalendarDate>,
  dates: readonly LabelledDate[],
  lots: readonly LotNumber[],
): ParsedField<CalendarDate> {
  const isExact = ({ field }: LabelledDate): boolean => classifyInterval(givenOn, field) === 'exact'
  const dueDates = dates.filter(({ role }) => role !== 'expiry')
  const expiryDates = dates.filter((date) => isExact(date) || !followsLot(date.span, lots))
  const candidates = dueDates.length > 0 ? dueDates : expiryDates

  const certainDates = candidates.filter(({ field }) => field.flagReason !== 'uncertainLabel')
  const rivals = certainDates.some(isExact) ? certainDates : candidates
  return mergeFields([...rivals.filter(isExact), ...rivals].map(({ field }) => field))
}

/** Whether `date` is on a sticker with a lot number, or in the next column. */
function followsLot({ row, cell }: Span, lots: readonly LotNumber[]): boolean {
  return lots.some(({ span }) => {
    const columnDistance = row.cells.indexOf(cell) - row.cells.indexOf(span.cell)
    return span.row !== row || columnDistance === 0 || columnDistance === 1
  })
}
