import { useState, type ComponentProps, type ReactElement } from 'react'
import { usePorts } from '@/hooks/app_context'
import { Button } from './button'
import { useBusyTask } from './feedback/use_busy_task'
import type { FailureMessage } from './feedback/use_run_task'
import { ConfirmDialog } from './overlays/confirm_dialog'

interface DestructiveButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  dialog: Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'onCancel'>
  failureMessage: FailureMessage
  onConfirm(): Promise<void>
}

/** Asks in a dialog first, then stays busy until `onConfirm` settles. */
export function DestructiveButton({
  dialog,
  failureMessage,
  onConfirm,
  ...buttonProps
}: DestructiveButtonProps): ReactElement {
  const { haptics } = usePorts()
  const { isBusy, runTask } = useBusyTask(failureMessage)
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
          onConfirm={() => runTask(runConfirmedTask)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
