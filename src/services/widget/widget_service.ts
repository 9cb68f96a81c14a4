import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type WidgetService = BackgroundService

export const createWidgetService: (ports: Ports, core: CoreServices) => WidgetService = () => ({})
