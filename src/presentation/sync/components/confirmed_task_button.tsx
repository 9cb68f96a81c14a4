import { useState, type ComponentProps, type ReactElement } from 'react'
import { usePorts } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { ConfirmDialog } from '../../components/overlays/confirm_dialog'
import { useCloudTask } from '../use_cloud_task'

interface ConfirmedTaskButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  dialog: Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'onCancel'>
  onConfirm(): Promise<void>
}

/** A destructive command that asks first, and stays busy until the cloud has answered. */
export function ConfirmedTaskButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmedTaskButtonProps): ReactElement {
  const { haptics } = usePorts()
  const { isBusy, runCloudTask } = useCloudTask()
  const [isConfirming, setIsConfirming] = useState(false)

  async function runConfirmedTask(): Promise<void> {
    setIsConfirming(false)
    await onConfirm()
    haptics.playFeedback('warning')
  }

  return (
    <>
      <Button
        variant="dangerText"
        {...buttonProps}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          {...dialog}
          onConfirm={() => runCloudTask(runConfirmedTask)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
