import { crc32 } from 'node:zlib'
import fc from 'fast-check'
import { strToU8 } from 'fflate'
import { updateCrc32 } from './crc32'

it('gives the standard check value', () => {
  expect(updateCrc32(0, strToU8('123456789'))).toBe(0xcbf43926)
})

it('agrees with zlib wherever the input is split', () => {
  const property = fc.property(fc.uint8Array({ size: 'medium' }), fc.nat(100), (bytes, offset) => {
    const firstCrc = updateCrc32(0, bytes.subarray(0, offset))

    expect(updateCrc32(firstCrc, bytes.subarray(offset))).toBe(crc32(bytes))
  })

  fc.assert(property, { seed: 1 })
})
