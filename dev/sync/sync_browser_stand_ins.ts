import type { DevicePorts } from '@/ports/device/device_ports'
import type { SyncPorts } from '@/ports/sync/sync_ports'
import type { StandIns } from '../panel/dev_controls'

export const createSyncBrowserStandIns: (device: DevicePorts) => StandIns<SyncPorts> = () => ({
  ports: {},
})
