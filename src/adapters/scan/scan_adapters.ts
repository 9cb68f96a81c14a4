import type { DevicePorts } from '@/ports/device/device_ports'
import type { ScanPorts } from '@/ports/scan/scan_ports'
import type { BuildConfig } from '../build_config'

export const createScanAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => ScanPorts = () => ({})
