import type { CloudAccount } from '@/domain/sync/cloud_account'
import { SetupError } from '@/domain/sync/sync_error'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { Cloud } from '@/ports/sync/sync_ports'
import { createDriveSession } from './drive_session'
import { assertServerAvailable, createHttpClient, type SendRequest } from './http_client'
import { sendOcsRequest } from './ocs_client'
import { createOcsShareApi } from './ocs_share_api'
import { createWebDavDrive, MULTI_STATUS, sendPropfind } from './webdav_drive'

/** What follows the installation's root in a URL copied from Nextcloud or ownCloud. */
const APPLICATION_PATH = /\/(index\.php|remote\.php|apps|login|settings|f\/\d+|s\/\w+)(\/.*)?$/

interface OcsUser {
  id: string
  'display-name'?: string
}

export function createWebDavCloud({
  clock,
  cryptography,
}: Pick<DevicePorts, 'clock' | 'cryptography'>): Cloud {
  return {
    async findAccount(address, credentials) {
      const sendRequest = createHttpClient(clock, { getCredentials: async () => credentials })
      const username = credentials.kind === 'password' ? credentials.username : ''
      const plainAccount = { userId: username, displayName: username, filesUrl: address }
      const account = (await findOcsAccount(sendRequest, address)) ?? plainAccount

      const response = await sendPropfind(sendRequest, account.filesUrl, 0)
      assertServerAvailable(response)
      if (response.status !== MULTI_STATUS) throw new SetupError('notWebDav')
      return account
    },

    openSession(account, options) {
      const sendRequest = createHttpClient(clock, options)
      const drive = createWebDavDrive(sendRequest, account.filesUrl)
      return createDriveSession(drive, createOcsShareApi(sendRequest, account), cryptography)
    },
  }
}

/** Returns undefined when the server has no OCS API. */
async function findOcsAccount(
  sendRequest: SendRequest,
  address: string,
): Promise<CloudAccount | undefined> {
  const { origin, pathname } = new URL(address)
  const rootUrl = origin + pathname.replace(APPLICATION_PATH, '').replace(/\/$/, '')
  const ocsUrl = `${rootUrl}/ocs/v2.php`
  const url = `${ocsUrl}/cloud/user`
  const { isOk, data: user } = await sendOcsRequest<OcsUser>(sendRequest, { method: 'GET', url })
  if (!isOk || !user) return undefined
  return {
    // The id differs from the username when the user signs in with an email address.
    userId: user.id,
    displayName: user['display-name'] || user.id,
    filesUrl: `${rootUrl}/remote.php/dav/files/${encodeURIComponent(user.id)}`,
    ocsUrl,
  }
}
