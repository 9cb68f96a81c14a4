import type { Unsubscribe } from '../unsubscribe'

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe
  onBackground(listener: () => void): Unsubscribe
}
