import type { RootRoutes } from '@/presentation/navigation/routes'
import type { ScreenRegistry } from '../screen_registry'
import { BACKUP_SCREENS } from './backup_screens'
import { CORE_SCREENS } from './core_screens'
import { DOCUMENT_SCREENS } from './document_screens'
import { EXPORT_SCREENS } from './export_screens'
import { INSIGHTS_SCREENS } from './insights_screens'
import { SCAN_SCREENS } from './scan_screens'
import { SYNC_SCREENS } from './sync_screens'
import { WIDGET_SCREENS } from './widget_screens'

export const ROOT_SCREENS: Partial<ScreenRegistry<RootRoutes>> = {
  ...CORE_SCREENS,
  ...WIDGET_SCREENS,
  ...DOCUMENT_SCREENS,
  ...SCAN_SCREENS,
  ...EXPORT_SCREENS,
  ...BACKUP_SCREENS,
  ...SYNC_SCREENS,
  ...INSIGHTS_SCREENS,
}
