import { gzipSync } from 'node:zlib'
import { fetchWithTimeout, HttpTimeoutError } from '@/adapters/http/fetch_with_timeout'
import { FakeClock } from '../fakes/fake_clock'
import { startLoopbackServer } from '../support/cloud_servers/loopback_server'

const TIMEOUT_MS = 1000

const clock = new FakeClock(0)
const handleRequest = jest.fn()
let server

beforeEach(async () => {
  server = await startLoopbackServer(handleRequest.mockReset())
})

afterEach(() => {
  jest.restoreAllMocks()
  server.stop()
})

function sendRequest(signal) {
  const request = { method: 'GET', url: server.url }
  return fetchWithTimeout(request, { clock, timeoutMs: TIMEOUT_MS, signal })
}

it('times out when the server does not answer', async () => {
  const response = sendRequest()

  clock.advanceBy(TIMEOUT_MS)

  await expect(response).rejects.toBeInstanceOf(HttpTimeoutError)
})

it("does not report the caller's abort as a timeout", async () => {
  await expect(sendRequest(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' })
})

it('accepts a compressed body that is shorter than its Content-Length', async () => {
  const body = gzipSync('ok')
  const headers = { 'Content-Encoding': 'gzip', 'Content-Length': body.length }
  handleRequest.mockImplementation((_, response) => response.writeHead(200, headers).end(body))

  expect((await sendRequest()).body).toHaveLength(2)
})

describe('when fetch resolves with a prefix of the body, as on Android', () => {
  it('rejects after a lost connection', async () => {
    const response = new Response('abc', { headers: { 'Content-Length': '10' } })
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response)

    await expect(sendRequest()).rejects.toThrow('ended after 3 bytes')
  })

  it('rejects after the timeout', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('abc'))
    const response = sendRequest()

    clock.advanceBy(TIMEOUT_MS)

    await expect(response).rejects.toBeInstanceOf(HttpTimeoutError)
  })
})
