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
  const givenDates = filterByRole(entry.dates, 'given')
  const dueDates = filterByRole(entry.dates, 'due', 'expiry')
  const openDates = listOpenDates(entry)
  const isFuture = ({ field }: LabelledDate): boolean => (field.value ?? '') > today

  if (givenDates.length > 0) {
    const isAnniversary = ({ field }: LabelledDate): boolean =>
      givenDates.some((given) => classifyInterval(given.field.value, field.value) === 'exact')
    const laterDates =
      dueDates.length > 0 ? [] : openDates.filter((date) => isFuture(date) || isAnniversary(date))
    // A schedule prints its planned doses like the given ones.
    const plannedDates = givenDates.filter((date) => isFuture(date) && !date.field.readings)
    if (dueDates.length > 0 || plannedDates.length === 0) {
      return { givenDates, dueDates: [...dueDates, ...laterDates.map(markUncertain)] }
    }
    return {
      givenDates: givenDates.filter((date) => !plannedDates.includes(date)),
      dueDates: plannedDates.map(markUncertain),
    }
  }

  const [first, ...others] = openDates
  if (!first) return { givenDates, dueDates }
  const isDateColumn = openDates.every(({ role }) => role === 'generic')
  const hasDueDate = filterByRole(dueDates, 'due').some(
    ({ span, position }) => span.row === entry.span.row || position === 'column',
  )
  if (others.length > 0 && !isDateColumn && !hasDueDate) {
    const inferred = inferFromOrder(openDates.map(markUncertain), today)
    return { ...inferred, dueDates: [...dueDates, ...inferred.dueDates] }
  }

  const hasDueStatus = dueDates.length === 0 && DUE_STATUS.test(entry.span.row.foldedText)
  if (hasDueStatus && !hasAdministrationEvidence(entry)) {
    return { givenDates, dueDates: openDates.map(markUncertain) }
  }

  const isGiven =
    hasAdministrationEvidence(entry) || (isDateColumn && getSection(entry.span) === 'history')
  const pastDates = openDates.filter((date) => !isFuture(date))
  return {
    givenDates: isGiven ? pastDates : pastDates.map(markUncertain),
    dueDates: dueDates.length > 0 ? dueDates : openDates.filter(isFuture).map(markUncertain),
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
  const firstValue = sorted[0]?.field.value ?? null
  const lastValue = sorted[sorted.length - 1]?.field.value ?? null
  const hasSharedHeader = dates.every(({ position }) => position === 'column')

  if (
    hasSharedHeader ||
    (dates.length === 2 && classifyInterval(firstValue, lastValue) === 'exact')
  ) {
    return { givenDates: sorted.slice(0, 1), dueDates: sorted.slice(-1) }
  }
  const givenDates = sorted.filter(({ field }) => (field.value ?? '') <= today)
  return { givenDates, dueDates: sorted.filter((date) => !givenDates.includes(date)) }
}

function markUncertain(date: LabelledDate): LabelledDate {
  return { ...date, field: flagIf(true, date.field, 'uncertainLabel') }
}
