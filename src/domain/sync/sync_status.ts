import { toCalendarDate, type Timestamp } from '../calendar/calendar_date'
import { formatCompactDate } from '../calendar/date_format'
import type { DisplayContext } from '../common/display_context'
import type { OpenVault } from '../settings/device_settings'
import type { CloudAccount } from './cloud_account'
import type { SyncProblem } from './sync_error'

export interface SyncActivity {
  isSyncing: boolean
  /** The outcome of the last attempt. It stays set while the next one runs. */
  problem?: SyncProblem
  pendingRecordCount: number
  hasRejectedRecords: boolean
}

export type SyncState = 'notConnected' | 'removed' | 'syncing' | 'synced' | SyncProblem

export function getSyncState(
  account: CloudAccount | undefined,
  role: OpenVault['role'],
  { problem, isSyncing, pendingRecordCount }: SyncActivity,
): SyncState {
  if (role === 'removedMember') return 'removed'
  if (!account) return 'notConnected'
  return problem ?? (isSyncing || pendingRecordCount > 0 ? 'syncing' : 'synced')
}

/** "Today, 9:41 AM" or "Jan 6, 9:41 AM" */
export function formatSyncTime(timestamp: Timestamp, { today, locale }: DisplayContext): string {
  const date = toCalendarDate(timestamp)
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' })
  const day = date === today ? 'Today' : formatCompactDate(date, today, locale)
  return `${day}, ${timeFormat.format(timestamp)}`
}
