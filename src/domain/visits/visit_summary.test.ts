import { buildVisit } from '../../../test/support/builders'
import { formatTotalCost } from './visit_summary'

it('sums each currency separately', () => {
  const visits = [
    buildVisit({ costCents: 1000 }),
    buildVisit({ costCents: 4000, currency: 'EUR' }),
    buildVisit({ costCents: 250 }),
  ]

  expect(formatTotalCost(visits, 'en-US')).toBe('$12.50 + €40.00')
})
