import type { Credentials } from '@/domain/sync/cloud_account'
import { SyncError } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import { createTaskQueue } from '../common/task_queue'

const STORAGE_KEY = 'cloud-credentials'
const REFRESH_MARGIN_MS = 60_000

export interface CredentialStore {
  hasCredentials(): Promise<boolean>
  /** Refreshes a token that is about to expire. Rejects with `signedOut` when there is none. */
  getCredentials(): Promise<Credentials>
  /** Makes the next `getCredentials` refresh the token. Returns false without a refresh token. */
  expireAccessToken(): Promise<boolean>
  saveCredentials(credentials: Credentials): Promise<void>
  clearCredentials(): Promise<void>
}

export function createCredentialStore({
  secureStorage,
  authorizer,
  clock,
}: Ports): CredentialStore {
  // An issuer that rotates refresh tokens revokes the grant when one is used twice.
  const enqueue = createTaskQueue()

  function writeCredentials(credentials: Credentials): Promise<void> {
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials))
  }

  async function readCredentials(): Promise<Credentials | null> {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null')
  }

  async function readFreshCredentials(): Promise<Credentials> {
    const credentials = await readCredentials()
    if (!credentials) throw new SyncError('signedOut', 'secure storage holds no credentials')
    if (credentials.kind === 'password' || !credentials.refreshToken) return credentials
    if (!authorizer || clock.now() < credentials.expiresAt - REFRESH_MARGIN_MS) return credentials

    const tokens = await authorizer.refreshTokens(credentials.refreshToken)
    await writeCredentials(tokens)
    return tokens
  }

  async function expireAccessToken(): Promise<boolean> {
    const credentials = await readCredentials()
    if (credentials?.kind !== 'token' || !credentials.refreshToken) return false
    await writeCredentials({ ...credentials, expiresAt: 0 })
    return true
  }

  return {
    hasCredentials: async () => (await readCredentials()) !== null,
    getCredentials: () => enqueue(readFreshCredentials),
    expireAccessToken: () => enqueue(expireAccessToken),
    saveCredentials: (credentials) => enqueue(() => writeCredentials(credentials)),
    clearCredentials: () => enqueue(() => secureStorage.removeItem(STORAGE_KEY)),
  }
}
