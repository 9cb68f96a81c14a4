import { parseEmailAddress } from './invite_form'

describe('parseEmailAddress', () => {
  it.each([
    ' Sam@Example.com ',
    'mailto:sam@example.com',
    '"Avery, Sam" <sam@example.com>',
    'sam@example.com.',
  ])('reads %j', (text) => {
    expect(parseEmailAddress(text)).toBe('sam@example.com')
  })

  it.each(['sam', 'sam@', 'sam@example', 'sam@example.com, robin@example.com'])(
    'rejects %j',
    (text) => {
      expect(parseEmailAddress(text)).toBeNull()
    },
  )
})
