import type { DevicePorts } from '@/ports/device/device_ports'
import type { ExportPorts } from '@/ports/export/export_ports'
import type { StandIns } from '../panel/dev_controls'

export const createExportBrowserStandIns: (device: DevicePorts) => StandIns<ExportPorts> = () => ({
  ports: {},
})
