import { createWebDavCloud } from '@/adapters/sync/webdav_cloud'
import { buildPet, buildVisit } from '../support/builders'
import { startWebDavServer } from '../support/cloud_servers/webdav_server'
import { createSeededPorts, launchServices } from '../support/launch_services'
import { connectDevice, syncDevices } from '../support/sync_devices'

const RECORD_COUNT = 10_000
/** Makes a record about 330 bytes long. */
const NOTES = 'Weight stable, teeth clean. '.repeat(5)

let server
let device
let firstSyncRequests

/** Starts the app's services with the production adapter, on the loopback server's HTTP address. */
async function launchOnServer(records) {
  const ports = await createSeededPorts({ records })
  const cloud = createWebDavCloud(ports)
  ports.cloud = { ...cloud, findAccount: (_, login) => cloud.findAccount(server.url, login) }
  const services = await launchServices({ ports })
  await connectDevice(services)
  await new Promise((resolve) =>
    services.sync.activityStore.subscribe(({ isSyncing }) => !isSyncing && resolve()),
  )
  return services
}

async function recordRequests(action) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  await action()
  const requests = fetchSpy.mock.calls.map(([, request]) => request)
  fetchSpy.mockRestore()
  return requests
}

beforeAll(async () => {
  server = await startWebDavServer()
  const visits = Array.from({ length: RECORD_COUNT - 1 }, () => buildVisit({ notes: NOTES }))
  await launchOnServer([buildPet(), ...visits])
  firstSyncRequests = await recordRequests(async () => {
    device = await launchOnServer([])
  })
})

afterAll(() => server.stop())

describe('a vault of 10,000 records on webdav-server', () => {
  it('reaches a new device in full', () => {
    expect(device.vault.getAllRecords()).toHaveLength(RECORD_COUNT)
  })

  it('takes at most 20 requests for the first sync, sign-in included', () => {
    expect(firstSyncRequests.length).toBeLessThanOrEqual(20)
  })

  it('takes 2 requests for an idle sync', async () => {
    const requests = await recordRequests(() => syncDevices(device))

    expect(requests.map(({ method }) => method)).toEqual(['GET', 'PROPFIND'])
  })

  it('uploads under 5 kB for one edit', async () => {
    await device.records.saveRecord(buildVisit({ notes: NOTES }))

    const requests = await recordRequests(() => syncDevices(device))

    const bodies = Buffer.concat(requests.map(({ body = '' }) => Buffer.from(body)))
    expect(bodies.toString()).toContain(NOTES)
    expect(bodies.length).toBeLessThan(5000)
  })
})
