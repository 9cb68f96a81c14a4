import { strFromU8 } from 'fflate'
import * as yup from 'yup'
import { SignerUnreachableError } from '@/domain/wallet/card_status'
import type { PassIdentity } from '@/domain/wallet/pass_definition'
import type { Clock } from '@/ports/device/clock'

const TIMEOUT_MS = 20_000

const identitySchema = yup.object({
  passTypeIdentifier: yup.string().required(),
  teamIdentifier: yup.string().required(),
})

/** The client of the endpoint in `pass_signer/`. */
interface SignerClient {
  fetchIdentity(): Promise<PassIdentity>
  /** Returns the detached PKCS #7 signature of `manifest`. */
  fetchSignature(manifest: string): Promise<Uint8Array>
}

export function createSignerClient(url: string, clock: Clock): SignerClient {
  async function sendRequest(init: RequestInit): Promise<{ status: number; body: Uint8Array }> {
    const controller = new AbortController()
    const cancelTimeout = clock.setTimeout(() => controller.abort(), TIMEOUT_MS)
    try {
      const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal })
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) }
    } catch (cause) {
      throw new SignerUnreachableError(`${init.method} ${url} got no response`, { cause })
    } finally {
      cancelTimeout()
    }
  }

  async function fetchBody(init: RequestInit): Promise<Uint8Array> {
    const { status, body } = await sendRequest(init)
    if (status !== 200) throw new Error(`${init.method} ${url} returned ${status}; expected 200`)
    return body
  }

  return {
    fetchIdentity: async () =>
      identitySchema.validate(JSON.parse(strFromU8(await fetchBody({ method: 'GET' })))),
    fetchSignature: (manifest) =>
      fetchBody({
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: manifest,
      }),
  }
}
