export type DigestAlgorithm = 'SHA-1' | 'SHA-256'

export interface Cryptography {
  createUuid(): string
  /** Returns the digest of `bytes` in lowercase hexadecimal. */
  computeDigest(algorithm: DigestAlgorithm, bytes: Uint8Array): Promise<string>
}
