import { findLatestWeight } from '@/domain/weight/weight_entry'
import { formatWeight } from '@/domain/weight/weight_units'
import { useDisplayContext } from './use_display_context'
import { usePetRecords } from './use_vault'

export function useLatestWeightText(petId: string): string | undefined {
  const { weightUnit, locale } = useDisplayContext()
  const entry = findLatestWeight(usePetRecords(petId, 'weight'))
  return entry && formatWeight(entry.grams, weightUnit, locale)
}
