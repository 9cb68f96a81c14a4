import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import type { NetworkMonitor } from '@/ports/device/network_monitor'

/** Ignores `isInternetReachable`, because the user's own server can be on the local network. */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false
}

export const expoNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)))
    return () => subscription.remove()
  },
}
