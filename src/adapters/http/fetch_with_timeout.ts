import type { Clock } from '@/ports/device/clock'

export interface HttpRequest {
  method: string
  url: string
  headers?: Record<string, string>
  body?: string | Uint8Array
}

export interface HttpResponse {
  method: string
  status: number
  isOk: boolean
  body: Uint8Array
}

interface FetchOptions {
  clock: Clock
  /** Covers the request and the whole response body. */
  timeoutMs: number
  signal?: AbortSignal
}

export class HttpTimeoutError extends Error {}

/** Resolves on any status, and rejects when no complete response arrives. */
export async function fetchWithTimeout(
  request: HttpRequest,
  { clock, timeoutMs, signal }: FetchOptions,
): Promise<HttpResponse> {
  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const cancelTimeout = clock.setTimeout(abortRequest, timeoutMs)
  signal?.addEventListener('abort', abortRequest)
  if (signal?.aborted) abortRequest()
  try {
    return await fetchResponse(request, controller.signal)
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted
    throw hasTimedOut ? new HttpTimeoutError(`${request.method} exceeded ${timeoutMs} ms`) : error
  } finally {
    cancelTimeout()
    signal?.removeEventListener('abort', abortRequest)
  }
}

async function fetchResponse(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
  const { method, url } = request
  const response = await fetch(url, {
    method,
    headers: { ...request.headers, 'Cache-Control': 'no-cache, no-store' },
    body: request.body as BodyInit | undefined,
    // A session cookie would outlive a revoked password.
    credentials: 'omit',
    // A redirect could leave HTTPS, or reach an address that the user has not approved.
    redirect: 'manual',
    signal,
  })
  // On Android, `arrayBuffer` resolves with a prefix after an abort or a lost connection.
  const body = new Uint8Array(await response.arrayBuffer())
  if (signal.aborted || isTruncated(body, response.headers)) {
    throw new Error(`The response to ${method} ended after ${body.length} bytes`)
  }
  return { method, status: response.status, isOk: response.ok, body }
}

function isTruncated(body: Uint8Array, headers: Headers): boolean {
  return !headers.has('Content-Encoding') && body.length < Number(headers.get('Content-Length'))
}
