import type { DevicePorts } from '@/ports/device/device_ports'
import type { ScanPorts } from '@/ports/scan/scan_ports'
import type { StandIns } from '../panel/dev_controls'

export const createScanBrowserStandIns: (device: DevicePorts) => StandIns<ScanPorts> = () => ({
  ports: {},
})
