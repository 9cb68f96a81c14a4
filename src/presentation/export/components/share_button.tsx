import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import type { ExportJob } from '@/domain/export/export_job'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useRunTask } from '../../components/feedback/use_run_task'

const FAILURE_MESSAGE =
  "Couldn't create the file. Check that your phone has free space, then try again."

export function ShareButton({ job }: { job: ExportJob }): ReactElement {
  const { exports } = useServices()
  const runTask = useRunTask()
  const [isSharing, setIsSharing] = useState(false)

  function shareExport(): void {
    setIsSharing(true)
    runTask(() => exports.shareExport(job).finally(() => setIsSharing(false)), FAILURE_MESSAGE)
  }

  return (
    <Button
      icon={Share}
      label={job.request.kind === 'clinicPack' ? 'Share zip' : 'Share PDF'}
      isBusy={isSharing}
      onPress={shareExport}
    />
  )
}
