import { groupBy } from '../common/collections'
import { joinDetails } from '../common/text'
import { findVet } from '../vault/household'
import type { VaultIndex } from '../vault/vault_index'
import { formatCost } from './cost'
import type { Visit } from './visit'

/** "Dr. Okafor · $186.00" */
export function describeVisit(
  { vetId, costCents, currency }: Visit,
  index: VaultIndex,
  locale: string,
): string {
  const cost = costCents !== undefined && formatCost(costCents, currency, locale)
  return joinDetails([findVet(index, vetId)?.name, cost]) || 'Vet visit'
}

/** Sums each currency separately, as in "$186.00 + €40.00". Empty when no visit has a cost. */
export function formatTotalCost(visits: readonly Visit[], locale: string): string {
  const paidVisits = visits.filter(({ costCents }) => costCents !== undefined)
  return [...groupBy(paidVisits, ({ currency }) => currency)]
    .map(([currency, group]) => {
      const totalCents = group.reduce((sum, { costCents = 0 }) => sum + costCents, 0)
      return formatCost(totalCents, currency, locale)
    })
    .join(' + ')
}
