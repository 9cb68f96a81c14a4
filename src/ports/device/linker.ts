import type { Unsubscribe } from '../unsubscribe'

/** Opens other apps, and receives the links that open this one. */
export interface Linker {
  openDialer(phone: string): Promise<void>
  openDirections(address: string): Promise<void>
  openAppSettings(): Promise<void>
  /** The first listener also receives the URL that launched the app. */
  onIncomingUrl(listener: (url: string) => void): Unsubscribe
}
