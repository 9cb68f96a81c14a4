import { formatCount } from '../common/text'
import type { RecordMetadata } from '../vault/record_metadata'

/** A vault has one lead times record. A fixed id makes the edits of two devices merge. */
export const LEAD_TIMES_ID = 'lead-times'
export const MAX_LEAD_DAYS = 365

/** Days between the notification and the due date, per reminder kind. */
export interface LeadTimes {
  vaccine: number
  refill: number
  exam: number
}

export interface LeadTimesRecord extends RecordMetadata, LeadTimes {
  type: 'leadTimes'
}

export const DEFAULT_LEAD_TIMES: LeadTimes = { vaccine: 30, refill: 7, exam: 14 }

export function describeLeadDays(leadDays: number): string {
  return leadDays === 0 ? 'On the day' : `${formatCount(leadDays, 'day')} before`
}
