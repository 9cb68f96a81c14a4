import { formatDecimal } from '../common/decimal'

export type WeightUnit = 'kg' | 'lb'
export type MassUnit = WeightUnit | 'g' | 'oz'

export const GRAMS_PER_UNIT: Record<MassUnit, number> = {
  kg: 1000,
  g: 1,
  lb: 453.59237,
  oz: 28.349523125,
}
export const MINOR_UNITS: Record<WeightUnit, MassUnit> = { kg: 'g', lb: 'oz' }

/** A weight under 1 kg is shown in g or oz, so that a small animal's change is not rounded away. */
export function getDisplayUnit(grams: number, unit: WeightUnit): MassUnit {
  return grams < GRAMS_PER_UNIT.kg ? MINOR_UNITS[unit] : unit
}

export function formatMass(grams: number, unit: MassUnit, locale: string): string {
  return `${formatDecimal(grams / GRAMS_PER_UNIT[unit], locale)} ${unit}`
}

/** "4.35 kg", "34 g", "9.59 lb" or "1.2 oz" */
export function formatWeight(grams: number, unit: WeightUnit, locale: string): string {
  return formatMass(grams, getDisplayUnit(grams, unit), locale)
}
