import type { Timestamp } from '../calendar/calendar_date'

export const TIERS = ['free', 'paid'] as const
export type Tier = (typeof TIERS)[number]

export interface Entitlement {
  tier: Tier
  verifiedAt: Timestamp
}
