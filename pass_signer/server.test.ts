import { createThrowawayPems, startLocalSigner } from '../scripts/export_samples/throwaway_signer'

const PEMS = createThrowawayPems()
const DIGEST = 'a'.repeat(40)
const MANIFEST = { 'pass.json': DIGEST, 'icon.png': DIGEST }

let server

beforeEach(async () => {
  server = await startLocalSigner(PEMS, { proxyCount: 1 })
})

afterEach(() => server.close())

async function postBody(body, forwardedFor = 'client-a') {
  const headers = { 'X-Forwarded-For': forwardedFor }
  return (await fetch(server.url, { method: 'POST', body, headers, duplex: 'half' })).status
}

async function exhaustRateLimit() {
  for (let index = 0; index < 10; index += 1) await postBody('')
}

it('serves the identifiers of its certificate', async () => {
  const response = await fetch(server.url)

  expect(await response.json()).toEqual({
    passTypeIdentifier: 'pass.app.tailkeep.sample',
    teamIdentifier: 'SAMPLETEAM',
  })
})

it('accepts a well-formed manifest', async () => {
  expect(await postBody(JSON.stringify(MANIFEST))).toBe(200)
})

it.each([
  ['an empty body', ''],
  ['text that is not JSON', 'Biscuit'],
  ['null', 'null'],
  ['an array', '[]'],
  ['a manifest without pass.json', JSON.stringify({ 'icon.png': DIGEST })],
  ['an unknown file name', JSON.stringify({ ...MANIFEST, 'strip.png': DIGEST })],
  ['a value that is not a digest', JSON.stringify({ ...MANIFEST, 'logo.png': 'Biscuit' })],
  ['a digest inside an array', JSON.stringify({ ...MANIFEST, 'logo.png': [DIGEST] })],
  ['a repeated key', JSON.stringify(MANIFEST).replace('{', '{"pass.json":"Biscuit",')],
])('refuses %s', async (_, body) => {
  expect(await postBody(body)).toBe(400)
})

it('refuses a body over 2,048 bytes', async () => {
  expect(await postBody(' '.repeat(2049))).toBe(413)
})

it('refuses a body of undeclared length', async () => {
  expect(await postBody(new Blob([JSON.stringify(MANIFEST)]).stream())).toBe(411)
})

it('refuses other methods', async () => {
  expect((await fetch(server.url, { method: 'DELETE' })).status).toBe(405)
})

it.each([
  ['client-a', 429],
  ['client-b', 200],
  ['client-b, client-a', 429],
])(
  'after ten requests from client-a answers "%s" with %i',
  async (forwardedFor, expectedStatus) => {
    await exhaustRateLimit()

    expect(await postBody(JSON.stringify(MANIFEST), forwardedFor)).toBe(expectedStatus)
  },
)
