import { openAuthSessionAsync } from 'expo-web-browser'
import { createSyncAdapters } from '@/adapters/sync/sync_adapters'
import { createDeviceFakes } from '../fakes/device_fakes'
import { startLoopbackServer } from '../support/cloud_servers/loopback_server'
import { completeBrowserSignIn, startOidcServer } from '../support/cloud_servers/oidc_server'

// expo-auth-session runs unchanged. Only the native modules below it are replaced.
jest.mock('react-native', () => ({ Platform: { select: (options) => options.default } }))
jest.mock('expo-application', () => ({ applicationId: 'app.tailkeep' }))
jest.mock('expo-constants', () => ({}))
jest.mock('expo-linking', () => ({}))
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-modules-core', () => ({
  CodedError: class extends Error {
    constructor(code, message) {
      super(message)
      this.code = code
    }
  },
}))
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto')
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  }
})

const REDIRECT_URI = 'app.tailkeep:/oauth'

let issuer
let device
let authorizer

function createAuthorizer(oauthIssuer) {
  const config = { oauthIssuer, oauthClientId: 'tailkeep' }
  return createSyncAdapters(device, config).authorizer
}

function mockBrowser(getReturnUrl) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: await getReturnUrl(url),
  }))
}

async function fetchSubject({ accessToken }) {
  const headers = { Authorization: `Bearer ${accessToken}` }
  const response = await fetch(`${issuer.url}/me`, { headers })
  return (await response.json()).sub
}

beforeAll(async () => {
  globalThis.__DEV__ = false
  issuer = await startOidcServer(REDIRECT_URI)
})

beforeEach(() => {
  device = createDeviceFakes()
  authorizer = createAuthorizer(issuer.url)
  mockBrowser(completeBrowserSignIn)
})

afterAll(() => issuer.stop())

describe('sign-in against oidc-provider, which requires PKCE', () => {
  it('returns a token that the issuer accepts', async () => {
    expect(await fetchSubject(await authorizer.signIn())).toBe('jordan')
  })

  it("counts the token's lifetime on the device's clock", async () => {
    const { expiresAt } = await authorizer.signIn()

    expect(expiresAt).toBe(device.clock.now() + 600_000)
  })

  it('returns null when the user closes the browser', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })

    expect(await authorizer.signIn()).toBeNull()
  })

  it('returns null when the user declines', async () => {
    mockBrowser((url) => completeBrowserSignIn(url, { isApproved: false }))

    expect(await authorizer.signIn()).toBeNull()
  })

  it('rejects a redirect with another state', async () => {
    mockBrowser(async (url) => (await completeBrowserSignIn(url)).replace('state=', 'state=x'))

    await expect(authorizer.signIn()).rejects.toMatchObject({ problem: 'refused' })
  })

  it('is not offered when the build has no issuer', () => {
    expect(createAuthorizer(undefined)).toBeUndefined()
  })
})

describe('token refresh', () => {
  it('returns a token that the issuer accepts', async () => {
    const { refreshToken } = await authorizer.signIn()

    expect(await fetchSubject(await authorizer.refreshTokens(refreshToken))).toBe('jordan')
  })

  it('returns the rotated refresh token', async () => {
    const { refreshToken } = await authorizer.signIn()
    const rotated = await authorizer.refreshTokens(refreshToken)

    expect(await fetchSubject(await authorizer.refreshTokens(rotated.refreshToken))).toBe('jordan')
  })

  it('reports a spent refresh token as signed out', async () => {
    const { refreshToken } = await authorizer.signIn()
    await authorizer.refreshTokens(refreshToken)

    await expect(authorizer.refreshTokens(refreshToken)).rejects.toMatchObject({
      problem: 'signedOut',
    })
  })

  it('reports an issuer that does not answer as unreachable', async () => {
    const server = await startLoopbackServer(() => undefined)
    const refresh = createAuthorizer(server.url).refreshTokens('token').finally(server.stop)

    device.clock.advanceBy(60_000)

    await expect(refresh).rejects.toMatchObject({ problem: 'unreachable' })
  })
})
