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

it('shows the country code of a foreign number', () => {
  expect(formatPhoneNumber('+442079460958', 'US')).toBe('+44 20 7946 0958')
})
