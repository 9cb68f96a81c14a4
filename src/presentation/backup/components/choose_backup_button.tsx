import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactElement } from 'react'
import { usePorts } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useBusyTask } from '../../components/feedback/use_busy_task'

/** A backup that was renamed, or stored by a cloud drive, may no longer have the zip type. */
const MIME_TYPES = ['*/*']
const FAILURE_MESSAGE =
  "Couldn't get that file. Check your connection and free space, then try again."

interface ChooseBackupButtonProps {
  label: string
  onChoose(file: { uri: string; name: string }): void
}

export function ChooseBackupButton({ label, onChoose }: ChooseBackupButtonProps): ReactElement {
  const { filePicker } = usePorts()
  // The picker copies the file before it returns, which takes a while for a large one.
  const { isBusy, runTask } = useBusyTask(FAILURE_MESSAGE)

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickFile(MIME_TYPES)
    if (file) onChoose(file)
  }

  return (
    <Button icon={FolderOpen} label={label} isBusy={isBusy} onPress={() => runTask(pickFile)} />
  )
}
