import type { BackupRoutes } from '@/presentation/backup/backup_routes'
import { BackupPage } from '@/presentation/backup/pages/backup_page'
import { RestorePage } from '@/presentation/backup/pages/restore_page'
import type { ScreenRegistry } from '../screen_registry'

export const BACKUP_SCREENS: ScreenRegistry<BackupRoutes> = {
  Backup: { page: BackupPage },
  RestoreBackup: { page: RestorePage },
}
