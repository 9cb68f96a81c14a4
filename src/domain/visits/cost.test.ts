import { parseCostCents } from '@/domain'

it.each([
  ['186', 'en-US', 18_600],
  ['0', 'en-US', 0],
  [' $19.99 ', 'en-US', 1999],
  ['$1,234.56', 'en-US', 123_456],
  ['1,234', 'en-US', 123_400],
  ['12,50', 'en-US', 1250],
  ['USD 85', 'en-US', 8500],
  ['A$85.5', 'en-AU', 8550],
  ['1.234,56 €', 'de-DE', 123_456],
  ['1.234', 'de-DE', 123_400],
  ['12.50', 'de-DE', 1250],
  ['45,- €', 'de-DE', 4500],
  ['1\u202f234,56\u00a0€', 'fr-FR', 123_456],
  ['CHF 1’234.50', 'de-CH', 123_450],
  ['₹1,23,456.00', 'en-IN', 12_345_600],
  ['￥12,000', 'ja-JP', 1_200_000],
  ['450 kr', 'sv-SE', 45_000],
])('reads %p in %s as %i cents', (text, locale, expectedCents) => {
  expect(parseCostCents(text, locale)).toBe(expectedCents)
})

it.each(['', '$', 'free', '-5', '10-20', '1.234', '1,2,3', '12 50', '1.5k', '1e3', '9'.repeat(20)])(
  'returns null for %p in en-US',
  (text) => {
    expect(parseCostCents(text, 'en-US')).toBeNull()
  },
)
