import { countDays, countMonths, type CalendarDate } from '../../calendar/calendar_date'
import {
  formatDate,
  formatMonth,
  formatMonthDay,
  formatMonthYear,
} from '../../calendar/date_format'
import type { DisplayContext } from '../../common/display_context'
import { formatCount } from '../../common/text'
import type { Pet } from '../../pets/pet'
import { formatWeight } from '../../weight/weight_units'
import type { Insight } from '../insight'
import type { FrequentVisits, Pattern, RepeatedReason, VaccineGap, WeightTrend } from './pattern'
import { COMPARISON_MONTHS, RECENT_MONTHS, RECURRENCE_MONTHS } from './visit_patterns'

type Description = Required<Pick<Insight, 'text' | 'emphasis'>>

const POSSESSIVE_PRONOUNS = { female: 'her', male: 'his', unknown: 'their' }

/** States what the records show. It names no cause and gives no advice. */
export function describePattern(pattern: Pattern, pet: Pet, context: DisplayContext): Description {
  switch (pattern.kind) {
    case 'weightTrend':
      return describeWeightTrend(pattern, pet, context)
    case 'recurringReason':
      return describeRecurringReason(pattern, pet)
    case 'seasonalReason':
      return describeSeasonalReason(pattern, pet, context)
    case 'frequentVisits':
      return describeFrequentVisits(pattern, pet)
    case 'vaccineGap':
      return describeVaccineGap(pattern, context)
  }
}

function describeWeightTrend(
  { subject, from, to, percent }: WeightTrend,
  { name, sex }: Pet,
  context: DisplayContext,
): Description {
  const emphasis = `${Math.round(percent)}% of ${POSSESSIVE_PRONOUNS[sex ?? 'unknown']} weight`
  const verb = subject === 'loss' ? 'lost' : 'gained'
  const [fromText, toText] = [from, to].map(({ grams }) =>
    formatWeight(grams, context.weightUnit, context.locale).replace(' ', '\u00a0'),
  )
  const startText = formatStartDate(from.date, context)
  return {
    emphasis,
    text: `${name} has ${verb} ${emphasis} since ${startText}, from ${fromText} to ${toText}.`,
  }
}

/** "Dec 14", "June" or "January 2026", whichever is unambiguous. */
function formatStartDate(date: CalendarDate, { today, locale }: DisplayContext): string {
  const monthCount = countMonths(date, today)
  if (monthCount < 2) return formatMonthDay(date, locale)
  return monthCount < 11 ? formatMonth(date, locale) : formatMonthYear(date, locale)
}

function describeRecurringReason({ label, records }: RepeatedReason, { name }: Pet): Description {
  const emphasis = `${records.length} times in the last ${RECURRENCE_MONTHS} months`
  return { emphasis, text: `${name} was seen for ${label} ${emphasis}.` }
}

function describeSeasonalReason(
  { label, dates }: RepeatedReason,
  { name }: Pet,
  { locale }: DisplayContext,
): Description {
  const emphasis = 'at the same time of year'
  const months = [...new Set(dates.map((date) => formatMonthYear(date, locale)))]
  const monthList = `${months.slice(0, -1).join(', ')} and ${months[months.length - 1]}`
  return { emphasis, text: `${name} was seen for ${label} ${emphasis}, in ${monthList}.` }
}

function describeFrequentVisits(
  { recentCount, earlierCount }: FrequentVisits,
  { name }: Pet,
): Description {
  const emphasis = `${recentCount} visits in the last ${RECENT_MONTHS} months`
  const comparison = `${earlierCount || 'none'} in the ${COMPARISON_MONTHS} months before`
  return { emphasis, text: `Apart from routine care, ${name} had ${emphasis}, and ${comparison}.` }
}

function describeVaccineGap(
  { name, expiredOn, renewedOn }: VaccineGap,
  { today, locale }: DisplayContext,
): Description {
  const emphasis = `gap of ${formatDuration(expiredOn, renewedOn ?? today)}`
  const expiryText = formatDate(expiredOn, locale)
  const period = renewedOn
    ? `from ${expiryText} to ${formatDate(renewedOn, locale)}`
    : `with no dose since it ran out on ${expiryText}`
  return { emphasis, text: `The records show a ${emphasis} in ${name} cover, ${period}.` }
}

function formatDuration(from: CalendarDate, to: CalendarDate): string {
  const monthCount = countMonths(from, to)
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), 'year')
  if (monthCount >= 3) return formatCount(monthCount, 'month')
  return formatCount(Math.floor(countDays(from, to) / 7), 'week')
}
