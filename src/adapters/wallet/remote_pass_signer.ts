import { strToU8, zipSync } from 'fflate'
import { createPassDefinition } from '@/domain/wallet/pass_definition'
import type { VaccineCard } from '@/domain/wallet/vaccine_card'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { PassSigner } from '@/ports/wallet/wallet_ports'
import { createSignerClient } from './signer_client'

const IMAGES = [
  { name: 'icon', sizeInPoints: 38 },
  { name: 'logo', sizeInPoints: 28 },
  { name: 'thumbnail', sizeInPoints: 90 },
] as const

const IMAGE_SCALES = [
  { scale: 1, suffix: '' },
  { scale: 2, suffix: '@2x' },
  { scale: 3, suffix: '@3x' },
]

type FilesByName = Record<string, Uint8Array>

interface SignerDependencies extends Pick<DevicePorts, 'clock' | 'cryptography'> {
  rasterizeSvg(source: string, size: number): Promise<Uint8Array>
}

/** Builds the pass on this device. The endpoint at `url` receives only its manifest of hashes. */
export function createRemotePassSigner(
  url: string,
  { clock, cryptography, rasterizeSvg }: SignerDependencies,
): PassSigner {
  const client = createSignerClient(url, clock)

  async function createImageFiles({ images }: VaccineCard, nonce: string): Promise<FilesByName> {
    const files: FilesByName = {}
    for (const { name, sizeInPoints } of IMAGES) {
      for (const { scale, suffix } of IMAGE_SCALES) {
        const png = await rasterizeSvg(images[name], sizeInPoints * scale)
        files[`${name}${suffix}.png`] = name === 'thumbnail' ? appendNonce(png, nonce) : png
      }
    }
    return files
  }

  async function createManifest(files: FilesByName): Promise<string> {
    const digestsByName: Record<string, string> = {}
    for (const [name, bytes] of Object.entries(files)) {
      digestsByName[name] = await cryptography.computeDigest('SHA-1', bytes)
    }
    return JSON.stringify(digestsByName)
  }

  return {
    async sign(vaccineCard) {
      const identity = await client.fetchIdentity()
      const nonce = cryptography.createUuid()
      const files = {
        'pass.json': strToU8(JSON.stringify(createPassDefinition(vaccineCard, identity, nonce))),
        ...(await createImageFiles(vaccineCard, nonce)),
      }
      const manifest = await createManifest(files)
      const signature = await client.fetchSignature(manifest)
      return zipSync({ ...files, 'manifest.json': strToU8(manifest), signature }, { level: 0 })
    },
  }
}

/**
 * An unsalted hash would tell the signer the species from its artwork, or link two requests by
 * their photo. A decoder stops at the PNG's end chunk, so it never reads `nonce`.
 */
function appendNonce(png: Uint8Array, nonce: string): Uint8Array {
  const nonceBytes = strToU8(nonce)
  const bytes = new Uint8Array(png.length + nonceBytes.length)
  bytes.set(png)
  bytes.set(nonceBytes, png.length)
  return bytes
}
