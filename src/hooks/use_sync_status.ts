import { useStore } from 'zustand'
import { getSyncState, type SyncActivity, type SyncState } from '@/domain/sync/sync_status'
import type { ConnectionState } from '@/services/sync/cloud_connection'
import { useServices } from './app_context'
import { useDeviceSettings } from './use_device_settings'

export function useCloudConnection(): ConnectionState {
  return useStore(useServices().sync.connectionStore)
}

export function useSyncStatus(): SyncActivity & { state: SyncState } {
  const { account } = useCloudConnection()
  const { role } = useDeviceSettings().openVault
  const activity = useStore(useServices().sync.activityStore)
  return { ...activity, state: getSyncState(account, role, activity) }
}

export function useMissingFileCount(): number {
  return useStore(useServices().sync.missingFilesStore, (paths) => paths.length)
}
