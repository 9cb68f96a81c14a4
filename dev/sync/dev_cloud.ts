import { SyncError, type SyncProblem } from '@/domain/sync/sync_error'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { DevSwitch } from '../panel/dev_controls'
import { MemoryCloud, type CloudRequest } from './memory_cloud'
import type { MemoryServer } from './memory_server'

const SLOW_RESPONSE_MS = 4000

interface Fault {
  label: string
  problem: SyncProblem
  affectsOnlyUploads?: boolean
}

const FAULTS: Fault[] = [
  { label: 'Cloud unreachable', problem: 'unreachable' },
  { label: 'Cloud password revoked', problem: 'signedOut' },
  { label: 'Cloud refuses', problem: 'refused' },
  { label: 'Cloud has a newer format', problem: 'needsUpdate' },
  { label: 'Cloud storage full', problem: 'storageFull', affectsOnlyUploads: true },
  { label: 'Cloud limits upload size', problem: 'fileTooLarge', affectsOnlyUploads: true },
]

/** Adds the dev panel's switches, and saves the server after each change. */
export class DevCloud extends MemoryCloud {
  private readonly activeFaults = new Set<Fault>()
  private isSlow = false

  readonly switches: DevSwitch[] = [
    { label: 'Cloud slow', onChange: (isOn) => (this.isSlow = isOn) },
    ...FAULTS.map((fault) => ({
      label: fault.label,
      onChange: (isOn: boolean) =>
        isOn ? this.activeFaults.add(fault) : this.activeFaults.delete(fault),
    })),
  ]

  constructor(
    server: MemoryServer,
    private readonly device: DevicePorts,
    private readonly saveServer: () => Promise<void>,
  ) {
    super(server, device.cryptography)
  }

  protected override async sendRequest<Result>(
    { operation }: CloudRequest,
    respond: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isSlow) {
      await new Promise<void>((resolve) => this.device.clock.setTimeout(resolve, SLOW_RESPONSE_MS))
    }
    const fault = [...this.activeFaults].find(
      ({ affectsOnlyUploads }) => !affectsOnlyUploads || operation === 'writeFile',
    )
    if (fault) throw new SyncError(fault.problem, `the switch "${fault.label}" is on`)

    const result = await respond()
    if (operation !== 'readFile' && operation !== 'listDirectory') await this.saveServer()
    return result
  }
}
