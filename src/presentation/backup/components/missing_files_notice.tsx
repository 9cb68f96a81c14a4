import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { Notice } from '../../components/notice'

const MAX_LISTED_COUNT = 3

interface MissingFilesNoticeProps {
  labels: readonly string[]
  advice: string
}

export function MissingFilesNotice({
  labels,
  advice,
}: MissingFilesNoticeProps): ReactElement | null {
  if (labels.length === 0) return null
  const listed = labels.slice(0, MAX_LISTED_COUNT).join(', ')
  const unlistedCount = labels.length - MAX_LISTED_COUNT
  const list = unlistedCount > 0 ? `${listed} and ${unlistedCount} more` : listed
  return (
    <Notice
      tone="warning"
      title={`${formatCount(labels.length, "file isn't", "files aren't")} in this backup`}
      message={`Missing: ${list}. ${advice}`}
    />
  )
}
