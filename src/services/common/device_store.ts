import { createStore } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/ports/device/key_value_storage'
import type { ReadonlyStore } from './readonly_store'
import { createTaskQueue } from './task_queue'

/** A small JSON value that stays on this device. */
export interface DeviceStore<State> extends ReadonlyStore<State> {
  load(): Promise<void>
  /** Persists the change, then publishes it. A failed write leaves the state as it was. */
  update(change: Partial<State> | ((state: State) => Partial<State>)): Promise<void>
}

export function createDeviceStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  defaults: State,
): DeviceStore<State> {
  const key = `device/${name}`
  const { setState, ...store } = createStore<State>(() => defaults)
  const enqueue = createTaskQueue()
  let isLoaded = false

  async function readState(): Promise<void> {
    setState({ ...defaults, ...parseStoredState(await storage.getItem(key)) }, true)
    isLoaded = true
  }

  return {
    ...store,
    load: () => enqueue(readState),
    update: (change) =>
      enqueue(async () => {
        // Writing before a successful read would replace the stored value with the defaults.
        if (!isLoaded) await readState()
        const patch = typeof change === 'function' ? change(store.getState()) : change
        const nextState = { ...store.getState(), ...patch }
        await storage.setItem(key, JSON.stringify(nextState))
        setState(nextState)
      }),
  }
}

function parseStoredState(json: string | null): object {
  try {
    return JSON.parse(json ?? '{}')
  } catch {
    // Device state holds no records, so a corrupt value must not lock the user out of them.
    return {}
  }
}
