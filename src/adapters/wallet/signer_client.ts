import { strFromU8 } from 'fflate'
import * as yup from 'yup'
import { SignerUnreachableError } from '@/domain/wallet/card_status'
import type { PassIdentity } from '@/domain/wallet/pass_definition'
import type { Clock } from '@/ports/device/clock'
import { fetchWithTimeout, type HttpRequest } from '../http/fetch_with_timeout'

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
  async function fetchBody(request: HttpRequest): Promise<Uint8Array> {
    const options = { clock, timeoutMs: TIMEOUT_MS }
    const { method, status, body } = await fetchWithTimeout(request, options).catch((cause) => {
      throw new SignerUnreachableError(`${request.method} ${url} got no response`, { cause })
    })
    if (status !== 200) throw new Error(`${method} ${url} returned ${status}; expected 200`)
    return body
  }

  return {
    fetchIdentity: async () =>
      identitySchema.validate(JSON.parse(strFromU8(await fetchBody({ method: 'GET', url })))),
    fetchSignature: (manifest) =>
      fetchBody({
        method: 'POST',
        url,
        headers: { 'Content-Type': 'application/json' },
        body: manifest,
      }),
  }
}
