export type InsightsRoutes = {
  InsightsSettings: undefined
  InsightRecords: { petId: string; insightId: string }
}
