import type { InsightsPorts } from '@/ports/insights/insights_ports'
import { logActivity } from '../panel/activity_log'
import type { StandIns } from '../panel/dev_controls'
import { FakeInsightsClient } from './fake_insights_client'

const FAILURE_SWITCHES = [
  { label: 'AI refuses', failure: 'refused' },
  { label: 'AI rejects the key', failure: 'unauthorized' },
] as const

/** The fake answers for any address, model and key, and sends no request. */
export function createInsightsStandIns(): StandIns<InsightsPorts> {
  const client = new FakeInsightsClient()
  return {
    ports: {
      createInsightsClient({ address }) {
        logActivity(`Simulated an AI request to ${address}`)
        return client
      },
    },
    switches: [
      ...FAILURE_SWITCHES.map(({ label, failure }) => ({
        label,
        onChange(isOn: boolean) {
          client.failure = isOn ? failure : undefined
        },
      })),
      {
        label: 'AI unresponsive',
        onChange(isOn) {
          client.isUnresponsive = isOn
        },
      },
    ],
  }
}
