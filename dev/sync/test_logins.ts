import type { Credentials } from '@/domain/sync/cloud_account'

export const TEST_SERVER_URL = 'https://cloud.example.com'
/** The same accounts and files, on a server without a sharing API. */
export const PLAIN_SERVER_URL = 'https://dav.example.com'
export const TEST_PASSWORD = 'tailkeep'

interface TestUser {
  userId: string
  displayName: string
}

/** Each user's email address is `<userId>@example.com`. */
const TEST_USERS: TestUser[] = [
  { userId: 'jordan', displayName: 'Jordan Avery' },
  { userId: 'sam', displayName: 'Sam Avery' },
  { userId: 'robin', displayName: 'Robin Okafor' },
  { userId: 'max', displayName: 'Maximiliana Featherstonehaugh-Cholmondel' },
]

/** `login` is a user id or an email address. */
export function findTestUser(login: string): TestUser | undefined {
  return TEST_USERS.find(({ userId }) => login === userId || login === `${userId}@example.com`)
}

export function getDisplayName(userId: string): string {
  return findTestUser(userId)?.displayName ?? userId
}

/** An access token is its user's id. */
export function authenticateUser(credentials: Credentials): TestUser | undefined {
  if (credentials.kind === 'token') return findTestUser(credentials.accessToken)
  return credentials.password === TEST_PASSWORD ? findTestUser(credentials.username) : undefined
}
