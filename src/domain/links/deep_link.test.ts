import fc from 'fast-check'
import { formatDeepLink, parseDeepLink } from './deep_link'

it.each(['pets', 'reminders', 'emergency'])('reads back a link to %s', (target) => {
  expect(parseDeepLink(formatDeepLink('tailkeep-dev', { target }))).toEqual({ target })
})

it('reads back a link to a reminder with any id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (reminderId) => {
      const link = { target: 'reminder', reminderId }

      expect(parseDeepLink(formatDeepLink('tailkeep', link))).toEqual(link)
    }),
    { seed: 4 },
  )
})

it.each(['tailkeep:///emergency', 'tailkeep://emergency/', 'tailkeep://emergency?call=1'])(
  'reads %s as a plain link to Emergency',
  (url) => {
    expect(parseDeepLink(url)).toEqual({ target: 'emergency' })
  },
)

it.each([
  '',
  'emergency',
  'tailkeep://',
  'tailkeep://reminder',
  'tailkeep://reminder?id=',
  'tailkeep://emergency/call',
  'tailkeep://oauth?code=1',
])('finds no destination in %j', (url) => {
  expect(parseDeepLink(url)).toBeNull()
})
