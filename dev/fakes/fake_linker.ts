import type { Linker } from '@/ports/device/linker'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { ListenerSet } from './listener_set'

export class FakeLinker implements Linker {
  readonly openedUrls: string[] = []
  readonly incomingUrls = new ListenerSet<string>()

  constructor(private readonly onOpen?: (url: string) => void) {}

  openDialer(phone: string): Promise<void> {
    return this.openUrl(`tel:${phone}`)
  }

  openDirections(address: string): Promise<void> {
    return this.openUrl(`geo:${address}`)
  }

  openAppSettings(): Promise<void> {
    return this.openUrl('app-settings:')
  }

  onIncomingUrl(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.add(listener)
  }

  private async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url)
    this.onOpen?.(url)
  }
}
