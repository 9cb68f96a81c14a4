import { formatWeight } from './weight_units'

it.each([
  [34, '34 g'],
  [30, '30 g'],
])('shows %i g without rounding it away (F13)', (grams, expectedText) => {
  expect(formatWeight(grams, 'kg', 'en-US')).toBe(expectedText)
})

it('shows a small weight in ounces when the unit is lb', () => {
  expect(formatWeight(34, 'lb', 'en-US')).toBe('1.2 oz')
})

it("uses the locale's decimal separator", () => {
  expect(formatWeight(4350, 'kg', 'de-DE')).toBe('4,35 kg')
})
