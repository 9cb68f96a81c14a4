import forge from 'node-forge'
import type { Credentials } from './credentials'

const FILE_NAME_PATTERN = /^(pass\.json|(icon|logo|thumbnail)(@[23]x)?\.png)$/
const SHA1_PATTERN = /^[0-9a-f]{40}$/
const REQUIRED_FILE_NAMES = ['pass.json', 'icon.png']

const OIDS = forge.pki.oids as Record<
  'sha256' | 'contentType' | 'data' | 'messageDigest' | 'signingTime',
  string
>

/** Accepts only compact JSON that maps the file names of a vaccine card to SHA-1 digests. */
export function isValidManifest(text: string): boolean {
  const manifest = parseJson(text)
  if (typeof manifest !== 'object' || manifest === null) return false
  return (
    // Parsing drops a repeated key, whose value would otherwise be signed unchecked.
    JSON.stringify(manifest) === text &&
    REQUIRED_FILE_NAMES.every((fileName) => fileName in manifest) &&
    Object.entries(manifest).every(
      ([fileName, digest]) =>
        FILE_NAME_PATTERN.test(fileName) && typeof digest === 'string' && SHA1_PATTERN.test(digest),
    )
  )
}

/** Returns the detached PKCS #7 signature of `manifest`, in DER. */
export function signManifest(
  manifest: string,
  { certificate, privateKey, wwdrCertificate }: Credentials,
): Buffer {
  const signedData = forge.pkcs7.createSignedData()
  signedData.content = forge.util.createBuffer(manifest, 'utf8')
  signedData.addCertificate(certificate)
  signedData.addCertificate(wwdrCertificate)
  signedData.addSigner({
    key: privateKey,
    certificate,
    digestAlgorithm: OIDS.sha256,
    // In DER order. node-forge fills in the time and the digest.
    authenticatedAttributes: [
      { type: OIDS.contentType, value: OIDS.data },
      { type: OIDS.signingTime },
      { type: OIDS.messageDigest },
    ],
  })
  signedData.sign({ detached: true })
  return Buffer.from(forge.asn1.toDer(signedData.toAsn1()).getBytes(), 'binary')
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
