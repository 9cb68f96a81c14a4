import type { WidgetRoutes } from '@/presentation/widget/widget_routes'
import type { ScreenRegistry } from '../screen_registry'

export const WIDGET_SCREENS: Partial<ScreenRegistry<WidgetRoutes>> = {}
