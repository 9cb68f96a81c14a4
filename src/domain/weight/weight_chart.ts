import { addDays, addMonths, countDays, type CalendarDate } from '../calendar/calendar_date'
import { formatMonthDay, formatShortMonthYear } from '../calendar/date_format'
import { findMaximum, groupBy } from '../common/collections'
import { formatDecimal } from '../common/decimal'
import type { WeightEntry } from './weight_entry'
import { sortWeightEntries } from './weight_history'
import { getDisplayUnit, GRAMS_PER_UNIT, type MassUnit, type WeightUnit } from './weight_units'

export type ChartRange = 'threeMonths' | 'year' | 'all'

const MONTHS_PER_RANGE = { threeMonths: 3, year: 12 }
const BUCKET_COUNT = 150
/** A flatter series would make weighing noise fill the chart's height. */
const MIN_RELATIVE_SPAN = 0.04
const MIN_VALUE_STEP = 0.01
const MIN_DAYS_FOR_MONTH_LABELS = 120

/** `x` runs from 0 at the first date to 1 at the last; `y` from 0 at the bottom to 1 at the top. */
export interface ChartPoint {
  x: number
  y: number
  entry: WeightEntry
}

export interface ChartTick {
  /** From 0 to 1 along the axis. */
  position: number
  label: string
}

export interface WeightChartData {
  /** Oldest first. A long series is reduced to the extremes of each narrow date bucket. */
  points: ChartPoint[]
  unit: MassUnit
  valueTicks: ChartTick[]
  dateTicks: ChartTick[]
}

/** Returns the entries within `range`, oldest first. */
export function selectWeightRange(
  entries: readonly WeightEntry[],
  range: ChartRange,
  today: CalendarDate,
): readonly WeightEntry[] {
  const startDate = range === 'all' ? '' : addMonths(today, -MONTHS_PER_RANGE[range])
  return sortWeightEntries(entries).filter(({ date }) => date >= startDate)
}

/** `entries` must be oldest first. Returns null when there are none. */
export function buildWeightChart(
  entries: readonly WeightEntry[],
  weightUnit: WeightUnit,
  locale: string,
): WeightChartData | null {
  const first = entries[0]
  const last = entries[entries.length - 1]
  if (!first || !last) return null

  const dayCount = countDays(first.date, last.date)
  const getX = ({ date }: WeightEntry): number =>
    dayCount === 0 ? 0.5 : countDays(first.date, date) / dayCount
  const unit = getDisplayUnit(last.grams, weightUnit)
  const getValue = ({ grams }: WeightEntry): number => grams / GRAMS_PER_UNIT[unit]

  const buckets = groupBy(entries, (entry) => Math.floor(getX(entry) * BUCKET_COUNT))
  const shownEntries = [...new Set([first, ...[...buckets.values()].flatMap(selectExtremes), last])]
  const { start, step, stepCount } = getValueAxis(shownEntries.map(getValue))
  return {
    unit,
    points: shownEntries.map((entry) => ({
      entry,
      x: getX(entry),
      y: (getValue(entry) - start) / (step * stepCount),
    })),
    valueTicks: Array.from({ length: stepCount + 1 }, (_, index) => ({
      position: index / stepCount,
      label: formatDecimal(start + index * step, locale),
    })),
    dateTicks: getDateTicks(first.date, dayCount, locale),
  }
}

export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  return findMaximum(points, (left, right) => Math.abs(right.x - x) - Math.abs(left.x - x))
}

function selectExtremes(entries: readonly WeightEntry[]): WeightEntry[] {
  const heaviest = findMaximum(entries, (left, right) => left.grams - right.grams)
  const lightest = findMaximum(entries, (left, right) => right.grams - left.grams)
  return entries.filter((entry) => entry === heaviest || entry === lightest)
}

/** Returns a few round steps that cover `values`. */
function getValueAxis(values: readonly number[]): {
  start: number
  step: number
  stepCount: number
} {
  const minimum = Math.min(...values)
  const maximum = Math.max(...values)
  const padding = Math.max(0, maximum * MIN_RELATIVE_SPAN - (maximum - minimum)) / 2
  const step = roundUpToStep((maximum - minimum + 2 * padding) / 3)
  const startIndex = Math.floor((minimum - padding) / step)
  return {
    start: startIndex * step,
    step,
    stepCount: Math.ceil((maximum + padding) / step) - startIndex,
  }
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundUpToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value))
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= value) ?? 10
  return Math.max(MIN_VALUE_STEP, factor * magnitude)
}

function getDateTicks(firstDate: CalendarDate, dayCount: number, locale: string): ChartTick[] {
  const formatTick = dayCount >= MIN_DAYS_FOR_MONTH_LABELS ? formatShortMonthYear : formatMonthDay
  return [...new Set([0, Math.round(dayCount / 2), dayCount])].map((dayOffset) => ({
    position: dayCount === 0 ? 0.5 : dayOffset / dayCount,
    label: formatTick(addDays(firstDate, dayOffset), locale),
  }))
}
