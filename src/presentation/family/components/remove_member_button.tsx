import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'
import type { ReactElement } from 'react'
import { DestructiveButton } from '../../components/destructive_button'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'

interface RemoveMemberButtonProps {
  name: string
  onRemove(): Promise<void>
}

export function RemoveMemberButton({ name, onRemove }: RemoveMemberButtonProps): ReactElement {
  return (
    <DestructiveButton
      isCompact
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      dialog={{
        icon: UserRoundMinus,
        title: `Remove ${name}?`,
        message: 'They stop getting changes. What is on their phone stays there, read-only.',
        confirmLabel: 'Remove member',
      }}
      failureMessage={getCloudErrorMessage}
      onConfirm={onRemove}
    />
  )
}
