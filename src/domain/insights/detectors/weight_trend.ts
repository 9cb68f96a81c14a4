import { addDays, addMonths, countDays, type CalendarDate } from '../../calendar/calendar_date'
import { findMaximum } from '../../common/collections'
import type { Pet, Species } from '../../pets/pet'
import type { WeightEntry } from '../../weight/weight_entry'
import type { WeightTrend } from './pattern'

interface Threshold {
  minPercent: number
  windowDays: number
  minGrams?: number
}

/** No veterinarian has reviewed these values. */
const THRESHOLDS: Record<Species, readonly Threshold[]> = {
  dog: [{ minPercent: 10, windowDays: 366 }],
  cat: [{ minPercent: 5, windowDays: 366 }],
  rabbit: [
    { minPercent: 10, windowDays: 366 },
    { minPercent: 5, windowDays: 30 },
  ],
  bird: [{ minPercent: 5, windowDays: 30, minGrams: 2 }],
  reptile: [{ minPercent: 10, windowDays: 90 }],
  other: [{ minPercent: 10, windowDays: 90 }],
}

const ADULT_AGE_MONTHS: Record<Species, number> = {
  dog: 24,
  cat: 18,
  rabbit: 12,
  bird: 12,
  reptile: 48,
  other: 12,
}

/** Without a birth date, a gain larger or faster than this is taken for growth. */
const MAX_ADULT_GAIN = { percent: 30, percentPerDay: 1 / 3 }
/** A trend is reported for its window or this long after the last entry, whichever is longer. */
const MIN_REPORTING_DAYS = 90
const ENTRIES_PER_SMOOTHING_STEP = 15
const MAX_SMOOTHING_RADIUS = 3

/** `entries` must be oldest first. A loss takes precedence over a gain. */
export function detectWeightTrend(
  { species, birthDate }: Pet,
  entries: readonly WeightEntry[],
  today: CalendarDate,
): WeightTrend | undefined {
  function findTrend(
    subject: WeightTrend['subject'],
    candidates: readonly WeightEntry[],
  ): WeightTrend | undefined {
    return THRESHOLDS[species]
      .map((threshold) =>
        findChange(subject, selectWindow(candidates, threshold, today), threshold),
      )
      .find(Boolean)
  }

  const loss = findTrend('loss', entries)
  if (loss) return loss

  const adultOn = birthDate ? addMonths(birthDate, ADULT_AGE_MONTHS[species]) : ''
  const adultEntries = entries.filter(({ date }) => date >= adultOn)
  const gain = findTrend('gain', adultEntries)
  return gain && !birthDate && resemblesGrowth(gain) ? undefined : gain
}

function resemblesGrowth({ from, to, percent }: WeightTrend): boolean {
  const dayCount = countDays(from.date, to.date)
  return percent > Math.min(MAX_ADULT_GAIN.percent, MAX_ADULT_GAIN.percentPerDay * dayCount)
}

/** Includes the entry before the window, because yearly weigh-ins are rarely 12 months apart. */
function selectWindow(
  entries: readonly WeightEntry[],
  { windowDays }: Threshold,
  today: CalendarDate,
): readonly WeightEntry[] {
  const latest = entries[entries.length - 1]
  if (!latest || countDays(latest.date, today) > Math.max(windowDays, MIN_REPORTING_DAYS)) return []
  const startOn = addDays(latest.date, -windowDays)
  return entries.slice(Math.max(0, entries.findIndex(({ date }) => date >= startOn) - 1))
}

/**
 * Compares the current weight with each earlier one, and returns the largest change that reaches
 * `threshold`. Both sides are running medians, which widen with the number of entries, so that
 * frequent weighing does not turn noise into a trend.
 */
function findChange(
  subject: WeightTrend['subject'],
  entries: readonly WeightEntry[],
  { minPercent, windowDays, minGrams = 0 }: Threshold,
): WeightTrend | undefined {
  const radius = Math.min(
    MAX_SMOOTHING_RADIUS,
    Math.floor(entries.length / ENTRIES_PER_SMOOTHING_STEP),
  )
  const currentIndex = entries.length - 1 - radius
  const to = findMedianEntry(entries, currentIndex, radius)
  if (!to) return undefined

  const changes = entries.slice(radius, currentIndex).flatMap(({ date }, offset) => {
    const index = radius + offset
    // An inner baseline uses a wider median, which excludes one mistyped weight.
    const isInner = offset > 0 && index < currentIndex - 1
    const from = findMedianEntry(entries, index, isInner ? radius + 1 : radius)
    if (!from || from.date >= to.date) return []
    const grams = subject === 'loss' ? from.grams - to.grams : to.grams - from.grams
    const percent = (grams * 100) / from.grams
    const windowCount = Math.max(1, countDays(date, to.date) / windowDays)
    return grams >= minGrams && percent >= minPercent * windowCount ? { from, percent } : []
  })
  // Of equal changes, the latest one gives the date on which the trend began.
  const change = findMaximum(changes.reverse(), (left, right) => left.percent - right.percent)
  if (!change) return undefined
  const records = entries.slice(entries.indexOf(change.from))
  return { kind: 'weightTrend', subject, ...change, to, records }
}

function findMedianEntry(
  entries: readonly WeightEntry[],
  centerIndex: number,
  radius: number,
): WeightEntry | undefined {
  return entries
    .slice(centerIndex - radius, centerIndex + radius + 1)
    .sort((left, right) => left.grams - right.grams)[radius]
}
