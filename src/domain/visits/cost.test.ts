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
  ['450:-', 'sv-SE', 45_000],
  ['Rs.500/-', 'en-IN', 50_000],
  ['S/.50', 'es-PE', 5000],
  ['$.50', 'en-US', 50],
  ['$85 usd', 'en-US', 8500],
  ['85 dollars', 'en-US', 8500],
  ['45 Euro', 'de-DE', 4500],
  ['12€50', 'fr-FR', 1250],
  ['1 234,00 $ US', 'fr-CA', 123_400],
  ['1 500 руб.', 'ru-RU', 150_000],
  ['₹१,२३४.००', 'mr-IN', 123_400],
])('reads %p in %s as %i cents', (text, locale, expectedCents) => {
  expect(parseCostCents(text, locale)).toBe(expectedCents)
})

it.each([
  '',
  '$',
  'free',
  '-5',
  '-$5',
  '($5)',
  '10-20',
  '1.234',
  '1,2,3',
  '12.10.202',
  '12 50',
  '12⁵⁰',
  '1e3',
  '9'.repeat(20),
])('returns null for %p in en-US', (text) => {
  expect(parseCostCents(text, 'en-US')).toBeNull()
})

it.each(['1.5k', '1,5 k€', '$2k', '5 mil', '2 lac', '50 cts', '50p'])(
  'does not mistake the scale in %p for a currency',
  (text) => {
    expect(parseCostCents(text, 'en-US')).toBeNull()
  },
)
