import type { Unsubscribe } from '@/ports/unsubscribe'

/** The launch hooks of a service that keeps device state or reacts to changes. */
export interface BackgroundService {
  /** Reads device state. It runs before the vault opens; a rejection shows the recovery screen. */
  load?(): Promise<void>
  /** Runs once, after the vault has opened or failed to. Check its status before using it. */
  start?(): Unsubscribe
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
