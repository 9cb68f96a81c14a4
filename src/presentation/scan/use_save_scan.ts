import type { ReactNode } from 'react'
import { formatCount } from '@/domain/common/text'
import { getIncludedItems, type Review } from '@/domain/scan/review/review'
import type { ReviewItem } from '@/domain/scan/review/review_item'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { useServices } from '@/hooks/app_context'
import { useReviewContext } from '@/hooks/use_review_context'
import type { Staging } from '@/hooks/use_staging_area'
import { useShowToast } from '../components/feedback/toast'
import { useDiscardGuard } from '../components/form/use_discard_guard'
import { useSaveTask } from '../components/form/use_save_task'
import { useRootNavigation } from '../navigation/routes'
import type { PetTabRoutes } from '../navigation/tab_routes'

interface ScanSaver {
  /** Opens the pet's records on success. It never rejects. */
  saveScan(review: Required<Review>): Promise<void>
  isSaving: boolean
  saveError: string | undefined
  /** Asks before the user leaves without saving. The screen must render it. */
  discardDialog: ReactNode
}

export function useSaveScan({ area }: Staging, pages: readonly ScannedPage[]): ScanSaver {
  const { scan } = useServices()
  const context = useReviewContext()
  const navigation = useRootNavigation()
  const showToast = useShowToast()
  const { discardDialog, disableGuard } = useDiscardGuard(true)
  const { isSaving, saveError, runSave } = useSaveTask()

  async function saveReview(review: Required<Review>): Promise<void> {
    await scan.saveScan(area, { pages, review, context })
    const items = getIncludedItems(review)
    showToast(items.length > 0 ? `Saved ${formatCount(items.length, 'record')}` : 'Saved')
    disableGuard()
    navigation.popTo('PetDetail', { petId: review.petId, screen: getResultTab(items) })
  }

  return {
    saveScan: (review) => runSave(() => saveReview(review)),
    isSaving,
    saveError,
    discardDialog,
  }
}

function getResultTab(items: readonly ReviewItem[]): keyof PetTabRoutes {
  const records = items.filter(({ kind }) => kind !== 'reminder')
  if (records.length === 0) return 'Docs'
  return records.every(({ kind }) => kind === 'vaccine') ? 'Vaccines' : 'Timeline'
}
