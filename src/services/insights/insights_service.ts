import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type InsightsService = BackgroundService

export const createInsightsService: (
  ports: Ports,
  core: CoreServices,
) => InsightsService = () => ({})
