import type { InsightsRoutes } from '@/presentation/insights/insights_routes'
import type { ScreenRegistry } from '../screen_registry'

export const INSIGHTS_SCREENS: Partial<ScreenRegistry<InsightsRoutes>> = {}
