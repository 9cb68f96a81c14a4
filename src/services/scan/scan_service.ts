import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type ScanService = BackgroundService

export const createScanService: (ports: Ports, core: CoreServices) => ScanService = () => ({})
