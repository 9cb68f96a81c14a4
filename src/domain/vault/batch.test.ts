import { buildVisit } from '../../../test/support/builders'
import {
  MAX_BATCH_BYTES,
  NewerFormatError,
  parseBatch,
  serializeBatch,
  splitIntoBatches,
} from './batch'

it('limits a batch by its UTF-8 size', () => {
  const records = Array.from({ length: 60 }, () => buildVisit({ notes: 'も'.repeat(10_000) }))

  const sizes = [...splitIntoBatches(records)].map((group) =>
    Buffer.byteLength(serializeBatch(group, { isPendingSync: false })),
  )

  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_BATCH_BYTES)
})

it('distinguishes a newer format from damage', () => {
  expect(() => parseBatch('key', '{"formatVersion":2}')).toThrow(NewerFormatError)
})

it.each(['null', '[]', '{"formatVersion":1}', '{"records":[]}'])(
  'rejects the envelope %s',
  (json) => {
    expect(() => parseBatch('key', json)).toThrow('Batch key lacks')
  },
)
