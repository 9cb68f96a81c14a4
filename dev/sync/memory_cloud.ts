import type { CloudDrive } from '@/adapters/sync/cloud_drive'
import { createDriveSession } from '@/adapters/sync/drive_session'
import type { ShareApi } from '@/adapters/sync/ocs_share_api'
import type { CloudAccount, Credentials, TokenCredentials } from '@/domain/sync/cloud_account'
import { SetupError, SyncError } from '@/domain/sync/sync_error'
import type { Clock } from '@/ports/device/clock'
import type { Cryptography } from '@/ports/device/cryptography'
import type { Authorizer, Cloud, CloudSession, SessionOptions } from '@/ports/sync/sync_ports'
import type { MemoryServer } from './memory_server'
import { authenticateUser, PLAIN_SERVER_URL, TEST_SERVER_URL } from './test_logins'

const TOKEN_LIFETIME_MS = 3_600_000

export interface CloudRequest {
  operation: keyof CloudDrive | 'findAccount' | 'callShareApi'
  path?: string
  content?: Uint8Array
}

/** One device's access to `server`. It uses the production file format, without HTTP. */
export class MemoryCloud implements Cloud {
  constructor(
    readonly server: MemoryServer,
    private readonly cryptography: Cryptography,
  ) {}

  findAccount(address: string, credentials: Credentials): Promise<CloudAccount> {
    return this.sendRequest({ operation: 'findAccount' }, async () => {
      const { origin } = new URL(address)
      if (origin !== TEST_SERVER_URL && origin !== PLAIN_SERVER_URL) {
        throw new SetupError('notWebDav')
      }
      const user = authenticateUser(credentials)
      if (!user) throw new SyncError('signedOut', 'the credentials match no test login')
      return { ...user, filesUrl: origin, ocsUrl: origin === TEST_SERVER_URL ? origin : undefined }
    })
  }

  openSession(account: CloudAccount, { getCredentials, signal }: SessionOptions): CloudSession {
    const drive = this.server.openDrive(account.userId)
    const shareApi = this.server.openShareApi(account.userId)

    const sendRequest: MemoryCloud['sendRequest'] = async (request, respond) => {
      await getCredentials()
      if (signal?.aborted) throw new SyncError('unreachable', `${request.operation} was aborted`)
      return this.sendRequest(request, respond)
    }

    async function callShareApi<Result>(respond: () => Promise<Result>): Promise<Result> {
      if (!account.ocsUrl) throw new SetupError('sharingUnsupported')
      return sendRequest({ operation: 'callShareApi' }, respond)
    }

    const remoteDrive: CloudDrive = {
      listDirectory: (path) =>
        sendRequest({ operation: 'listDirectory', path }, () => drive.listDirectory(path)),
      readFile: (path) => sendRequest({ operation: 'readFile', path }, () => drive.readFile(path)),
      writeFile: (path, content) =>
        sendRequest({ operation: 'writeFile', path, content }, () =>
          drive.writeFile(path, content),
        ),
      deleteFile: (path) =>
        sendRequest({ operation: 'deleteFile', path }, () => drive.deleteFile(path)),
      createDirectory: (path) =>
        sendRequest({ operation: 'createDirectory', path }, () => drive.createDirectory(path)),
    }
    const remoteShareApi: ShareApi = {
      createShare: (path, email) => callShareApi(() => shareApi.createShare(path, email)),
      listShares: (path) => callShareApi(() => shareApi.listShares(path)),
      listReceivedShares: () => callShareApi(() => shareApi.listReceivedShares()),
      deleteShare: (shareId) => callShareApi(() => shareApi.deleteShare(shareId)),
    }
    return createDriveSession(remoteDrive, remoteShareApi, this.cryptography)
  }

  /** Every request passes through here. A subclass overrides it to simulate a fault. */
  protected sendRequest<Result>(
    _request: CloudRequest,
    respond: () => Promise<Result>,
  ): Promise<Result> {
    return respond()
  }
}

/** Signs in as `userId` without opening a browser. */
export function createFakeAuthorizer(clock: Clock, userId: string): Authorizer {
  async function issueTokens(): Promise<TokenCredentials> {
    const expiresAt = clock.now() + TOKEN_LIFETIME_MS
    return { kind: 'token', accessToken: userId, refreshToken: `refresh-${expiresAt}`, expiresAt }
  }
  return { serverUrl: TEST_SERVER_URL, signIn: issueTokens, refreshTokens: issueTokens }
}
