import type { CalendarDate } from '../../../calendar/calendar_date'
import { sortAscending } from '../../../common/collections'
import { flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { getSection } from '../layout/span'
import { compileTerms } from '../vocabulary/term_pattern'
import { classifyInterval } from './booster_interval'
import { hasAdministrationEvidence } from './implied_dates'
import type { VaccineEntry } from './vaccine_entries'

const DUE_STATUS = compileTerms('due, overdue, expired, lapsed, scheduled, reminder')

interface DoseDates {
  givenDates: LabelledDate[]
  dueDates: LabelledDate[]
}

/** Sorts the dates of `entry` into given and due. A role that no label states is flagged. */
export function resolveDoseDates(entry: VaccineEntry, today: CalendarDate): DoseDates {
  const labelled = {
    givenDates: filterByRole(entry.dates, 'given'),
    // Under a heading such as "Reminders", a past date can also be that of the last dose.
    dueDates: filterByRole(entry.dates, 'due', 'expiry').map((date) =>
      isLabelledByHeading(date) && !isFuture(date, today) ? markUncertain(date) : date,
    ),
  }
  const openDates = listOpenDates(entry)
  if (labelled.givenDates.length > 0) return inferDueDates(labelled, openDates, today)

  const hasOwnDueDate = filterByRole(entry.dates, 'due').some(
    ({ span, position }) => span.row === entry.span.row || position === 'column',
  )
  const isDateColumn = openDates.every(({ role }) => role === 'generic')
  if (openDates.length > 1 && !isDateColumn && !hasOwnDueDate) {
    const inferred = inferFromOrder(openDates.map(markUncertain), today)
    return { ...inferred, dueDates: [...labelled.dueDates, ...inferred.dueDates] }
  }

  const wasAdministered = hasAdministrationEvidence(entry)
  const hasDueStatus = labelled.dueDates.length === 0 && DUE_STATUS.test(entry.span.row.foldedText)
  if (hasDueStatus && !wasAdministered) {
    return { givenDates: [], dueDates: openDates.map(markUncertain) }
  }

  const isGiven = wasAdministered || (isDateColumn && getSection(entry.span) === 'history')
  const pastDates = openDates.filter((date) => !isFuture(date, today))
  const givenDates = isGiven ? pastDates : pastDates.map(markUncertain)
  return inferDueDates({ ...labelled, givenDates }, openDates, today)
}

/** Without a labelled due date, a future date or the anniversary of a dose stands in for one. */
function inferDueDates(
  { givenDates, dueDates }: DoseDates,
  openDates: readonly LabelledDate[],
  today: CalendarDate,
): DoseDates {
  if (dueDates.length > 0) return { givenDates, dueDates }

  const isAnniversary = ({ field }: LabelledDate): boolean =>
    filterByRole(givenDates, 'given').some(
      (given) => classifyInterval(given.field, field) === 'exact',
    )
  const laterDates = openDates.filter((date) => isFuture(date, today) || isAnniversary(date))
  // A schedule prints its planned doses like the given ones.
  const plannedDates = givenDates.filter((date) => isFuture(date, today) && !date.field.readings)
  return {
    givenDates: givenDates.filter((date) => !plannedDates.includes(date)),
    dueDates: [...plannedDates, ...laterDates].map(markUncertain),
  }
}

/** Returns the dates without a role. One in the entry's own row displaces stray ones nearby. */
function listOpenDates({ dates, span }: VaccineEntry): LabelledDate[] {
  const openDates = filterByRole(dates, 'generic', 'unlabelled', 'visit')
  const isInRow = (date: LabelledDate): boolean => date.span.row === span.row
  if (!dates.some(isInRow)) return openDates
  return openDates.filter((date) => isInRow(date) || date.position === 'column')
}

/** The last date is due if it is in the future or follows the first by a booster interval. */
function inferFromOrder(dates: readonly LabelledDate[], today: CalendarDate): DoseDates {
  const isReadable = dates.every(({ field }) => field.value)
  const sorted = isReadable ? sortAscending(dates, ({ field }) => field.value ?? '') : [...dates]
  const [first, second, third] = sorted.map(({ field }) => field)
  const hasSharedHeader = dates.every(({ position }) => position === 'column')
  const isExactPair = first && second && !third && classifyInterval(first, second) === 'exact'
  if (hasSharedHeader || isExactPair) {
    return { givenDates: sorted.slice(0, 1), dueDates: sorted.slice(-1) }
  }
  return {
    givenDates: sorted.filter((date) => !isFuture(date, today)),
    dueDates: sorted.filter((date) => isFuture(date, today)),
  }
}

function isLabelledByHeading({ span, position }: LabelledDate): boolean {
  return getSection(span) === 'due' && (position === 'section' || position === 'stacked')
}

function isFuture({ field }: LabelledDate, today: CalendarDate): boolean {
  return field.value !== null && field.value > today
}

function markUncertain(date: LabelledDate): LabelledDate {
  return { ...date, field: flagIf(true, date.field, 'uncertainLabel') }
}
