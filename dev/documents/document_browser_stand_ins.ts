import type { DevicePorts } from '@/ports/device/device_ports'
import type { DocumentPorts } from '@/ports/documents/document_ports'
import type { StandIns } from '../panel/dev_controls'

export const createDocumentBrowserStandIns: (
  device: DevicePorts,
) => StandIns<DocumentPorts> = () => ({ ports: {} })
