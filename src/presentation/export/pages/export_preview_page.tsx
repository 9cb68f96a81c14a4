import type { ReactElement } from 'react'
import { useExportJob } from '@/hooks/use_exports'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { Text } from '../../components/text'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { ReportView } from '../components/report_view'
import { ShareButton } from '../components/share_button'

export function ExportPreviewPage({ route }: PageProps<'ExportPreview'>): ReactElement {
  const job = useExportJob(route.params)
  if (!job) return <MissingPetPage />

  const footer = (
    <>
      <Text variant="caption" align="center">
        Pinch to zoom in
      </Text>
      <ShareButton job={job} />
    </>
  )
  return (
    <Screen
      title="Preview"
      leading={<CloseButton />}
      petId={route.params.petId}
      isScrollable={false}
      footer={footer}
    >
      <ReportView job={job} />
    </Screen>
  )
}
