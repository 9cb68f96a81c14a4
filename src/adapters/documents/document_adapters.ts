import type { DevicePorts } from '@/ports/device/device_ports'
import type { DocumentPorts } from '@/ports/documents/document_ports'
import type { BuildConfig } from '../build_config'

export const createDocumentAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => DocumentPorts = () => ({})
