import { normalizeNumerals, parseDecimal } from '../common/decimal'
import { memoizeByKey } from '../common/memoize'
import { isCurrencyLabel } from './currency'

/** An amount between two optional labels. The dash in "45,-" or "500/-" stands for zero cents. */
const COST_PATTERN = /^(\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,:/][-–—]{1,2}|[.,])? ?(\D*)$/
/** The period in "Rs.50" ends an abbreviation, whereas the one in "$.50" is a decimal point. */
const ABBREVIATION_PERIOD_PATTERN = /([^\d., $£€])\./g
/** "12€50" */
const EURO_SEPARATOR_PATTERN = /(\d) ?€ ?(\d\d)$/

const MAX_COST = 1e12

/** Returns the amount in hundredths of its currency, or null when `text` is not one amount. */
export function parseCostCents(text: string, locale: string): number | null {
  const costText = normalizeNumerals(text)
    .replace(ABBREVIATION_PERIOD_PATTERN, '$1')
    .replace(EURO_SEPARATOR_PATTERN, '$1,$2')
  const [, prefix, amountText = '', suffix] = COST_PATTERN.exec(costText) ?? []
  if ([prefix, suffix].some((label) => label && !isCurrencyLabel(label))) return null

  const amount = parseDecimal(amountText, locale, 2)
  return amount === null || amount > MAX_COST ? null : Math.round(amount * 100)
}

const getCurrencyFormats = memoizeByKey((locale: string) =>
  memoizeByKey(
    (currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
  ),
)

export function formatCost(costCents: number, currency: string, locale: string): string {
  const getCurrencyFormat = getCurrencyFormats(locale)
  return getCurrencyFormat(currency).format(costCents / 100)
}
