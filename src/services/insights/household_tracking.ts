import { filterOutcomes, type InsightsState } from '@/domain/insights/insights_state'
import { findNewIdentifiers } from '@/domain/insights/payload/identifiers'
import { hasPetFields } from '@/domain/vault/vault_record'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions } from '../common/background_service'
import type { DeviceStore } from '../common/device_store'
import type { CoreServices } from '../core_services'

/** While the user is opted in, records new identifiers and removes the insights of erased pets. */
export function trackHousehold(
  { vault, reportError }: CoreServices,
  store: DeviceStore<InsightsState>,
): Unsubscribe {
  /** A pet of another vault on this device has no record here, and is not erased. */
  function isErased(petId: string): boolean {
    const record = vault.getRecord(petId)
    return record !== undefined && !hasPetFields(record)
  }

  function updateState(): void {
    const { index } = vault
    const { isEnabled, pastIdentifiers, outcomesByPetId, dismissals } = store.getState()
    if (!isEnabled) return
    const petIds = [...Object.keys(outcomesByPetId), ...dismissals.map(({ petId }) => petId)]
    if (!petIds.some(isErased) && findNewIdentifiers(index, pastIdentifiers).length === 0) return

    store
      .update((state) => {
        if (!state.isEnabled) return {}
        const newIdentifiers = findNewIdentifiers(index, state.pastIdentifiers)
        return {
          pastIdentifiers: [...state.pastIdentifiers, ...newIdentifiers],
          outcomesByPetId: filterOutcomes(state, (_, petId) => !isErased(petId)),
          dismissals: state.dismissals.filter(({ petId }) => !isErased(petId)),
        }
      })
      .catch(reportError)
  }

  updateState()
  return combineSubscriptions(
    store.subscribe((state, previousState) => {
      if (state.isEnabled !== previousState.isEnabled) updateState()
    }),
    vault.store.subscribe(({ index }, previousState) => {
      // The index keeps the records that belong to no pet under `undefined`.
      if (index.get(undefined) !== previousState.index.get(undefined)) updateState()
    }),
  )
}
