const POLYNOMIAL = 0xedb88320
const WORD_BYTES = 4

type Tables = [Int32Array, Int32Array, Int32Array, Int32Array]
let tables: Tables | undefined

/**
 * Extends the checksum `crc` with `bytes`; the checksum of no bytes is 0. It takes four bytes a
 * step (slicing-by-4), which on Hermes is several times faster than fflate's loop over each byte.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  tables ??= [createTable(8), createTable(16), createTable(24), createTable(32)]
  const [table8, table16, table24, table32] = tables
  const wordCount = Math.floor(bytes.length / WORD_BYTES)
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes)
  // Every supported platform is little-endian.
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount)

  let state = ~crc
  for (let index = 0; index < wordCount; index += 1) {
    state ^= words[index] as number
    state =
      (table32[state & 0xff] as number) ^
      (table24[(state >>> 8) & 0xff] as number) ^
      (table16[(state >>> 16) & 0xff] as number) ^
      (table8[state >>> 24] as number)
  }
  for (const byte of bytes.subarray(wordCount * WORD_BYTES)) state = shiftBits(state ^ byte, 8)
  return ~state >>> 0
}

function createTable(bitCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => shiftBits(byte, bitCount))
}

function shiftBits(initialState: number, bitCount: number): number {
  let state = initialState
  for (let bit = 0; bit < bitCount; bit += 1) state = (state >>> 1) ^ (state & 1 ? POLYNOMIAL : 0)
  return state
}
