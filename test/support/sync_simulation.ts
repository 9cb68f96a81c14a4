import { DAY_MS } from '@/domain/calendar/calendar_date'
import { SyncError } from '@/domain/sync/sync_error'
import { createDeviceStore } from '@/services/common/device_store'
import { FileDownloader } from '@/services/sync/file_downloader'
import { pullChanges } from '@/services/sync/pull_changes'
import { pushChanges } from '@/services/sync/push_changes'
import { INITIAL_PROGRESS } from '@/services/sync/sync_progress'
import { Vault } from '@/services/vault/vault'
import { MemoryCloud } from '../../dev/sync/memory_cloud'
import { MemoryServer } from '../../dev/sync/memory_server'
import { createDeviceFakes } from '../fakes/device_fakes'

const USER_ID = 'jordan'
const CLOCK_OFFSETS_MS = [0, 0, 365 * DAY_MS, -365 * DAY_MS]

/** Applies the simulation's next network event to each request. */
class FaultyCloud extends MemoryCloud {
  isOffline = false

  constructor(simulation, cryptography) {
    super(simulation.server, cryptography)
    this.simulation = simulation
  }

  async sendRequest({ operation, path, content }, respond) {
    if (this.isOffline) throw new SyncError('offline', 'simulated offline period')
    const { latency, fault } = this.simulation.takeNetworkEvent()
    // Latency is counted in microtasks, so concurrent devices interleave reproducibly.
    for (let tick = 0; tick < latency; tick += 1) await undefined

    if (fault === 'truncatedUpload' && operation === 'writeFile') {
      await this.server.openDrive(USER_ID).writeFile(path, content.slice(0, content.length / 2))
      throw new SyncError('unreachable', 'simulated truncated upload')
    }
    const response = await respond()
    if (fault === 'lostResponse') throw new SyncError('unreachable', 'simulated lost response')
    return response
  }
}

/** Four devices that run the production vault, pull, push and file format against one server. */
export class SyncSimulation {
  server = new MemoryServer()
  devices = []
  /** Every revision that any device has written. */
  writes = []
  networkEvents = []
  requestCount = 0
  uuidCount = 0

  static async start() {
    const simulation = new SyncSimulation()
    for (const offsetMs of CLOCK_OFFSETS_MS) await simulation.addDevice({ offsetMs })
    await simulation.devices[0].store.createVault('vault-1')
    return simulation
  }

  takeNetworkEvent() {
    this.requestCount += 1
    return this.networkEvents[this.requestCount % this.networkEvents.length] ?? { latency: 0 }
  }

  /** With `original`, the new device starts from a backup of it, cursor and queue included. */
  async addDevice({ offsetMs = 0, original } = {}) {
    const ports = createDeviceFakes()
    ports.clock.advanceBy(offsetMs)
    // Scrambled, so that the order of revision ids says nothing about the order of writing.
    ports.cryptography.createUuid = () => `u${Math.imul((this.uuidCount += 1), 0x9e3779b1)}`
    original?.ports.storage.values.forEach((value, key) => ports.storage.values.set(key, value))
    original?.ports.documentFiles.disk.forEach((file, uri) =>
      ports.documentFiles.disk.set(uri, file),
    )

    const cloud = new FaultyCloud(this, ports.cryptography)
    const session = cloud.openSession({ userId: USER_ID }, { getCredentials: () => undefined })
    const device = { ports, cloud, store: session.openStore('Tailkeep') }
    await this.restartDevice(device)
    this.devices.push(device)
    return device
  }

  async restartDevice(device) {
    const { ports } = device
    device.vault = new Vault(ports, ports.diagnostics.logError)
    device.progress = createDeviceStore(ports.storage, 'sync-progress', INITIAL_PROGRESS)
    device.downloader = new FileDownloader(ports, device.vault)
    await Promise.all([device.vault.open('personal'), device.progress.load()])
  }

  async commitEdit({ vault }, edit) {
    this.writes.push(...(await vault.commit(() => [edit])))
  }

  async syncDevice(device, { compacts = false } = {}) {
    const { store, progress, downloader } = device
    try {
      await pullChanges(device)
      await pushChanges(device)
      if (compacts)
        await progress.update({ cursor: await store.compact(progress.getState().cursor) })
      await downloader.downloadMissingFiles(store)
    } catch (error) {
      if (!(error instanceof SyncError)) throw error
    }
  }

  /** Ends all faults. One round then delivers every queue, and a second one distributes it. */
  async settleDevices() {
    this.networkEvents = []
    for (const device of [...this.devices, ...this.devices]) {
      device.cloud.isOffline = false
      await this.syncDevice(device)
    }
  }
}
