import { WidgetPage } from '@/presentation/widget/pages/widget_page'
import type { WidgetRoutes } from '@/presentation/widget/widget_routes'
import type { ScreenRegistry } from '../screen_registry'

export const WIDGET_SCREENS: ScreenRegistry<WidgetRoutes> = { Widget: { page: WidgetPage } }
