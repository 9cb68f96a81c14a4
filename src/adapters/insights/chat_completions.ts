import * as yup from 'yup'
import { InsightsError, type InsightsFailure } from '@/domain/insights/insight'
import type { Clock } from '@/ports/device/clock'
import type { InsightsConnection } from '@/ports/insights/insights_ports'

export interface ChatMessage {
  role: 'system' | 'user'
  content: string
}

const TIMEOUT_MS = 60_000

const FAILURES_BY_STATUS: Record<number, InsightsFailure> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  405: 'notFound',
  429: 'rateLimited',
}

const completionSchema = yup.object({
  choices: yup
    .array(
      yup.object({
        message: yup.object({ content: yup.string().nullable(), refusal: yup.string().nullable() }),
      }),
    )
    .required(),
})

/** Posts `messages` to an OpenAI-compatible endpoint and returns the text of the first choice. */
export async function requestChatCompletion(
  { address, model, key }: InsightsConnection,
  messages: readonly ChatMessage[],
  { clock, signal }: { clock: Clock; signal?: AbortSignal },
): Promise<string> {
  const timeout = new AbortController()
  const cancelTimeout = clock.setTimeout(() => timeout.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(address, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(key && { Authorization: `Bearer ${key}` }),
      },
      // Some compatible servers reject `temperature`, `max_tokens` or `response_format`.
      body: JSON.stringify({ model, messages }),
      credentials: 'omit',
      // A redirect would take the payload to an address that the user has not approved.
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    })
    const body = await response.text()
    if (!response.ok) throw new InsightsError(FAILURES_BY_STATUS[response.status] ?? 'refused')
    return readContent(body)
  } catch (error) {
    if (error instanceof InsightsError) throw error
    throw new InsightsError(timeout.signal.aborted ? 'timeout' : 'unreachable')
  } finally {
    cancelTimeout()
  }
}

function readContent(body: string): string {
  const message = parseCompletion(body).choices[0]?.message
  if (message?.content) return message.content
  throw new InsightsError(message?.refusal ? 'refused' : 'malformedReply')
}

function parseCompletion(body: string): yup.InferType<typeof completionSchema> {
  try {
    return completionSchema.validateSync(JSON.parse(body))
  } catch {
    throw new InsightsError('malformedReply')
  }
}
