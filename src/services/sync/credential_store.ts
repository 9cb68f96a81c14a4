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

  async function readFreshCredentials(): Promise<Credentials> {
    const json = await secureStorage.getItem(STORAGE_KEY)
    if (!json) throw new SyncError('signedOut', 'secure storage holds no credentials')
    const credentials: Credentials = JSON.parse(json)
    if (
      credentials.kind === 'password' ||
      clock.now() < credentials.expiresAt - REFRESH_MARGIN_MS
    ) {
      return credentials
    }
    if (!authorizer || !credentials.refreshToken) return credentials

    const tokens = await authorizer.refreshTokens(credentials.refreshToken)
    await writeCredentials(tokens)
    return tokens
  }

  return {
    hasCredentials: async () => (await secureStorage.getItem(STORAGE_KEY)) !== null,
    getCredentials: () => enqueue(readFreshCredentials),
    saveCredentials: (credentials) => enqueue(() => writeCredentials(credentials)),
    clearCredentials: () => enqueue(() => secureStorage.removeItem(STORAGE_KEY)),
  }
}
