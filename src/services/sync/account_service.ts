import { getOwnVaultPath, type CloudAccount, type Credentials } from '@/domain/sync/cloud_account'
import { parseServerAddress, type ConnectFormValues } from '@/domain/sync/server_address'
import { SetupError } from '@/domain/sync/sync_error'
import type { Ports } from '@/ports/ports'
import type { CloudSession } from '@/ports/sync/sync_ports'
import type { SyncStore } from '@/ports/sync/sync_store'
import type { CoreServices } from '../core_services'
import type { ApplyChange, CloudConnection } from './cloud_connection'
import { INITIAL_PROGRESS } from './sync_progress'

/** No method here changes or deletes a local record. */
export interface AccountService {
  connectWithPassword(values: ConnectFormValues): Promise<void>
  /** Returns false when the user cancels. */
  connectInBrowser(): Promise<boolean>
  /** The user's consent to combine with a different vault, or to recreate a missing one. */
  confirmUpload(): Promise<void>
  /** Keeps the account, so changes queue until the user signs in again. */
  signOut(): Promise<void>
  /** Returns the personal vault to the state of a device that was never connected. */
  forgetAccount(): Promise<void>
}

export function createAccountService(
  { cloud, authorizer, cryptography }: Ports,
  { vault, settings }: CoreServices,
  connection: CloudConnection,
  applyChange: ApplyChange,
): AccountService {
  function isPersonalVaultOpen(): boolean {
    return settings.getState().openVault.role === 'owner'
  }

  /** Lets the personal vault sync with `store`, whose vault is `remoteId` or does not exist yet. */
  async function linkVault(store: SyncStore, remoteId: string | undefined): Promise<void> {
    // Reusing the id lets the user's other devices resume without a question.
    const personalVaultId =
      remoteId ?? connection.store.getState().personalVaultId ?? cryptography.createUuid()
    await connection.progress.update(INITIAL_PROGRESS)
    await connection.store.update({ personalVaultId })
    await store.createVault(personalVaultId)
  }

  /** Another server can have the same `userId`, and the family's server can change its address. */
  async function isMemberAccount(account: CloudAccount, session: CloudSession): Promise<boolean> {
    const { account: memberAccount, family } = connection.store.getState()
    if (!family || account.userId !== memberAccount?.userId) return false
    if (account.filesUrl === memberAccount.filesUrl) return true
    return (await session.openStore(family.path).readVaultId()) === family.vaultId
  }

  async function connectAccount(addressText: string, credentials: Credentials): Promise<void> {
    const address = parseServerAddress(addressText)
    if (!address) throw new SetupError('notWebDav')
    const account = await cloud.findAccount(address, credentials)
    const session = cloud.openSession(account, { getCredentials: async () => credentials })
    const username = credentials.kind === 'password' ? credentials.username : account.userId

    await applyChange(async () => {
      if (isPersonalVaultOpen()) {
        const vaultPath = getOwnVaultPath(account)
        await assertNotReceivedShare(session, vaultPath)
        const store = session.openStore(vaultPath)
        const remoteId = await store.readVaultId()
        // Otherwise sync compares the ids, and waits for `confirmUpload` when they differ.
        if (!remoteId || vault.getAllRecords().length === 0) await linkVault(store, remoteId)
      } else if (!(await isMemberAccount(account, session))) {
        throw new SetupError('differentAccount')
      }
      // In this order an interruption never leaves one server's password stored for another.
      await connection.credentials.clearCredentials()
      await connection.store.update({ account, login: { address, username } })
      await connection.credentials.saveCredentials(credentials)
    })
  }

  return {
    connectWithPassword: ({ address, username, password }) =>
      connectAccount(address, {
        kind: 'password',
        username: username.trim(),
        password: password.trim(),
      }),

    async connectInBrowser() {
      if (!authorizer) throw new Error('authorizer is undefined; OAUTH_ISSUER is not set')
      const tokens = await authorizer.signIn()
      if (tokens) await connectAccount(authorizer.serverUrl, tokens)
      return tokens !== null
    },

    confirmUpload: () =>
      applyChange(() =>
        connection.runInSession(async (session) => {
          await assertNotReceivedShare(session, getOwnVaultPath(session.account))
          await linkVault(session.ownStore, await session.ownStore.readVaultId())
        }),
      ),

    signOut: () => applyChange(connection.credentials.clearCredentials),

    forgetAccount: () =>
      applyChange(async () => {
        if (!isPersonalVaultOpen()) throw new Error('openVault.role is not owner')
        await connection.credentials.clearCredentials()
        await connection.progress.update(INITIAL_PROGRESS)
        await connection.store.update({
          account: undefined,
          login: undefined,
          lastSyncedAt: undefined,
        })
      }),
  }
}

/** A personal vault in a directory that another user owns would be readable by that user. */
async function assertNotReceivedShare(session: CloudSession, vaultPath: string): Promise<void> {
  const shares = await session.listReceivedShares().catch((error) => {
    if (error instanceof SetupError) return []
    throw error
  })
  if (shares.some(({ path }) => path === vaultPath)) throw new SetupError('directoryNotOwned')
}
