import type { InsightsRoutes } from '@/presentation/insights/insights_routes'
import { EndpointFormPage } from '@/presentation/insights/pages/endpoint_form_page'
import { InsightRecordsPage } from '@/presentation/insights/pages/insight_records_page'
import type { ScreenRegistry } from '../screen_registry'

export const INSIGHTS_SCREENS: ScreenRegistry<InsightsRoutes> = {
  InsightsSettings: { page: EndpointFormPage, slidesUp: true },
  InsightRecords: { page: InsightRecordsPage },
}
