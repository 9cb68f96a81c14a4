import { useState, type ReactElement } from 'react'
import { getCertificates } from '@/domain/export/attachments'
import { findBoardingGaps } from '@/domain/export/boarding_checks'
import { createExportRequest } from '@/domain/export/export_request'
import { useExportJob } from '@/hooks/use_exports'
import { RowCard } from '../../components/card'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { GapLinks } from '../components/gap_links'
import { OmissionNotice } from '../components/omission_notice'
import { PickUpRow } from '../components/pick_up_row'
import { PreviewCard } from '../components/preview_card'
import { SectionSwitch } from '../components/section_switches'
import { ShareButton } from '../components/share_button'
import { VaccineWarnings } from '../components/vaccine_warnings'

export function BoardingKitPage({ route }: PageProps<'BoardingKit'>): ReactElement {
  const { petId } = route.params
  const [request, setRequest] = useState(() => createExportRequest('boardingKit', petId))
  const job = useExportJob(request)
  if (!job) return <MissingPetPage />

  return (
    <Screen title="Boarding kit" petId={petId} footer={<ShareButton job={job} />}>
      <PreviewCard job={job} />
      <RowCard>
        <PickUpRow
          pickUpOn={request.pickUpOn}
          onChange={(pickUpOn) => setRequest({ ...request, pickUpOn })}
        />
        {getCertificates(job.history).length > 0 && (
          <SectionSwitch section="certificates" request={request} onChange={setRequest} />
        )}
      </RowCard>
      <OmissionNotice attachments={job.attachments} />
      <VaccineWarnings history={job.history} pickUpOn={request.pickUpOn} />
      <GapLinks petId={petId} gaps={findBoardingGaps(job.history)} />
    </Screen>
  )
}
