import { FakeInsightsClient } from '../../dev/insights/fake_insights_client'

export function createInsightsFakes() {
  const insightsClient = new FakeInsightsClient()
  insightsClient.generate = jest.fn(insightsClient.generate)
  return { insightsClient, createInsightsClient: jest.fn(() => insightsClient) }
}
