import type { NetworkMonitor } from '@/ports/device/network_monitor'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { ListenerSet } from './listener_set'

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true
  private readonly listeners = new ListenerSet<boolean>()

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline
    this.listeners.emit(isOnline)
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.add(listener)
  }
}
