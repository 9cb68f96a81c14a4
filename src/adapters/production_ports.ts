import type { DevicePorts } from '@/ports/device/device_ports'
import type { Ports } from '@/ports/ports'
import { createDeviceAdapters } from './device/device_adapters'

export function createProductionPorts(device: DevicePorts = createDeviceAdapters()): Ports {
  return { ...device }
}
