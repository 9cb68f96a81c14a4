import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { DestructiveButton } from './destructive_button'
import { useShowToast } from './feedback/toast'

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
}: Deletion & { onDeleted?(): void }): ReactElement {
  const { records } = useServices()
  const showToast = useShowToast()

  async function deleteTarget(): Promise<void> {
    await ('recordId' in target ? records.deleteRecord(target.recordId) : target.onDelete())
    showToast('Deleted')
    onDeleted?.()
  }

  return (
    <DestructiveButton
      icon={Trash}
      label={label}
      dialog={{ icon: Trash, title: `${label}?`, message, confirmLabel: 'Delete' }}
      failureMessage="Couldn't delete it. Please try again."
      onConfirm={deleteTarget}
    />
  )
}
