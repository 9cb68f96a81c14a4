import { strFromU8 } from 'fflate'
import * as yup from 'yup'
import { InsightsError, type InsightsFailure } from '@/domain/insights/insight'
import type { Clock } from '@/ports/device/clock'
import type { InsightsConnection } from '@/ports/insights/insights_ports'
import { fetchWithTimeout, HttpTimeoutError } from '../http/fetch_with_timeout'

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
  const request = {
    method: 'POST',
    url: address,
    headers: { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
    // Some compatible servers reject `temperature`, `max_tokens` or `response_format`.
    body: JSON.stringify({ model, messages }),
  }
  const options = { clock, timeoutMs: TIMEOUT_MS, signal }
  const { isOk, status, body } = await fetchWithTimeout(request, options).catch((error) => {
    throw new InsightsError(error instanceof HttpTimeoutError ? 'timeout' : 'unreachable')
  })
  if (!isOk) throw new InsightsError(FAILURES_BY_STATUS[status] ?? 'refused')
  return readContent(strFromU8(body))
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
