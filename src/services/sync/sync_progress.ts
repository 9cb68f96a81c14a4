import type { CalendarDate } from '@/domain/calendar/calendar_date'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { SyncCursor, SyncStore } from '@/ports/sync/sync_store'
import type { DeviceStore } from '../common/device_store'
import type { Vault } from '../vault/vault'

/** How far the open vault has synced. Resetting it is always safe, and costs one full pull. */
export interface SyncProgress {
  cursor: SyncCursor | undefined
  /** The release that wrote `cursor`. Another release may accept batches that this one skipped. */
  appVersion: string | undefined
  /** The files that records referred to at the last comparison with the server. */
  filePaths: string[]
  /** Undefined while a comparison is due. */
  filesComparedOn: CalendarDate | undefined
}

export const INITIAL_PROGRESS: SyncProgress = {
  cursor: undefined,
  appVersion: undefined,
  filePaths: [],
  filesComparedOn: undefined,
}

/** The two sides of one sync run. */
export interface SyncContext {
  ports: Pick<DevicePorts, 'appVersion' | 'clock' | 'documentFiles'>
  vault: Vault
  store: SyncStore
  progress: DeviceStore<SyncProgress>
}
