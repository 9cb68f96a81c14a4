import type { ScanRoutes } from '@/presentation/scan/scan_routes'
import type { ScreenRegistry } from '../screen_registry'

export const SCAN_SCREENS: Partial<ScreenRegistry<ScanRoutes>> = {}
