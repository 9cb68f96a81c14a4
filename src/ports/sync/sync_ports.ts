import type { ReceivedShare } from '@/domain/family/share'
import type { CloudAccount, Credentials, TokenCredentials } from '@/domain/sync/cloud_account'
import type { SyncStore } from './sync_store'

export interface SessionOptions {
  /** Called before each request, so that a token can be refreshed during a long sync. */
  getCredentials(): Promise<Credentials>
  signal?: AbortSignal
}

export interface CloudSession {
  openStore(vaultPath: string): SyncStore
  listReceivedShares(): Promise<ReceivedShare[]>
}

export interface Cloud {
  /** Checks `credentials`, and finds the account's endpoints from any URL on its server. */
  findAccount(address: string, credentials: Credentials): Promise<CloudAccount>
  openSession(account: CloudAccount, options: SessionOptions): CloudSession
}

/** Sign-in through the system browser. */
export interface Authorizer {
  /** The server that accepts the tokens. */
  serverUrl: string
  /** Returns null when the user cancels. */
  signIn(): Promise<TokenCredentials | null>
  /** Rejects with the problem `signedOut` when the grant has ended. */
  refreshTokens(refreshToken: string): Promise<TokenCredentials>
}

export interface SyncPorts {
  cloud: Cloud
  /** Undefined when the build configures no OAuth issuer. */
  authorizer?: Authorizer
}
