import { AppState, type AppStateStatus } from 'react-native'
import type { AppLifecycle } from '@/ports/device/app_lifecycle'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { refreshTimeZone } from './hermes_time_zone'

function subscribeToStatus(expectedStatus: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === expectedStatus) listener()
  })
  return () => subscription.remove()
}

export const appStateLifecycle: AppLifecycle = {
  onForeground: (listener) =>
    subscribeToStatus('active', () => {
      refreshTimeZone()
      listener()
    }),
  onBackground: (listener) => subscribeToStatus('background', listener),
}
