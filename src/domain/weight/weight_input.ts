import { isGroupedInteger, normalizeNumerals, parseDecimal } from '../common/decimal'
import { GRAMS_PER_UNIT, MINOR_UNITS, type MassUnit } from './weight_units'

const UNIT_PATTERNS: readonly [MassUnit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilogramm?[eoi]?s?|кг|公斤|千克|キロ)$/],
  ['g', /^(g|grs?|gms?|gramm?[aeoi]?s?|гр?|克|グラム)$/],
  ['lb', /^(lbs?|pounds?|libras?|#)$/],
  ['oz', /^(ozs?|ounces?|onzas?)$/],
]

const AMOUNT = "[\\d.,' /]*\\d[.,]?"
const UNIT = "[^\\d.,' /]+"
/** An amount with an optional unit, then optionally a second one, as in "9 lb 4 oz". */
const WEIGHT_PATTERN = new RegExp(
  `^(${AMOUNT})(?: ?(${UNIT})\\.?(?:(?:,| and)? ?(${AMOUNT}) ?(${UNIT})?\\.?)?)?$`,
)
/** "9 1/2" or "1/2" */
const FRACTION_PATTERN = /^(?:(\d+) )?([1-7])\/([2348])$/
/** A second amount needs no unit in "4kg500" and "9 lb 4". "4 kg 5" could be 4,005 g or 4,500 g. */
const BARE_MINOR_AMOUNT_PATTERNS = { kg: /^\d{3}$/, lb: /^(\d|1[0-5])$/ }

/** Returns whole grams, or null when `text` is not a weight. A typed unit overrides `unit`. */
export function parseWeightGrams(text: string, unit: MassUnit, locale: string): number | null {
  const match = WEIGHT_PATTERN.exec(normalizeNumerals(text).toLowerCase())
  if (!match) return null

  const [, majorAmount = '', majorUnitText = unit, minorAmount, minorUnitText] = match
  const majorUnit = parseUnit(majorUnitText)
  if (!majorUnit) return null

  const majorGrams = parseGrams(majorAmount, majorUnit, locale)
  const minorGrams = minorAmount
    ? parseMinorGrams(minorAmount, minorUnitText, majorUnit, locale)
    : 0
  if (majorGrams === null || minorGrams === null) return null

  const grams = Math.round(majorGrams + minorGrams)
  return Number.isSafeInteger(grams) ? grams : null
}

function parseUnit(text: string): MassUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0]
}

function parseMinorGrams(
  amountText: string,
  unitText: string | undefined,
  majorUnit: MassUnit,
  locale: string,
): number | null {
  if (majorUnit !== 'kg' && majorUnit !== 'lb') return null
  const isInMinorUnit = unitText
    ? parseUnit(unitText) === MINOR_UNITS[majorUnit]
    : BARE_MINOR_AMOUNT_PATTERNS[majorUnit].test(amountText)
  return isInMinorUnit ? parseGrams(amountText, MINOR_UNITS[majorUnit], locale) : null
}

function parseGrams(text: string, unit: MassUnit, locale: string): number | null {
  const amount = parseAmount(text, unit, locale)
  return amount === null ? null : amount * GRAMS_PER_UNIT[unit]
}

function parseAmount(text: string, unit: MassUnit, locale: string): number | null {
  if (text.includes('/')) return parseFraction(text)
  // Nobody weighs a pet in milligrams, so three decimals of a gram may be foreign grouping.
  if (unit === 'g') return parseDecimal(text, locale, 2)
  if (!isGroupedInteger(text, locale)) return parseDecimal(text, locale)
  // Scales show kilograms to three decimals, so "4,350" is 4.35 kg. "1,200 lb" could be a horse.
  return unit === 'kg' && /^\d+[.,]\d+$/.test(text) ? Number(text.replace(',', '.')) : null
}

function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text)
  if (!match) return null
  const [, integerPart = 0, numerator, denominator] = match
  const fraction = Number(numerator) / Number(denominator)
  return fraction < 1 ? Number(integerPart) + fraction : null
}
