import type { GeneratedInsight } from '@/domain/insights/insight'
import type { InsightsEndpoint } from '@/domain/insights/insights_endpoint'
import type { InsightsPayload } from '@/domain/insights/payload/insights_payload'

export interface InsightsConnection extends InsightsEndpoint {
  /** Undefined for a server that needs none. */
  key?: string
}

export interface InsightsClient {
  /** Sends one request and never retries. A failed request rejects with `InsightsError`. */
  generate(payload: InsightsPayload, signal?: AbortSignal): Promise<GeneratedInsight[]>
}

export interface InsightsPorts {
  createInsightsClient(connection: InsightsConnection): InsightsClient
}
