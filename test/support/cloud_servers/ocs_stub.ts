import { findTestUser, getDisplayName } from '../../../dev/sync/test_logins'

const SHARING_API = '/apps/files_sharing/api/v1'

/** Returns `[status, data]` for a request to the OCS API, as Nextcloud 22 answers it. */
export async function answerOcsRequest(server, userId, { method, endpoint, parameters }) {
  if (endpoint === '/cloud/user') {
    return [200, { id: userId, 'display-name': getDisplayName(userId) }]
  }
  if (endpoint === `${SHARING_API}/sharees`) return findSharees(parameters)
  if (endpoint === `${SHARING_API}/shares`) {
    return (method === 'POST' ? createShare : listShares)(server, userId, parameters)
  }

  const share = server.shares.find(({ shareId }) => endpoint === `${SHARING_API}/shares/${shareId}`)
  if (method !== 'DELETE' || !share) return [404, []]
  await server.openShareApi(userId).deleteShare(share.shareId)
  return [200, []]
}

function findSharees({ search, itemType }) {
  if (!itemType) return [400, []]
  const user = findTestUser(search)
  const users = user ? [{ value: { shareType: 0, shareWith: user.userId } }] : []
  return [200, { exact: { users }, users: [] }]
}

async function createShare(server, userId, { path, shareType, shareWith, permissions }) {
  if (shareType !== '0' || permissions !== '15') return [400, []]
  if (findTestUser(shareWith)?.userId !== shareWith) return [404, []]
  if (shareWith === userId) return [403, []]
  const { shareId } = await server.openShareApi(userId).createShare(path.slice(1), shareWith)
  return [200, formatShare(server.shares.find((share) => share.shareId === shareId))]
}

function listShares(server, userId, parameters) {
  const shares = server.shares.filter((share) =>
    parameters.shared_with_me === 'true'
      ? share.userId === userId
      : share.key === userId + parameters.path,
  )
  return [200, shares.map(formatShare)]
}

function formatShare({ shareId, ownerId, userId, mountPath }) {
  return {
    id: shareId,
    share_type: 0,
    share_with: userId,
    share_with_displayname: getDisplayName(userId),
    displayname_owner: getDisplayName(ownerId),
    item_type: 'folder',
    file_target: `/${mountPath}`,
  }
}
