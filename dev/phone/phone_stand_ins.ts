import { createDeviceAdapters } from '@/adapters/device/device_adapters'
import { createProductionPorts } from '@/adapters/production_ports'
import type { Ports } from '@/ports/ports'
import { createClockStandIn } from '../fakes/adjustable_clock'
import { collectControls, type StandIns } from '../panel/dev_controls'

/** Keeps the phone's real adapters, and replaces only the clock and the outside services. */
export async function createStandIns(): Promise<StandIns<Ports>> {
  const deviceAdapters = createDeviceAdapters()
  const clock = await createClockStandIn(deviceAdapters.storage)
  const device = { ...deviceAdapters, ...clock.ports }
  return { ports: createProductionPorts(device), ...collectControls([clock]) }
}
