import { useCallback, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ExportJob } from '@/domain/export/export_job'
import { EXPORT_TITLES } from '@/domain/export/export_request'
import { usePorts, useServices } from '@/hooks/app_context'
import { useAsyncValue } from '@/hooks/use_async_value'
import { SPACING } from '@/theme/geometry'
import { Notice } from '../../components/notice'
import { Spinner } from '../../components/spinner'
import { Column } from '../../components/stack'
import { Touchable } from '../../components/touchable'

interface ReportViewProps {
  job: ExportJob
  /** Makes the pages one button, which neither scrolls nor zooms. */
  onPress?(): void
}

/** Fills its parent with the pages that `job` prints. */
export function ReportView({ job, onPress }: ReportViewProps): ReactElement {
  const { HtmlView } = usePorts()
  const { exports } = useServices()
  const preview = useAsyncValue(useCallback(() => exports.renderPreview(job), [exports, job]))

  if (preview.status === 'loaded') {
    return (
      <>
        <Column isFlexible aria-hidden={onPress !== undefined}>
          <HtmlView html={preview.value} label={`${EXPORT_TITLES[job.request.kind]} preview`} />
        </Column>
        {onPress && (
          <Touchable aria-label="Enlarge" onPress={onPress} style={StyleSheet.absoluteFill}>
            {null}
          </Touchable>
        )}
      </>
    )
  }
  return (
    <Column isFlexible justify="center" style={{ padding: SPACING.lg }}>
      {preview.status === 'loading' ? (
        <Spinner label="Preparing the preview" />
      ) : (
        <Notice
          tone="danger"
          message="Couldn't prepare the preview."
          actions={[{ label: 'Try again', onPress: preview.retry }]}
        />
      )}
    </Column>
  )
}
