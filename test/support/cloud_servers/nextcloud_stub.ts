import { buffer } from 'node:stream/consumers'
import { isSyncError } from '@/domain/sync/sync_error'
import { MemoryServer } from '../../../dev/sync/memory_server'
import { authenticateUser } from '../../../dev/sync/test_logins'
import { startLoopbackServer } from './loopback_server'
import { answerOcsRequest } from './ocs_stub'

const ROOT_PATH = '/nextcloud'
const OCS_PATH = `${ROOT_PATH}/ocs/v2.php`

/** Serves a `MemoryServer` over WebDAV and OCS, at the URLs of a Nextcloud in a subdirectory. */
export async function startNextcloudStub() {
  const server = new MemoryServer()
  const { url, stop } = await startLoopbackServer(async (request, response) => {
    const [status, body] = await answerRequest(server, request).catch((error) => [
      isSyncError(error, 'vaultMissing') ? 404 : 500,
    ])
    response.writeHead(status).end(body)
  })
  return { url: url + ROOT_PATH, stop }
}

async function answerRequest(server, request) {
  const { method, headers } = request
  const body = await buffer(request)
  const [username, password] = atob(headers.authorization.replace('Basic ', '')).split(':')
  const userId = authenticateUser({ kind: 'password', username, password })?.userId
  if (!userId) return [401]

  const [pathname, query] = request.url.split('?')
  if (pathname.startsWith(OCS_PATH)) {
    if (headers['ocs-apirequest'] !== 'true') return [412]
    const parameters = Object.fromEntries(new URLSearchParams(`${query}&${body}`))
    const endpoint = pathname.slice(OCS_PATH.length)
    const [status, data] = await answerOcsRequest(server, userId, { method, endpoint, parameters })
    return [status, JSON.stringify({ ocs: { meta: { statuscode: status }, data } })]
  }

  const filesPath = `${ROOT_PATH}/remote.php/dav/files/${userId}/`
  if (!pathname.startsWith(filesPath)) return [404]
  const path = decodeURIComponent(pathname.slice(filesPath.length)).replace(/\/$/, '')
  return answerDavRequest(server.openDrive(userId), { method, path, pathname, body })
}

async function answerDavRequest(drive, { method, path, pathname, body }) {
  if (method === 'PROPFIND') {
    return [207, formatListing(pathname, path ? await drive.listDirectory(path) : [])]
  }
  if (method === 'GET') {
    const content = await drive.readFile(path)
    return [content ? 200 : 404, content]
  }
  const operations = {
    PUT: drive.writeFile,
    MKCOL: drive.createDirectory,
    DELETE: drive.deleteFile,
  }
  await operations[method](path, body)
  return [method === 'DELETE' ? 204 : 201]
}

function formatListing(pathname, entries) {
  const formatResponse = (name, properties) =>
    `<d:response><d:href>${pathname}${name}</d:href>` +
    `<d:propstat><d:prop>${properties}</d:prop></d:propstat></d:response>`
  const responses = [
    formatResponse('', '<d:resourcetype><d:collection/></d:resourcetype>'),
    ...entries.map(({ name, size }) =>
      formatResponse(name, `<d:resourcetype/><d:getcontentlength>${size}</d:getcontentlength>`),
    ),
  ]
  return `<d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`
}
