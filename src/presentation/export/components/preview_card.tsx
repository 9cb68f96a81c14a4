import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ExportJob } from '@/domain/export/export_job'
import type { ExportKind } from '@/domain/export/export_request'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { Card } from '../../components/card'
import { ListRow } from '../../components/list_row'
import { useRootNavigation } from '../../navigation/routes'
import { ReportView } from './report_view'

const DESCRIPTIONS: Record<ExportKind, string> = {
  boardingKit: 'A PDF, ready to print or email',
  sitterPack: 'One PDF care sheet',
  clinicPack: 'A zip with this history and the documents',
}

/** Shows the top of the first page, and opens the full preview. */
export function PreviewCard({ job }: { job: ExportJob }): ReactElement {
  const styles = useStyles()
  const navigation = useRootNavigation()

  function openPreview(): void {
    navigation.navigate('ExportPreview', job.request)
  }

  return (
    <Card style={styles.card}>
      <View style={styles.page}>
        <ReportView job={job} onPress={openPreview} />
      </View>
      <ListRow
        title="Full preview"
        subtitle={DESCRIPTIONS[job.request.kind]}
        onPress={openPreview}
      />
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, paddingBottom: 0 },
  page: {
    aspectRatio: 1.7,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.input,
  },
}))
