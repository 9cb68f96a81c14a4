import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type ExportService = BackgroundService

export const createExportService: (ports: Ports, core: CoreServices) => ExportService = () => ({})
