import { useState, type ReactElement } from 'react'
import { findSitterGaps } from '@/domain/export/boarding_checks'
import { createExportRequest, type SharePackKind } from '@/domain/export/export_request'
import { useExportJob } from '@/hooks/use_exports'
import { toOptions } from '../../components/chip_group'
import { Screen } from '../../components/screen/screen'
import { Section } from '../../components/section'
import { SegmentedControl } from '../../components/segmented_control'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { GapLinks } from '../components/gap_links'
import { OmissionNotice } from '../components/omission_notice'
import { PreviewCard } from '../components/preview_card'
import { SectionSwitches } from '../components/section_switches'
import { ShareButton } from '../components/share_button'

const RECIPIENT_OPTIONS = toOptions<SharePackKind>({
  sitterPack: 'For a sitter',
  clinicPack: 'For a clinic',
})

export function SharePackPage({ route }: PageProps<'SharePack'>): ReactElement {
  const { petId } = route.params
  const [kind, setKind] = useState<SharePackKind>('sitterPack')
  const [requests, setRequests] = useState(() => ({
    sitterPack: createExportRequest('sitterPack', petId),
    clinicPack: createExportRequest('clinicPack', petId),
  }))
  const job = useExportJob(requests[kind])
  if (!job) return <MissingPetPage />

  return (
    <Screen title="Share pack" petId={petId} footer={<ShareButton job={job} />}>
      <SegmentedControl
        label="Recipient"
        options={RECIPIENT_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <OmissionNotice attachments={job.attachments} />
      <PreviewCard job={job} />
      {kind === 'sitterPack' && <GapLinks petId={petId} gaps={findSitterGaps(job.history)} />}
      <Section title="Include">
        <SectionSwitches
          kind={kind}
          request={job.request}
          onChange={(request) => setRequests({ ...requests, [kind]: request })}
        />
      </Section>
    </Screen>
  )
}
