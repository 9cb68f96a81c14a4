import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import type { ExportJob } from '@/domain/export/export_job'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useBusyTask } from '../../components/feedback/use_busy_task'

const FAILURE_MESSAGE =
  "Couldn't create the file. Check that your phone has free space, then try again."

export function ShareButton({ job }: { job: ExportJob }): ReactElement {
  const { exports } = useServices()
  const { isBusy, runTask } = useBusyTask(FAILURE_MESSAGE)
  return (
    <Button
      icon={Share}
      label={job.request.kind === 'clinicPack' ? 'Share zip' : 'Share PDF'}
      isBusy={isBusy}
      onPress={() => runTask(() => exports.shareExport(job))}
    />
  )
}
