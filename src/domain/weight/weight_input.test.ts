import { parseWeightGrams } from '@/domain'

it.each(['en-US', 'de-DE'])('reads a decimal comma in %s (F11)', (locale) => {
  expect(parseWeightGrams('4,02', 'kg', locale)).toBe(4020)
})

it.each([
  [' 4.5 ', 4500],
  ['4.5 kg', 4500],
  ['4,350', 4350],
  ['.5', 500],
  ['4.', 4000],
  ['4KG', 4000],
  ['4 kg 350 g', 4350],
  ['34 g', 34],
  ['34.6g', 35],
  ['1,200 g', 1200],
  ['1 200 grams', 1200],
  ['9 lb 4 oz', 4196],
  ['9lbs., 4oz.', 4196],
  ['12 oz', 340],
  ['４．５\u00a0kg', 4500],
  ['٤٫٥', 4500],
  ['४.५', 4500],
  ['৪.৫', 4500],
  ['4。5公斤', 4500],
  ['4·5 ㎏', 4500],
  ['\u202a4.5\u202c', 4500],
  ['4,5 кг', 4500],
  ['350 Gramm', 350],
  ['350 gramos', 350],
  ['4kg500', 4500],
  ['9lb 4', 4196],
  ['9 pounds and 4 ozs', 4196],
  ['9 lb .5 oz', 4097],
  ['4½', 4500],
  ['9 1/2 lb', 4309],
  ['½ kg', 500],
])('reads %p as %i g', (text, expectedGrams) => {
  expect(parseWeightGrams(text, 'kg', 'en-US')).toBe(expectedGrams)
})

it('applies the selected unit to a bare number', () => {
  expect(parseWeightGrams('10', 'lb', 'en-US')).toBe(4536)
})

it("reads the locale's group separator in grams", () => {
  expect(parseWeightGrams('1.200 g', 'kg', 'de-DE')).toBe(1200)
})

it.each([
  '',
  ' ',
  '.',
  'kg',
  'heavy',
  '-4',
  '4-5',
  '4 5',
  '4.5.6',
  '1e3',
  '4 stone',
  '4 kg 3 oz',
  '4 oz 9 lb',
  '4²',
  '4 kg 5',
  '9 lb 40',
  '1,200 lb',
  '12.500 g',
  '41/2',
  '4/5',
  '4 Pfund',
  '9'.repeat(400),
])('returns null for %p', (text) => {
  expect(parseWeightGrams(text, 'kg', 'en-US')).toBeNull()
})
