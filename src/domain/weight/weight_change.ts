import { formatDecimal } from '../common/decimal'
import { formatMass, getDisplayUnit, MINOR_UNITS, type WeightUnit } from './weight_units'

/** A smaller difference would be shown as "0 kg". */
const MIN_MAJOR_UNIT_GRAMS = 10

/** "Down 0.07 kg (1.6%)", "Up 4 g (13.3%)" or "No change" */
export function describeWeightChange(
  fromGrams: number,
  toGrams: number,
  unit: WeightUnit,
  locale: string,
): string {
  const difference = Math.abs(toGrams - fromGrams)
  if (difference === 0) return 'No change'

  const displayUnit =
    difference < MIN_MAJOR_UNIT_GRAMS ? MINOR_UNITS[unit] : getDisplayUnit(toGrams, unit)
  const change = `${toGrams > fromGrams ? 'Up' : 'Down'} ${formatMass(difference, displayUnit, locale)}`
  const percent = Math.round((difference / fromGrams) * 1000) / 10
  return percent > 0 ? `${change} (${formatDecimal(percent, locale)}%)` : change
}
