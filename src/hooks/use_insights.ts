import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { InsightsState } from '@/domain/insights/insights_state'
import { getPatternInput } from '@/domain/insights/pattern_input'
import { getPetInsights, type PetInsights } from '@/domain/insights/pet_insights'
import type { Pet } from '@/domain/pets/pet'
import { useServices } from './app_context'
import { useDisplayContext } from './use_display_context'
import { useVaultIndex } from './use_vault'

export function useInsightsState(): InsightsState {
  return useStore(useServices().insights.store)
}

/** Returns undefined until the user has opted in. */
export function usePetInsights(pet: Pet | undefined): PetInsights | undefined {
  const index = useVaultIndex()
  const state = useInsightsState()
  const context = useDisplayContext()
  return useMemo(
    () => pet && getPetInsights(getPatternInput(index, pet), state, context),
    [index, pet, state, context],
  )
}
