import type { DevicePorts } from '@/ports/device/device_ports'
import type { SyncPorts } from '@/ports/sync/sync_ports'
import type { BuildConfig } from '../build_config'

export const createSyncAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => SyncPorts = () => ({})
