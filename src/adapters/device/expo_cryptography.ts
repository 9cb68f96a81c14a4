import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto'
import { v4 as createUuidV4 } from 'uuid'
import type { Cryptography } from '@/ports/device/cryptography'

const ALGORITHMS = { 'SHA-1': CryptoDigestAlgorithm.SHA1, 'SHA-256': CryptoDigestAlgorithm.SHA256 }

export const expoCryptography: Cryptography = {
  // Hermes has no global `crypto` from which uuid could take random bytes.
  createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(16)) }),

  async computeDigest(algorithm, bytes) {
    const hash = await digest(ALGORITHMS[algorithm], bytes as Uint8Array<ArrayBuffer>)
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('')
  },
}
