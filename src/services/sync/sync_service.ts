import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type SyncService = BackgroundService

export const createSyncService: (ports: Ports, core: CoreServices) => SyncService = () => ({})
