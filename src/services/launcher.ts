import { createStore } from 'zustand/vanilla'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions, type BackgroundService } from './common/background_service'
import type { ReadonlyStore } from './common/readonly_store'
import type { StorageServices } from './storage_services'

type LaunchStatus = 'loading' | 'failed' | 'started'

export interface Launcher {
  store: ReadonlyStore<LaunchStatus>
  /** Loads device state and the vault, then starts the background services. It can be retried. */
  launch(): Promise<void>
  stop(): void
}

export function createLauncher(
  { settings, vault, reportError }: StorageServices,
  backgroundServices: readonly BackgroundService[],
): Launcher {
  const store = createStore<LaunchStatus>(() => 'loading')
  let stopServices: Unsubscribe | undefined

  return {
    store,
    async launch() {
      try {
        await Promise.all([
          settings.load(),
          ...backgroundServices.map((service) => service.load?.()),
        ])
        await vault.open(settings.getState().openVault.name)
        stopServices ??= combineSubscriptions(
          ...backgroundServices.flatMap((service) => service.start?.() ?? []),
        )
        store.setState('started')
      } catch (error) {
        reportError(error)
        store.setState('failed')
      }
    },
    stop() {
      stopServices?.()
      stopServices = undefined
    },
  }
}
