import { normalizeNumerals, parseDecimal } from '../common/decimal'
import { GRAMS_PER_UNIT, MINOR_UNITS, type MassUnit } from './weight_units'

const UNIT_PATTERNS: readonly [MassUnit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilogram(me)?s?)$/],
  ['g', /^(g|gr|gms?|gram(me)?s?)$/],
  ['lb', /^(lbs?|pounds?|#)$/],
  ['oz', /^(oz|ounces?)$/],
]

/** An amount with an optional unit, then optionally a second one, as in "9 lb 4 oz". */
const WEIGHT_PATTERN = /^([\d.,']+(?: \d{3})?)(?: ?([a-z#]+)\.?(?:,? ?(\d[\d.,]*) ?([a-z]+)\.?)?)?$/

/** Returns whole grams, or null when `text` is not a weight. A typed unit overrides `unit`. */
export function parseWeightGrams(text: string, unit: MassUnit, locale: string): number | null {
  const match = WEIGHT_PATTERN.exec(normalizeNumerals(text).toLowerCase())
  if (!match) return null

  const [, majorAmount = '', majorUnitText = unit, minorAmount, minorUnitText = ''] = match
  const majorUnit = parseUnit(majorUnitText)
  const majorGrams = majorUnit ? parseGrams(majorAmount, majorUnit, locale) : null
  if (majorGrams === null) return null
  if (minorAmount === undefined) return Math.round(majorGrams)

  if (majorUnit !== 'kg' && majorUnit !== 'lb') return null
  if (parseUnit(minorUnitText) !== MINOR_UNITS[majorUnit]) return null
  const minorGrams = parseGrams(minorAmount, MINOR_UNITS[majorUnit], locale)
  return minorGrams === null ? null : Math.round(majorGrams + minorGrams)
}

function parseUnit(text: string): MassUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0]
}

/** No pet weighs 1,000 kg or lb, so only an amount in grams can contain a group separator. */
function parseGrams(text: string, unit: MassUnit, locale: string): number | null {
  const amount = unit === 'g' ? parseDecimal(text, locale) : Number(text.replace(',', '.'))
  return amount === null || Number.isNaN(amount) ? null : amount * GRAMS_PER_UNIT[unit]
}
