export interface Product {
  id: string
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string
  /** Undefined for a one-time purchase. */
  period?: { count: number; unit: 'day' | 'week' | 'month' | 'year' }
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'refused'

/** "$19.99 a year", "$5.99 every 3 months" or "$49.99 once" */
export function describePrice({ displayPrice, period }: Product): string {
  if (!period) return `${displayPrice} once`
  return period.count === 1
    ? `${displayPrice} a ${period.unit}`
    : `${displayPrice} every ${period.count} ${period.unit}s`
}
