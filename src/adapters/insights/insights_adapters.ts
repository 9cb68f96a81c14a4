import type { DevicePorts } from '@/ports/device/device_ports'
import type { InsightsPorts } from '@/ports/insights/insights_ports'
import { requestChatCompletion } from './chat_completions'

export function createInsightsAdapters({ clock }: Pick<DevicePorts, 'clock'>): InsightsPorts {
  return {
    createInsightsClient: (connection) => ({
      async generate(payload, signal) {
        // LangChain is large, so it is evaluated on the first request and never at launch.
        const { invokeInsightsChain } = await import('./insights_chain')
        // `signal` bypasses LangChain, parts of which need `throwIfAborted`. React Native lacks it.
        return invokeInsightsChain(payload, (messages) =>
          requestChatCompletion(connection, messages, { clock, signal }),
        )
      },
    }),
  }
}
