import { BASE_TIMEOUT_MS } from '@/adapters/sync/http_client'
import { buildPet } from '../support/builders'
import { startLoopbackServer } from '../support/cloud_servers/loopback_server'
import { startNextcloudStub } from '../support/cloud_servers/nextcloud_stub'
import { signIn, startProductionTarget } from '../support/cloud_sessions'
import { flushPromises } from '../support/launch_services'

const TOKEN = { kind: 'token', accessToken: 'token-1', expiresAt: 0 }

let target

async function startServer(handleRequest) {
  target = await startProductionTarget(() => startLoopbackServer(handleRequest))
}

/** Returns the requests that the server receives. */
async function startFixedServer(status, { headers, body } = {}) {
  const requests = []
  await startServer((request, response) => {
    requests.push(request)
    response.writeHead(status, headers).end(body)
  })
  return requests
}

function openStore({ credentials = TOKEN, signal } = {}) {
  const options = { getCredentials: async () => credentials, signal }
  return target.cloud.openSession({ filesUrl: target.url }, options).openStore('Tailkeep')
}

afterEach(() => target.stop())

describe('finding the account', () => {
  it.each([
    '',
    '/login',
    '/apps/files/files/123',
    '/index.php/apps/dashboard',
    '/settings/user/security',
    '/remote.php/dav/files/jordan',
    '/remote.php/webdav',
    '/s/Xy12abc',
  ])('finds the WebDAV root from the Nextcloud link "%s"', async (path) => {
    target = await startProductionTarget(startNextcloudStub)

    const { account } = await signIn({ ...target, url: target.url + path })

    expect(account.filesUrl).toBe(`${target.url}/remote.php/dav/files/jordan`)
  })

  it('finds the user id when the username is an email address', async () => {
    target = await startProductionTarget(startNextcloudStub)

    const { account } = await signIn(target, 'jordan@example.com')

    expect(account.userId).toBe('jordan')
  })

  it('rejects a website that is not a drive', async () => {
    await startFixedServer(200, { body: '<html>Welcome</html>' })

    await expect(signIn(target)).rejects.toMatchObject({ problem: 'notWebDav' })
  })

  it('sends a rejected password only once', async () => {
    const requests = await startFixedServer(401)

    await expect(signIn(target)).rejects.toThrow()

    expect(requests).toHaveLength(1)
  })
})

describe('a request', () => {
  it.each([
    [401, 'signedOut'],
    [403, 'refused'],
    [404, 'vaultMissing'],
    [413, 'fileTooLarge'],
    [423, 'unreachable'],
    [429, 'unreachable'],
    [503, 'unreachable'],
    [507, 'storageFull'],
  ])('reports status %i as %s', async (status, problem) => {
    await startFixedServer(status)

    await expect(openStore().push([buildPet()])).rejects.toMatchObject({ problem })
  })

  it.each([
    [TOKEN, 'Bearer token-1'],
    [{ kind: 'password', username: 'jörg', password: 'もち' }, 'Basic asO2cmc644KC44Gh'],
  ])('carries the credentials %j', async (credentials, expectedHeader) => {
    const requests = await startFixedServer(404)

    await openStore({ credentials }).readVaultId()

    expect(requests[0].headers.authorization).toBe(expectedHeader)
  })

  it('does not follow a redirect', async () => {
    const requests = await startFixedServer(307, { headers: { Location: '/elsewhere' } })

    await expect(openStore().push([buildPet()])).rejects.toThrow()

    expect(requests).toHaveLength(1)
  })

  it('times out when the server does not answer', async () => {
    await startServer(() => undefined)
    const pull = openStore().pull()
    await flushPromises()

    target.clock.advanceBy(2 * BASE_TIMEOUT_MS)

    await expect(pull).rejects.toMatchObject({ problem: 'unreachable' })
  })

  it('ends when its session is aborted', async () => {
    await startServer(() => undefined)
    const controller = new AbortController()
    const pull = openStore({ signal: controller.signal }).pull()
    await flushPromises()

    controller.abort()

    await expect(pull).rejects.toMatchObject({ problem: 'unreachable' })
  })
})

describe('a pull', () => {
  it.each([
    ['another document', '<html>Maintenance</html>'],
    ['truncated', '<multistatus><response><href>/records/</href></response>'],
  ])('rejects a listing that is %s', async (_, body) => {
    await startFixedServer(207, { body })

    await expect(openStore().pull()).rejects.toMatchObject({ problem: 'unreachable' })
  })

  it('reads a locked batch once it is unlocked', async () => {
    const pet = buildPet()
    const listing = '<multistatus><response><href>/a.json</href></response></multistatus>'
    const readStatuses = [423, 200]
    await startServer(({ method }, response) => {
      if (method === 'PROPFIND') return response.writeHead(207).end(listing)
      response.writeHead(readStatuses.shift())
      response.end(JSON.stringify({ formatVersion: 1, records: [pet] }))
    })
    const { cursor } = await openStore().pull()

    const { records } = await openStore().pull(cursor)

    expect(records).toEqual([pet])
  })
})

describe('the manifest', () => {
  it.each(['{"formatVersion":1,"vaul', 'null', '{"formatVersion":1,"vaultId":"../personal"}'])(
    'has no vault id when it is %s',
    async (body) => {
      await startFixedServer(200, { body })

      expect(await openStore().readVaultId()).toBeUndefined()
    },
  )

  it('asks for an update when its format is newer', async () => {
    await startFixedServer(200, { body: '{"formatVersion":2}' })

    await expect(openStore().readVaultId()).rejects.toMatchObject({ problem: 'needsUpdate' })
  })
})
