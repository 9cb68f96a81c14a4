import type { Timestamp } from '../calendar/calendar_date'

export interface Insight {
  id: string
  petId: string
  source: 'device' | 'model'
  text: string
  /** The part of `text` to show in bold. */
  emphasis?: string
  /** The ids of the records behind the insight. */
  basis: string[]
  /** On a weight trend: the size of the change. */
  percent?: number
  createdAt: Timestamp
  dismissed: boolean
}

/** An insight as the model returns it, before validation. */
export interface GeneratedInsight {
  text: string
  /** The `index` values of the payload's records. */
  basis: number[]
}

export type InsightsFailure =
  | 'unauthorized'
  | 'notFound'
  | 'rateLimited'
  | 'refused'
  | 'timeout'
  | 'unreachable'
  | 'malformedReply'

/** Carries no `cause`, because a parser's error quotes the reply and could reach the crash log. */
export class InsightsError extends Error {
  constructor(readonly failure: InsightsFailure) {
    super(`Insights request failed: ${failure}`)
  }
}
