import { normalizeMicrochipNo } from './microchip'

it.each(['085 112 003 118 204', '085-112-003-118-204', ' 085.112003118204 '])(
  'strips the separators from %p',
  (text) => {
    expect(normalizeMicrochipNo(text)).toBe('085112003118204')
  },
)

it('keeps any other format as typed', () => {
  expect(normalizeMicrochipNo('AVID*012*345*678')).toBe('AVID*012*345*678')
})
