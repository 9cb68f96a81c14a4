import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'
import type { ReactElement } from 'react'
import { ConfirmedTaskButton } from '../../sync/components/confirmed_task_button'

interface RemoveMemberButtonProps {
  name: string
  onRemove(): Promise<void>
}

export function RemoveMemberButton({ name, onRemove }: RemoveMemberButtonProps): ReactElement {
  return (
    <ConfirmedTaskButton
      isCompact
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      dialog={{
        icon: UserRoundMinus,
        title: `Remove ${name}?`,
        message: 'They stop getting changes. What is on their phone stays there, read-only.',
        confirmLabel: 'Remove member',
      }}
      onConfirm={onRemove}
    />
  )
}
