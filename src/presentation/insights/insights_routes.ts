export type InsightsRoutes = {
  InsightsSettings: undefined
}
