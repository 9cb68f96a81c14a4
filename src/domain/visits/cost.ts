import { normalizeNumerals, parseDecimal } from '../common/decimal'
import { memoizeByKey } from '../common/memoize'

const CURRENCY_SIGN = '[A-Za-z]{0,3}[$£¥฿\\u20a0-\\u20c0]'
const CURRENCY_ABBREVIATION =
  '[A-Za-z]{3}|[Kk]r\\.?|zł|Kč|Ft|Fr\\.?|Rs\\.?|Rp|RM|R|S/|лв\\.?|円|元|원'
const CURRENCY = `(?:${CURRENCY_SIGN}|${CURRENCY_ABBREVIATION})`
/** The dash in "45,-" stands for zero cents. */
const COST_PATTERN = new RegExp(`^${CURRENCY}? ?([\\d.,' ]+?)(?:[.,][-–])? ?${CURRENCY}?$`)

const MAX_COST = 1e12

/** Returns the amount in hundredths of its currency, or null when `text` is not one amount. */
export function parseCostCents(text: string, locale: string): number | null {
  const amountText = COST_PATTERN.exec(normalizeNumerals(text))?.[1]
  const amount = amountText === undefined ? null : parseDecimal(amountText, locale, 2)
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
