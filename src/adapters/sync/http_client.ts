import { strFromU8, strToU8 } from 'fflate'
import type { Credentials } from '@/domain/sync/cloud_account'
import { SyncError, type SyncProblem } from '@/domain/sync/sync_error'
import type { Clock } from '@/ports/device/clock'
import type { SessionOptions } from '@/ports/sync/sync_ports'
import { fetchWithTimeout, type HttpRequest, type HttpResponse } from '../http/fetch_with_timeout'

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

/** `responseSize` is the expected size of the response in bytes, which extends the timeout. */
export type SendRequest = (request: HttpRequest, responseSize?: number) => Promise<HttpResponse>

export function createHttpClient(
  clock: Clock,
  { getCredentials, signal }: SessionOptions,
): SendRequest {
  return async (request, responseSize = 0) => {
    const authorization = formatAuthorization(await getCredentials())
    const headers = { ...request.headers, Authorization: authorization }
    const transferSize = (request.body?.length ?? 0) + responseSize
    const timeoutMs = BASE_TIMEOUT_MS + transferSize / MIN_BYTES_PER_MS
    try {
      return await fetchWithTimeout({ ...request, headers }, { clock, timeoutMs, signal })
    } catch (cause) {
      throw new SyncError('unreachable', `${request.method} got no complete response`, { cause })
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
