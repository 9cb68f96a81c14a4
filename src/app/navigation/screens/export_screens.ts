import type { ExportRoutes } from '@/presentation/export/export_routes'
import type { ScreenRegistry } from '../screen_registry'

export const EXPORT_SCREENS: Partial<ScreenRegistry<ExportRoutes>> = {}
