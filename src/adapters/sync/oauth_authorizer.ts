import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  refreshAsync,
  TokenError,
  type TokenResponse,
} from 'expo-auth-session'
import type { TokenCredentials } from '@/domain/sync/cloud_account'
import { SyncError } from '@/domain/sync/sync_error'
import type { Clock } from '@/ports/device/clock'
import type { Authorizer } from '@/ports/sync/sync_ports'
import { BASE_TIMEOUT_MS } from './http_client'

const SCOPES = ['openid', 'profile', 'email', 'offline_access']
/** Applies when the issuer omits `expires_in`. */
const DEFAULT_TOKEN_LIFETIME_SECONDS = 300

interface OAuthConfig {
  issuer: string
  clientId: string
  redirectUri: string
  serverUrl: string
}

/** The authorization code flow with PKCE, as a public client. */
export function createOAuthAuthorizer(
  clock: Clock,
  { issuer, clientId, redirectUri, serverUrl }: OAuthConfig,
): Authorizer {
  /** expo-auth-session takes no abort signal, so a late response is ignored instead. */
  function awaitResponse<Response>(request: Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.setTimeout(
        () => reject(new SyncError('unreachable', `no OAuth response in ${BASE_TIMEOUT_MS} ms`)),
        BASE_TIMEOUT_MS,
      )
      request.finally(cancelTimeout).then(resolve, (error) => reject(classifyError(error)))
    })
  }

  function toCredentials(tokens: TokenResponse): TokenCredentials {
    const { accessToken, refreshToken, expiresIn = DEFAULT_TOKEN_LIFETIME_SECONDS } = tokens
    return { kind: 'token', accessToken, refreshToken, expiresAt: clock.now() + expiresIn * 1000 }
  }

  return {
    serverUrl,

    async signIn() {
      const discovery = await awaitResponse(fetchDiscoveryAsync(issuer))
      // OpenID Connect grants `offline_access` only with a consent prompt.
      const prompt = Prompt.Consent
      const request = new AuthRequest({ clientId, redirectUri, scopes: SCOPES, prompt })
      const result = await request.promptAsync(discovery)
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new SyncError('refused', `authorization returned ${result.error?.code}`)
      }
      if (result.type !== 'success') return null

      const code = result.params.code ?? ''
      const extraParams = { code_verifier: request.codeVerifier ?? '' }
      const exchange = exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)
      return toCredentials(await awaitResponse(exchange))
    },

    async refreshTokens(refreshToken) {
      const discovery = await awaitResponse(fetchDiscoveryAsync(issuer))
      const tokens = await awaitResponse(refreshAsync({ clientId, refreshToken }, discovery))
      return { ...toCredentials(tokens), refreshToken: tokens.refreshToken ?? refreshToken }
    },
  }
}

function classifyError(cause: unknown): SyncError {
  if (!(cause instanceof TokenError)) {
    return new SyncError('unreachable', 'the OAuth request failed', { cause })
  }
  const problem = cause.code === 'invalid_grant' ? 'signedOut' : 'refused'
  return new SyncError(problem, `the token endpoint returned ${cause.code}`)
}
