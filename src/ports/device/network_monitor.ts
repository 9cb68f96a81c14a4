import type { Unsubscribe } from '../unsubscribe'

/** Reads the operating system's connection state. It sends no request. */
export interface NetworkMonitor {
  isOnline(): Promise<boolean>
  onChange(listener: (isOnline: boolean) => void): Unsubscribe
}
