import type { Tier } from '@/domain/access/entitlement'
import type { Timestamp } from '@/domain/calendar/calendar_date'
import type { Invitation } from '@/domain/family/share'
import { getOwnVaultPath, type CloudAccount, type Credentials } from '@/domain/sync/cloud_account'
import { isSyncError, SyncError } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import type { CloudSession } from '@/ports/sync/sync_ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import { createDeviceStore, type DeviceStore } from '../common/device_store'
import { createTaskQueue } from '../common/task_queue'
import { createCredentialStore, type CredentialStore } from './credential_store'
import { INITIAL_PROGRESS, type SyncProgress } from './sync_progress'

export interface ConnectionState {
  /** Stays set while the user is signed out. */
  account?: CloudAccount
  /** What the user signed in with, to fill in the form next time. */
  login?: { address: string; username: string }
  /** The remote vault that the personal vault may be uploaded to. */
  personalVaultId?: string
  /** The accepted invitation. It is set for as long as this device stores that vault. */
  family?: Invitation
  /** The pets that this device has added to the family's vault. */
  addedPetIds?: string[]
  lastSyncedAt?: Timestamp
  /** This device's tier at its last sync of the personal vault. */
  previousTier?: Tier
}

export interface AccountSession extends CloudSession {
  account: CloudAccount
  /** The store of the account's own vault. */
  ownStore: SyncStore
}

/** Runs `task` through `CloudConnection.runChange`, then starts a sync. */
export type ApplyChange = (task: () => Promise<void>) => Promise<void>

/** This device's cloud account, and the mutex between transfers and account changes. */
export class CloudConnection {
  readonly store: DeviceStore<ConnectionState>
  readonly progress: DeviceStore<SyncProgress>
  readonly credentials: CredentialStore
  private readonly enqueue = createTaskQueue()
  private transferController = new AbortController()

  constructor(private readonly ports: Ports) {
    this.store = createDeviceStore<ConnectionState>(ports.storage, 'cloud', {})
    this.progress = createDeviceStore(ports.storage, 'sync-progress', INITIAL_PROGRESS)
    this.credentials = createCredentialStore(ports)
  }

  /** Runs `task` while the account and the open vault stay the same. `signal` aborts it. */
  runTransfer<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => task(this.transferController.signal))
  }

  /**
   * Aborts the transfers in progress, waits for them to end, then runs `task`. Every change of the
   * account or the open vault goes through here, so no pull or push can write to another vault.
   */
  runChange(task: () => Promise<void>): Promise<void> {
    this.transferController.abort()
    return this.enqueue(() => {
      this.transferController = new AbortController()
      return task()
    })
  }

  /**
   * After a 401, `task` runs once more if the token can be refreshed. Otherwise the credentials are
   * erased, because repeated failures lock the account.
   */
  async runInSession<Result>(
    task: (session: AccountSession) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const { account } = this.store.getState()
    // Checked outside the `try`, whose handler would erase a sign-in that is just being stored.
    if (!account || !(await this.credentials.hasCredentials())) {
      throw new SyncError('signedOut', 'no account with credentials is connected')
    }
    const session = this.openSession(account, signal)
    try {
      return await task(session).catch(async (error) => {
        if (!this.isUnauthorized(error, account)) throw error
        if (!(await this.credentials.expireAccessToken())) throw error
        return task(session)
      })
    } catch (error) {
      if (this.isUnauthorized(error, account)) await this.credentials.clearCredentials()
      throw error
    }
  }

  private openSession(account: CloudAccount, signal?: AbortSignal): AccountSession {
    const getCredentials = (): Promise<Credentials> => this.getCredentials(account)
    const session = this.ports.cloud.openSession(account, { getCredentials, signal })
    return { ...session, account, ownStore: session.openStore(getOwnVaultPath(account)) }
  }

  /** A screen's session can outlive `account`, and must not send the next account's password. */
  private async getCredentials(account: CloudAccount): Promise<Credentials> {
    const credentials = await this.credentials.getCredentials()
    if (account === this.store.getState().account) return credentials
    throw new SyncError('signedOut', 'the account of this session was replaced')
  }

  private isUnauthorized(error: unknown, account: CloudAccount): boolean {
    return isSyncError(error, 'signedOut') && account === this.store.getState().account
  }
}
