import {
  InsightsError,
  type GeneratedInsight,
  type InsightsFailure,
} from '@/domain/insights/insight'
import type { InsightsPayload } from '@/domain/insights/payload/insights_payload'
import type { InsightsClient } from '@/ports/insights/insights_ports'

export class FakeInsightsClient implements InsightsClient {
  failure: InsightsFailure | undefined
  /** While true, a request ends only when it is aborted. */
  isUnresponsive = false

  async generate(payload: InsightsPayload, signal?: AbortSignal): Promise<GeneratedInsight[]> {
    if (this.isUnresponsive) {
      await new Promise((resolve) => signal?.addEventListener('abort', resolve))
      throw new InsightsError('unreachable')
    }
    if (this.failure) throw new InsightsError(this.failure)
    return createCannedInsights(payload)
  }
}

/** Returns one insight for a pet that has a medication and a weight. */
function createCannedInsights({ medications, weights }: InsightsPayload): GeneratedInsight[] {
  const [medication] = medications
  if (!medication || weights.length === 0) return []
  return [
    {
      text: `${medication.name} is on record alongside ${weights.length} weigh-ins, which your vet can compare at the next visit.`,
      basis: [medication, ...weights].map(({ index }) => index),
    },
  ]
}
