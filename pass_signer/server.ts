import { createServer, type IncomingMessage, type Server } from 'node:http'
import { text as readText } from 'node:stream/consumers'
import type { Credentials } from './credentials'
import { isValidManifest, signManifest } from './manifest'
import { createRateLimiter, WINDOW_SECONDS } from './rate_limiter'

const MAX_BODY_BYTES = 2048
const REQUEST_TIMEOUT_MS = 10_000

export interface ServerOptions {
  credentials: Credentials
  /** The reverse proxies in front of the server, each of which appends to `X-Forwarded-For`. */
  proxyCount?: number
  getTime?(): number
}

interface Reply {
  status: number
  body: string | Buffer
  headers?: Record<string, string | number>
}

export function createSignerServer({
  credentials,
  proxyCount = 0,
  getTime = Date.now,
}: ServerOptions): Server {
  const admitRequest = createRateLimiter(getTime)

  async function handleSigningRequest(request: IncomingMessage): Promise<Reply> {
    if (!admitRequest(getClientAddress(request, proxyCount))) {
      return {
        status: 429,
        body: 'Rate limit exceeded',
        headers: { 'Retry-After': WINDOW_SECONDS },
      }
    }

    // Node reads no more of a body than its declared length.
    const contentLength = request.headers['content-length']
    if (contentLength === undefined) return { status: 411, body: 'Content-Length is required' }
    if (Number(contentLength) > MAX_BODY_BYTES) {
      return { status: 413, body: `Content-Length exceeds ${MAX_BODY_BYTES}` }
    }

    const manifest = await readText(request)
    if (!isValidManifest(manifest)) return { status: 400, body: 'The body is not a pass manifest' }
    if (getTime() > credentials.certificate.validity.notAfter.getTime()) {
      return { status: 503, body: 'The signing certificate has expired' }
    }

    const headers = { 'Content-Type': 'application/pkcs7-signature' }
    return { status: 200, body: signManifest(manifest, credentials), headers }
  }

  async function handleRequest(request: IncomingMessage): Promise<Reply> {
    if (request.method === 'POST') return handleSigningRequest(request)
    if (request.method !== 'GET') {
      return { status: 405, body: 'Expected GET or POST', headers: { Allow: 'GET, POST' } }
    }
    const headers = { 'Content-Type': 'application/json' }
    return { status: 200, body: JSON.stringify(credentials.identity), headers }
  }

  return createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, async (request, response) => {
    const { status, body, headers } = await handleRequest(request).catch(handleError)
    response.writeHead(status, {
      'Content-Type': 'text/plain',
      'Cache-Control': 'no-store',
      // Otherwise Node would drain the unread body of a refused request.
      Connection: 'close',
      ...headers,
    })
    response.end(body)
  })
}

function handleError(error: unknown): Reply {
  console.error(error)
  return { status: 500, body: 'Signing failed' }
}

/** Counts from the right, because the client controls the header's earlier entries. */
function getClientAddress(
  { headersDistinct, socket }: IncomingMessage,
  proxyCount: number,
): string {
  const peerAddress = socket.remoteAddress ?? ''
  const forwardedAddresses = headersDistinct['x-forwarded-for']?.join(',').split(',') ?? []
  return [...forwardedAddresses, peerAddress].at(-1 - proxyCount)?.trim() ?? peerAddress
}
