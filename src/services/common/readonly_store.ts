import type { StoreApi } from 'zustand/vanilla'

/** A zustand store that only the service which created it can write. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>
