import { normalizePhoneNumber } from '@/domain'
import { formatPhoneNumber } from './phone_number'

it.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['1.202.555.0143', 'us', '+12025550143'],
  ['\u202a+1 202‑555‑0143\u202c', 'DE', '+12025550143'],
  ['Tel: 020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['0044 20 7946 0958', 'DE', '+442079460958'],
  ['030 / 901820', 'DE', '+4930901820'],
  ['030 901820 (24h)', 'DE', '+4930901820'],
  ['030 901820 24/7', 'DE', '+4930901820'],
  ['171 1234567', 'DE', '+491711234567'],
  ['202·555·0143 cell', 'US', '+12025550143'],
  ['202-555-0143 ext. 12', 'US', '+12025550143'],
  ['९८७६५ ४३२१०', 'IN', '+919876543210'],
  ['+1 202 555 0143', '419', '+12025550143'],
])('normalizes %p in %s', (text, regionCode, expectedNumber) => {
  expect(normalizePhoneNumber(text, regionCode)).toBe(expectedNumber)
})

it.each(['', 'call me', '555-0143', '202 555 01433', '+999 123456'])(
  'returns null for %p',
  (text) => {
    expect(normalizePhoneNumber(text, 'US')).toBeNull()
  },
)

it.each([
  ['1300 12 PETS', 'AU'],
  ['0800 1234 TIER', 'DE'],
  ['030 90182O', 'DE'],
  ['030 901820 24h', 'DE'],
])('does not drop the letters of %p in %s', (text, regionCode) => {
  expect(normalizePhoneNumber(text, regionCode)).toBeNull()
})

it.each([
  ['901820', 'DE'],
  ['512 34 56', 'AT'],
  ['49 171 1234567', 'DE'],
])('does not take the first digits of %p for an area code in %s', (text, regionCode) => {
  expect(normalizePhoneNumber(text, regionCode)).toBeNull()
})

it('shows the country code of a foreign number', () => {
  expect(formatPhoneNumber('+442079460958', 'US')).toBe('+44 20 7946 0958')
})
