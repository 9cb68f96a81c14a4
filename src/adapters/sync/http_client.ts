import { strFromU8, strToU8 } from 'fflate'
import type { Credentials } from '@/domain/sync/cloud_account'
import { SyncError, type SyncProblem } from '@/domain/sync/sync_error'
import type { Clock } from '@/ports/device/clock'
import type { SessionOptions } from '@/ports/sync/sync_ports'

export const BASE_TIMEOUT_MS = 30_000
/** A transfer slower than 20 kB a second times out. */
const MIN_BYTES_PER_MS = 20

const PROBLEMS_BY_STATUS: Record<number, SyncProblem> = {
  401: 'signedOut',
  404: 'vaultMissing',
  408: 'unreachable',
  409: 'vaultMissing',
  413: 'fileTooLarge',
  423: 'unreachable',
  429: 'unreachable',
  507: 'storageFull',
}

interface HttpRequest {
  method: string
  url: string
  headers?: Record<string, string>
  body?: Uint8Array
  /** The expected size of the response in bytes. */
  responseSize?: number
}

export interface HttpResponse {
  method: string
  status: number
  isOk: boolean
  body: Uint8Array
}

export type SendRequest = (request: HttpRequest) => Promise<HttpResponse>

export function createHttpClient(
  clock: Clock,
  { getCredentials, signal }: SessionOptions,
): SendRequest {
  return async ({ method, url, headers, body, responseSize = 0 }) => {
    const authorization = formatAuthorization(await getCredentials())
    const controller = new AbortController()
    const abortRequest = (): void => controller.abort()
    const timeoutMs = BASE_TIMEOUT_MS + ((body?.length ?? 0) + responseSize) / MIN_BYTES_PER_MS
    const cancelTimeout = clock.setTimeout(abortRequest, timeoutMs)
    signal?.addEventListener('abort', abortRequest)
    if (signal?.aborted) abortRequest()
    try {
      const response = await fetch(url, {
        method,
        headers: {
          ...headers,
          Authorization: authorization,
          'Cache-Control': 'no-cache, no-store',
        },
        body: body as Uint8Array<ArrayBuffer> | undefined,
        // A session cookie would outlive a revoked password, and a redirect could leave HTTPS.
        credentials: 'omit',
        redirect: 'manual',
        signal: controller.signal,
      })
      const responseBody = new Uint8Array(await response.arrayBuffer())
      return { method, status: response.status, isOk: response.ok, body: responseBody }
    } catch (cause) {
      throw new SyncError('unreachable', `${method} got no complete response`, { cause })
    } finally {
      cancelTimeout()
      signal?.removeEventListener('abort', abortRequest)
    }
  }
}

/** The message omits the URL, because it can reach the crash log. */
export function toSyncError({ method, status }: HttpResponse): SyncError {
  const problem = PROBLEMS_BY_STATUS[status] ?? (status >= 500 ? 'unreachable' : 'refused')
  return new SyncError(problem, `${method} returned status ${status}`)
}

/** Throws for a response that says nothing about its URL: rejected credentials, or an outage. */
export function assertServerAvailable(response: HttpResponse): void {
  const error = toSyncError(response)
  if (error.problem === 'signedOut' || error.problem === 'unreachable') throw error
}

function formatAuthorization(credentials: Credentials): string {
  if (credentials.kind === 'token') return `Bearer ${credentials.accessToken}`
  // `btoa` takes one character per byte, so the UTF-8 bytes are read as Latin-1.
  const utf8Bytes = strToU8(`${credentials.username}:${credentials.password}`)
  return `Basic ${btoa(strFromU8(utf8Bytes, true))}`
}
