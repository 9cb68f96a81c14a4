import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type BackupService = BackgroundService

export const createBackupService: (ports: Ports, core: CoreServices) => BackupService = () => ({})
