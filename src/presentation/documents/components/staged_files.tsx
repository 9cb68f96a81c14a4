import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { formatCount } from '@/domain/common/text'
import { PDF_MIME } from '@/domain/documents/document'
import type { Staging } from '@/hooks/use_staging_area'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Column } from '../../components/stack'
import type { FileSource } from '../use_file_sources'
import { AttachmentRow } from './attachment_row'
import { PageStrip } from './page_strip'
import { SourceSheet } from './source_sheet'
import { PdfThumbnail } from './thumbnail'

interface StagedFilesProps {
  staging: Staging
  /** Where a further page can come from. */
  pageSources: readonly FileSource[]
}

/** Shows a form's unsaved PDF, or its unsaved photos with a button that adds more. */
export function StagedFiles({ staging, pageSources }: StagedFilesProps): ReactElement {
  const runTask = useRunTask()
  const [isAddingPage, setIsAddingPage] = useState(false)
  const [firstFile] = staging.files

  if (firstFile?.mime === PDF_MIME) {
    return (
      <AttachmentRow
        thumbnail={<PdfThumbnail />}
        title={firstFile.name}
        subtitle={formatCount(firstFile.pageCount, 'page')}
        onRemove={() => runTask(staging.area.clear)}
      />
    )
  }
  return (
    <Column gap="md">
      <View style={{ marginTop: -SPACING.sm }}>
        <PageStrip staging={staging} pageWidth={84} />
      </View>
      <Button
        variant="dashed"
        icon={Plus}
        label="Add a page"
        isDisabled={!firstFile}
        onPress={() => setIsAddingPage(true)}
      />
      {isAddingPage && (
        <SourceSheet
          title="Add a page"
          sources={pageSources}
          onClose={() => setIsAddingPage(false)}
        />
      )}
    </Column>
  )
}
