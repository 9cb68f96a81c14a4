import { XMLParser } from 'fast-xml-parser'
import { strFromU8 } from 'fflate'
import { SyncError } from '@/domain/sync/sync_error'
import type { HttpResponse } from '../http/fetch_with_timeout'
import type { CloudDrive, DriveEntry } from './cloud_drive'
import { toSyncError, type SendRequest } from './http_client'

export const MULTI_STATUS = 207
const NOT_FOUND = 404
const ALREADY_EXISTS = 405
const LOCKED = 423

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<d:propfind xmlns:d="DAV:"><d:prop><d:resourcetype/><d:getcontentlength/></d:prop></d:propfind>'

const MULTI_STATUS_END_TAG = /<\/(\w+:)?multistatus\s*>/

interface DavResponse {
  href: string
  propstat?: { prop?: { resourcetype?: { collection?: string }; getcontentlength?: string } }[]
}

export function createWebDavDrive(sendRequest: SendRequest, filesUrl: string): CloudDrive {
  function getUrl(path: string): string {
    return `${filesUrl}/${path.split('/').map(encodeURIComponent).join('/')}`
  }

  return {
    async listDirectory(path) {
      const response = await sendPropfind(sendRequest, getUrl(path), 1)
      if (response.status !== MULTI_STATUS) throw toSyncError(response)
      return parseFileEntries(strFromU8(response.body))
    },

    async readFile(path, responseSize) {
      const response = await sendRequest({ method: 'GET', url: getUrl(path) }, responseSize)
      if (response.status === NOT_FOUND) return undefined
      // Nextcloud locks a file during its upload, where other servers return the part they have.
      if (response.status === LOCKED) return new Uint8Array()
      if (!response.isOk) throw toSyncError(response)
      return response.body
    },

    async writeFile(path, body) {
      const headers = { 'Content-Type': 'application/octet-stream' }
      const response = await sendRequest({ method: 'PUT', url: getUrl(path), headers, body })
      if (!response.isOk) throw toSyncError(response)
    },

    async deleteFile(path) {
      const response = await sendRequest({ method: 'DELETE', url: getUrl(path) })
      if (!response.isOk && response.status !== NOT_FOUND) throw toSyncError(response)
    },

    async createDirectory(path) {
      const response = await sendRequest({ method: 'MKCOL', url: `${getUrl(path)}/` })
      if (!response.isOk && response.status !== ALREADY_EXISTS) throw toSyncError(response)
    },
  }
}

export function sendPropfind(
  sendRequest: SendRequest,
  directoryUrl: string,
  depth: 0 | 1,
): Promise<HttpResponse> {
  return sendRequest({
    method: 'PROPFIND',
    // Apache redirects a directory URL that lacks the trailing slash.
    url: `${directoryUrl}/`,
    headers: { Depth: String(depth), 'Content-Type': 'application/xml; charset=utf-8' },
    body: PROPFIND_BODY,
  })
}

function parseFileEntries(xml: string): DriveEntry[] {
  // The parser would read a truncated document as a shorter listing.
  if (!MULTI_STATUS_END_TAG.test(xml)) {
    throw new SyncError('unreachable', 'PROPFIND returned no complete multistatus document')
  }
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (tagName) => tagName === 'response' || tagName === 'propstat',
  })
  try {
    const responses: DavResponse[] = parser.parse(xml).multistatus.response
    return responses.flatMap((response) => toFileEntry(response) ?? [])
  } catch (cause) {
    throw new SyncError('unreachable', 'PROPFIND returned a malformed document', { cause })
  }
}

function toFileEntry({ href, propstat = [] }: DavResponse): DriveEntry | undefined {
  if (propstat.some(({ prop }) => prop?.resourcetype?.collection !== undefined)) return undefined
  const size = propstat.map(({ prop }) => prop?.getcontentlength).find(Boolean)
  // Tailkeep's file names need no percent-encoding, and callers ignore every other name.
  return { name: href.slice(href.lastIndexOf('/') + 1), size: size ? Number(size) : undefined }
}
