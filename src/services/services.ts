import type { Ports } from '@/ports/ports'
import { createCoreServices, type CoreServices } from './core_services'
import { createLauncher, type Launcher } from './launcher'

export interface Services extends CoreServices {
  launcher: Launcher
}

export function createServices(ports: Ports): Services {
  const core = createCoreServices(ports)
  return { ...core, launcher: createLauncher(core, core.backgroundServices) }
}
