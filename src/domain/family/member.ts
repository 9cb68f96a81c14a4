import type { Tier } from '../access/entitlement'
import type { Timestamp } from '../calendar/calendar_date'
import type { RecordMetadata } from '../vault/record_metadata'

export const MEMBER_ROLES = ['owner', 'member'] as const

export interface Member extends RecordMetadata {
  type: 'member'
  displayLabel: string
  role: (typeof MEMBER_ROLES)[number]
  joinedAt: Timestamp
  /** On the owner's record: the tier that covers the members. */
  tier?: Tier
}
