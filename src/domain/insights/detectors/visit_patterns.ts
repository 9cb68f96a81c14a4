import { addMonths, countDays, type CalendarDate } from '../../calendar/calendar_date'
import { groupBy } from '../../common/collections'
import type { Visit } from '../../visits/visit'
import type { FrequentVisits, Pattern, RepeatedReason } from './pattern'
import { findVisitTopic, getTopicLabel, isCommonComplaint } from './visit_topics'

const HISTORY_MONTHS = 48
/** Visits for one topic within this many days of the first are one episode. */
const EPISODE_DAYS = 14

export const RECURRENCE_MONTHS = 12
const MIN_RECURRENCE_COUNT = 3

const YEAR_DAYS = 365
const SEASON_RADIUS_DAYS = 45
const MIN_IN_SEASON_FRACTION = 0.75

export const RECENT_MONTHS = 6
export const COMPARISON_MONTHS = 12
const MIN_RECENT_COUNT = 3

/** `visits` must be oldest first. Planned care counts towards no pattern. */
export function detectVisitPatterns(visits: readonly Visit[], today: CalendarDate): Pattern[] {
  const complaints = selectRecentVisits(visits, today, HISTORY_MONTHS).filter(findVisitTopic)
  const reasons = [...groupBy(complaints, findVisitTopic)].flatMap(
    ([topic = '', topicVisits]) =>
      findRecurringReason(topic, topicVisits, today) ??
      findSeasonalReason(topic, topicVisits, today) ??
      [],
  )

  // Without an earlier visit, an increase is indistinguishable from the start of record keeping.
  const hasEarlierVisit = selectRecentVisits(visits, today, RECENT_MONTHS).length < visits.length
  const frequentVisits = hasEarlierVisit ? findFrequentVisits(complaints, today) : undefined
  const reportedVisits = new Set(reasons.flatMap(({ records }) => records))
  return frequentVisits?.records.some((visit) => !reportedVisits.has(visit))
    ? [...reasons, frequentVisits]
    : reasons
}

function findRecurringReason(
  topic: string,
  visits: readonly Visit[],
  today: CalendarDate,
): RepeatedReason | undefined {
  if (visits.length < MIN_RECURRENCE_COUNT) return undefined
  const records = selectRecentVisits(visits, today, RECURRENCE_MONTHS)
  const dates = getEpisodeDates(records)
  if (dates.length < MIN_RECURRENCE_COUNT) return undefined
  const label = getTopicLabel(topic, records)
  return { kind: 'recurringReason', subject: topic, label, dates, records }
}

function findSeasonalReason(
  topic: string,
  visits: readonly Visit[],
  today: CalendarDate,
): RepeatedReason | undefined {
  // An annual exam recurs in the same season too, and its wording can be in any language.
  if (!isCommonComplaint(topic) && visits.every(({ isExam }) => isExam)) return undefined
  const episodeDates = getEpisodeDates(visits)
  const latestDate = episodeDates[episodeDates.length - 1]
  if (!latestDate || countDays(latestDate, today) > YEAR_DAYS + SEASON_RADIUS_DAYS) return undefined

  const records = visits.filter(({ date }) => countSeasonYears(date, latestDate) !== undefined)
  const dates = getEpisodeDates(records)
  const isSeasonal =
    dates.some((date) => countSeasonYears(date, latestDate) === 1) &&
    dates.length >= episodeDates.length * MIN_IN_SEASON_FRACTION
  if (!isSeasonal) return undefined
  const label = getTopicLabel(topic, records)
  return { kind: 'seasonalReason', subject: topic, label, dates, records }
}

/** Returns the years between two dates at the same time of year; otherwise undefined. */
function countSeasonYears(from: CalendarDate, to: CalendarDate): number | undefined {
  const dayCount = countDays(from, to)
  const yearCount = Math.round(dayCount / YEAR_DAYS)
  return Math.abs(dayCount - yearCount * YEAR_DAYS) <= SEASON_RADIUS_DAYS ? yearCount : undefined
}

function findFrequentVisits(
  visits: readonly Visit[],
  today: CalendarDate,
): FrequentVisits | undefined {
  const records = selectRecentVisits(visits, today, RECENT_MONTHS)
  const comparedVisits = selectRecentVisits(visits, today, RECENT_MONTHS + COMPARISON_MONTHS)
  const recentCount = countVisitDays(records)
  const earlierCount = countVisitDays(comparedVisits) - recentCount
  if (recentCount < MIN_RECENT_COUNT || recentCount <= earlierCount) return undefined
  return { kind: 'frequentVisits', subject: 'all', recentCount, earlierCount, records }
}

function selectRecentVisits(
  visits: readonly Visit[],
  today: CalendarDate,
  monthCount: number,
): Visit[] {
  const startOn = addMonths(today, -monthCount)
  return visits.filter(({ date }) => date >= startOn)
}

function countVisitDays(visits: readonly Visit[]): number {
  return new Set(visits.map(({ date }) => date)).size
}

function getEpisodeDates(visits: readonly Visit[]): CalendarDate[] {
  const dates: CalendarDate[] = []
  for (const { date } of visits) {
    const episodeDate = dates[dates.length - 1]
    if (!episodeDate || countDays(episodeDate, date) > EPISODE_DAYS) dates.push(date)
  }
  return dates
}
