import { SyncError } from '@/domain/sync/sync_error'
import { createFakeAuthorizer, MemoryCloud } from '../../dev/sync/memory_cloud'
import { MemoryServer } from '../../dev/sync/memory_server'

/** One device's link to an in-memory server, with switches for delay, offline and refuse. */
class FakeCloud extends MemoryCloud {
  /** Each response waits until the device's clock has advanced by this much. */
  delayMs = 0
  isOffline = false
  /** The `SyncProblem` with which the server refuses each request that `isRefused` accepts. */
  refusal = undefined
  isRefused = () => true
  requests = []

  constructor(server, { clock, cryptography }) {
    super(server, cryptography)
    this.clock = clock
  }

  async sendRequest(request, respond) {
    this.requests.push(request)
    if (this.isOffline) throw new SyncError('unreachable', 'simulated outage')
    if (this.refusal && this.isRefused(request)) {
      throw new SyncError(this.refusal, 'simulated refusal')
    }
    const response = await respond()
    if (this.delayMs > 0)
      await new Promise((resolve) => this.clock.setTimeout(resolve, this.delayMs))
    return response
  }
}

/** Devices that are given the same `server` share one cloud. */
export function createSyncFakes(device, { server = new MemoryServer() } = {}) {
  return {
    cloud: new FakeCloud(server, device),
    authorizer: createFakeAuthorizer(device.clock, 'jordan'),
  }
}
