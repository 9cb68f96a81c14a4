import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { OMISSION_LABELS, type Attachment } from '@/domain/export/attachments'
import { Notice } from '../../components/notice'

const MAX_LISTED_COUNT = 3

/** Names the documents that the export lists without holding their files. */
export function OmissionNotice({
  attachments,
}: {
  attachments: readonly Attachment[]
}): ReactElement | null {
  const lines = attachments.flatMap(({ document, omission }) =>
    omission ? `${document.title}: ${OMISSION_LABELS[omission]}` : [],
  )
  if (lines.length === 0) return null

  const unlistedCount = lines.length - MAX_LISTED_COUNT
  const suffix = unlistedCount > 0 ? `\nand ${unlistedCount} more` : ''
  return (
    <Notice
      tone="warning"
      title={`${formatCount(lines.length, 'document')} can't be included`}
      message={lines.slice(0, MAX_LISTED_COUNT).join('\n') + suffix}
    />
  )
}
