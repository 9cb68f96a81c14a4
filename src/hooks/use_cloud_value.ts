import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useServices } from './app_context'

interface CloudValue<Value> {
  /** The last result. It stays set while a reload runs, and after one fails. */
  value?: Value
  error?: unknown
}

/** Calls `load` when the screen gains focus, and after each sync while it has focus. */
export function useCloudValue<Value>(
  load: () => Promise<Value>,
): CloudValue<Value> & { setValue(value: Value): void } {
  const { activityStore } = useServices().sync
  const [state, setState] = useState<CloudValue<Value>>({})

  useFocusEffect(
    useCallback(() => {
      let latestRequest: Promise<Value> | undefined

      function reloadValue(): void {
        const request = load()
        latestRequest = request
        request.then(
          (value) => request === latestRequest && setState({ value }),
          (error) => request === latestRequest && setState(({ value }) => ({ value, error })),
        )
      }

      reloadValue()
      const unsubscribe = activityStore.subscribe(({ isSyncing }, previous) => {
        if (previous.isSyncing && !isSyncing) reloadValue()
      })
      return () => {
        latestRequest = undefined
        unsubscribe()
      }
    }, [activityStore, load]),
  )
  return { ...state, setValue: (value) => setState({ value }) }
}
