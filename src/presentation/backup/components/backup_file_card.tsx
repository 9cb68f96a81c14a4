import FileArchive from 'lucide-react-native/icons/file-archive'
import type { ReactElement } from 'react'
import type { BackupSummary } from '@/domain/backup/backup_summary'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { formatFileSize } from '@/domain/common/file_size'
import { joinDetails } from '@/domain/common/text'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Card } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'

export interface BackupFile {
  fileName: string
  summary: BackupSummary
}

export function BackupFileCard({ fileName, summary }: BackupFile): ReactElement {
  const { locale } = useDisplayContext()
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={FileArchive} tone="weight" />}
        title={fileName}
        subtitle={joinDetails([
          `Made ${formatDate(toCalendarDate(summary.createdAt), locale)}`,
          formatFileSize(summary.size, locale),
        ])}
      />
    </Card>
  )
}
