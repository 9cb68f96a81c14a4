import type { SyncRoutes } from '@/presentation/sync/sync_routes'
import type { ScreenRegistry } from '../screen_registry'

export const SYNC_SCREENS: Partial<ScreenRegistry<SyncRoutes>> = {}
