import { useMemo } from 'react'
import type { ReviewContext } from '@/domain/scan/review/review_item'
import { usePorts } from './app_context'
import { useDisplayContext } from './use_display_context'
import { useVaultIndex } from './use_vault'

export function useReviewContext(): ReviewContext {
  const { currencyCode } = usePorts().locale
  const displayContext = useDisplayContext()
  const index = useVaultIndex()
  return useMemo(
    () => ({ ...displayContext, index, currencyCode }),
    [displayContext, index, currencyCode],
  )
}
