import { strToU8 } from 'fflate'
import type { Cryptography } from '@/ports/device/cryptography'

/** Part of the backup format. */
const BLOCK_BYTES = 1024 * 1024

/** Calls must not overlap. */
interface ContentDigest {
  update(chunk: Uint8Array): Promise<void>
  finish(): Promise<string>
}

/**
 * Computes the SHA-256 of the concatenated hexadecimal SHA-256 digests of each block of `size`
 * bytes of content. The native digest is not incremental, and a file may not fit in memory.
 */
export function createContentDigest(cryptography: Cryptography, size: number): ContentDigest {
  // The extra byte keeps the block of an empty file from having no capacity.
  const block = new Uint8Array(Math.min(size + 1, BLOCK_BYTES))
  let blockLength = 0
  let blockDigests = ''

  async function flushBlock(): Promise<void> {
    blockDigests += await cryptography.computeDigest('SHA-256', block.subarray(0, blockLength))
    blockLength = 0
  }

  return {
    async update(chunk) {
      let offset = 0
      while (offset < chunk.length) {
        const part = chunk.subarray(offset, offset + block.length - blockLength)
        block.set(part, blockLength)
        blockLength += part.length
        offset += part.length
        if (blockLength === block.length) await flushBlock()
      }
    },
    async finish() {
      if (blockLength > 0) await flushBlock()
      return cryptography.computeDigest('SHA-256', strToU8(blockDigests))
    },
  }
}
