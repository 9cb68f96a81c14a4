import fc from 'fast-check'
import { connectSchema, parseServerAddress } from './server_address'

describe('parseServerAddress', () => {
  it.each([
    'cloud.example.com',
    '  Cloud.Example.COM/ \n',
    'HTTPS://cloud.example.com',
    'https:/cloud.example.com',
    'https://cloud.example.com:443//',
    '<https://cloud.example.com>',
    '“cloud.example.com”.',
    '\u200bhttps://cloud.example.com',
    '‘cloud.example.com’;',
    'ｈｔｔｐｓ：／／cloud.example.com',
    'davs://cloud.example.com',
    'https://cloud.example.com/?dir=/Photos#top',
    'https://jordan:secret@cloud.example.com',
  ])('reads %j', (text) => {
    expect(parseServerAddress(text)).toBe('https://cloud.example.com')
  })

  it.each([
    ['nas.local:5006/home/', 'https://nas.local:5006/home'],
    ['dav.example.com/My Files', 'https://dav.example.com/My%20Files'],
    ['dav.example.com/sam@example.com', 'https://dav.example.com/sam@example.com'],
  ])('keeps the location in %s', (text, expected) => {
    expect(parseServerAddress(text)).toBe(expected)
  })

  it.each([
    '',
    'https://',
    'my cloud',
    'http://a.example',
    'ftp://a.example',
    'sam@example.com',
    'sam@example.com/',
  ])('rejects %j', (text) => {
    expect(parseServerAddress(text)).toBeNull()
  })

  it('returns only HTTPS URLs', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
        expect(parseServerAddress(text) ?? 'https://').toMatch(/^https:\/\//)
      }),
      { seed: 7, numRuns: 1000 },
    )
  })
})

describe('connectSchema', () => {
  it('names HTTPS as the cause for an http address', () => {
    const values = { address: ' http://cloud.example.com' }

    expect(() => connectSchema.validateSyncAt('address', values)).toThrow('starts with https://')
  })
})
