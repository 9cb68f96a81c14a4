import type { Timestamp } from '../calendar/calendar_date'

export interface CloudAccount {
  userId: string
  displayName: string
  /** The WebDAV root, without a trailing slash. */
  filesUrl: string
  /** The root of the OCS API. Undefined on a plain WebDAV server, which cannot share. */
  ocsUrl?: string
}

interface PasswordCredentials {
  kind: 'password'
  username: string
  password: string
}

export interface TokenCredentials {
  kind: 'token'
  accessToken: string
  refreshToken?: string
  expiresAt: Timestamp
}

export type Credentials = PasswordCredentials | TokenCredentials

/**
 * Returns the directory of the account's own vault. A shared vault appears in the same root, so on
 * a server that shares, the name includes the user id: nobody's vault is taken for one's own.
 */
export function getOwnVaultPath({ userId, ocsUrl }: CloudAccount): string {
  return ocsUrl ? `Tailkeep-${userId.replace(/[^\w.@-]/g, '_')}` : 'Tailkeep'
}

export function getHostName(url: string): string {
  return new URL(url).host
}
