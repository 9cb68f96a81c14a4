import type { ReceivedShare, Share } from '@/domain/family/share'
import type { CloudAccount } from '@/domain/sync/cloud_account'
import { SetupError } from '@/domain/sync/sync_error'
import { toSyncError, type SendRequest } from './http_client'
import { sendOcsRequest } from './ocs_client'

const USER_SHARE_TYPE = 0
/** Read, update, create and delete, without the right to share further. */
const MEMBER_PERMISSIONS = 15

export interface ShareApi {
  createShare(path: string, email: string): Promise<Share>
  listShares(path: string): Promise<Share[]>
  listReceivedShares(): Promise<ReceivedShare[]>
  deleteShare(shareId: string): Promise<void>
}

interface OcsShare {
  id: string | number
  share_type: number
  share_with: string
  share_with_displayname: string
  displayname_owner: string
  item_type: string
  file_target: string
}

interface OcsSharees {
  exact: { users: { value: { shareWith: string } }[] }
}

export function createOcsShareApi(sendRequest: SendRequest, account: CloudAccount): ShareApi {
  async function callEndpoint<Data>(
    method: 'GET' | 'POST' | 'DELETE',
    endpoint: string,
    parameters?: Record<string, string>,
  ): Promise<Data> {
    if (!account.ocsUrl) throw new SetupError('sharingUnsupported')
    const url = `${account.ocsUrl}/apps/files_sharing/api/v1/${endpoint}`
    const response = await sendOcsRequest<Data>(sendRequest, { method, url, parameters })
    if (response.data === undefined) throw new SetupError('sharingUnsupported')
    const isNotFound = response.status === 404
    if (response.isOk || (isNotFound && method === 'DELETE')) return response.data
    // Without a path, only the endpoint can be missing: the server's sharing app is turned off.
    if (isNotFound && !parameters?.path) throw new SetupError('sharingUnsupported')
    throw toSyncError(response)
  }

  /** `POST shares` takes a user id, and answers 404 to an email address. */
  async function findUserId(email: string): Promise<string> {
    const parameters = { search: email, itemType: 'folder' }
    const { exact } = await callEndpoint<OcsSharees>('GET', 'sharees', parameters)
    const userId = exact.users[0]?.value.shareWith
    if (userId === undefined) throw new SetupError('unknownInvitee')
    if (userId === account.userId) throw new SetupError('selfInvite')
    return userId
  }

  return {
    async createShare(path, email) {
      const share = await callEndpoint<OcsShare>('POST', 'shares', {
        path: `/${path}`,
        shareType: String(USER_SHARE_TYPE),
        shareWith: await findUserId(email),
        permissions: String(MEMBER_PERMISSIONS),
      })
      return toShare(share)
    },

    async listShares(path) {
      const shares = await callEndpoint<OcsShare[]>('GET', 'shares', { path: `/${path}` })
      return shares.filter((share) => share.share_type === USER_SHARE_TYPE).map(toShare)
    },

    async listReceivedShares() {
      const shares = await callEndpoint<OcsShare[]>('GET', 'shares', { shared_with_me: 'true' })
      return shares.filter((share) => share.item_type === 'folder').map(toReceivedShare)
    },

    async deleteShare(shareId) {
      await callEndpoint('DELETE', `shares/${encodeURIComponent(shareId)}`)
    },
  }
}

function toShare(share: OcsShare): Share {
  return {
    shareId: String(share.id),
    userId: share.share_with,
    displayName: share.share_with_displayname,
  }
}

function toReceivedShare(share: OcsShare): ReceivedShare {
  return {
    shareId: String(share.id),
    path: share.file_target.replace(/^\//, ''),
    ownerName: share.displayname_owner,
  }
}
