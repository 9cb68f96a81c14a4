import type { DevicePorts } from '@/ports/device/device_ports'
import type { ExportPorts } from '@/ports/export/export_ports'
import type { BuildConfig } from '../build_config'

export const createExportAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => ExportPorts = () => ({})
