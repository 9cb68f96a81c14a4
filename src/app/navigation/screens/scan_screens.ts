import { ScanFlowPage } from '@/presentation/scan/pages/scan_flow_page'
import type { ScanRoutes } from '@/presentation/scan/scan_routes'
import type { ScreenRegistry } from '../screen_registry'

export const SCAN_SCREENS: ScreenRegistry<ScanRoutes> = {
  ScanFlow: { page: ScanFlowPage, slidesUp: true },
}
