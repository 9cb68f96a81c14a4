import type { BackupRoutes } from '@/presentation/backup/backup_routes'
import type { ScreenRegistry } from '../screen_registry'

export const BACKUP_SCREENS: Partial<ScreenRegistry<BackupRoutes>> = {}
