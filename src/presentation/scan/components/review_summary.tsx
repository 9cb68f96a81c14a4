import type { ReactElement } from 'react'
import { getIncludedItems, getUnresolvedFields, type Review } from '@/domain/scan/review/review'
import { describeFindings } from '@/domain/scan/review/review_summary'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { Button } from '../../components/button'
import { RowContent } from '../../components/list_row'
import { PhotoThumbnail } from '../../documents/components/thumbnail'
import { describeUnresolvedFields } from '../review_texts'
import { useOpenPhoto } from '../use_open_photo'

interface ReviewSummaryProps {
  review: Review
  pages: readonly ScannedPage[]
}

export function ReviewSummary({ review, pages }: ReviewSummaryProps): ReactElement {
  const openPhoto = useOpenPhoto(pages)
  const [firstPage] = pages
  return (
    <RowContent
      leading={firstPage && <PhotoThumbnail uri={firstPage.image.uri} width={46} />}
      title={describeFindings(review)}
      subtitle={describeProgress(review)}
      trailing={
        <Button
          isCompact
          variant="outline"
          label={pages.length > 1 ? 'View photos' : 'View photo'}
          onPress={() => openPhoto(0)}
        />
      }
    />
  )
}

function describeProgress(review: Review): string {
  const unresolvedCount = getUnresolvedFields(review).length
  const excludedCount = review.items.length - getIncludedItems(review).length
  if (unresolvedCount > 0) return describeUnresolvedFields(unresolvedCount)
  if (excludedCount > 0) return `${excludedCount} left out`
  return review.items.length > 0 ? 'Check, then confirm' : 'You can still keep the scan'
}
