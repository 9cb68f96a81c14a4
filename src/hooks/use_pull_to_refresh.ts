import { useState } from 'react'
import { useStore } from 'zustand'
import { useServices } from './app_context'

interface RefreshProps {
  refreshing?: boolean
  onRefresh?(): void
}

/** Returns the list props for pull to refresh. A device without a cloud has nothing to pull. */
export function usePullToRefresh(): RefreshProps {
  const { sync } = useServices()
  const isConnected = useStore(sync.connectionStore, ({ account }) => account !== undefined)
  const [isRequested, setIsRequested] = useState(false)
  // The spinner shows only for the user's own gesture, and does not wait for downloads.
  const refreshing = useStore(sync.activityStore, ({ isSyncing }) => isRequested && isSyncing)

  function onRefresh(): void {
    setIsRequested(true)
    void sync.syncNow().then(() => setIsRequested(false))
  }

  return isConnected ? { refreshing, onRefresh } : {}
}
