import type { Unsubscribe } from '../unsubscribe'

export interface Diagnostics {
  /** Writes to the system log. */
  logError(error: unknown): void
  /** A fatal error terminates the app only after the promise from `listener` has settled. */
  onUncaughtError(listener: (error: unknown) => Promise<void>): Unsubscribe
}
