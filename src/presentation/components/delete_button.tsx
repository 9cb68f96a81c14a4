import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { usePorts, useServices } from '@/hooks/app_context'
import { Button } from './button'
import { useShowToast } from './feedback/toast'
import { useRunTask } from './feedback/use_run_task'
import { ConfirmDialog } from './overlays/confirm_dialog'

/** Deletes the record `recordId`, or calls `onDelete` for something that is not in the vault. */
export type Deletion = ({ recordId: string } | { onDelete(): Promise<void> }) & {
  /** Such as "Delete vaccine". The confirmation repeats it as a question. */
  label: string
  message: string
}

export function DeleteButton({
  label,
  message,
  onDeleted,
  ...target
}: Deletion & { onDeleted(): void }): ReactElement {
  const { haptics } = usePorts()
  const { records } = useServices()
  const runTask = useRunTask()
  const showToast = useShowToast()
  const [isConfirming, setIsConfirming] = useState(false)

  async function deleteTarget(): Promise<void> {
    setIsConfirming(false)
    await ('recordId' in target ? records.deleteRecord(target.recordId) : target.onDelete())
    haptics.playFeedback('warning')
    showToast('Deleted')
    onDeleted()
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={Trash}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon={Trash}
          title={`${label}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => runTask(deleteTarget, "Couldn't delete it. Please try again.")}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
