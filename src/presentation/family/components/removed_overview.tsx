import Trash from 'lucide-react-native/icons/trash-2'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { DestructiveButton } from '../../components/destructive_button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'
import { SYNC_STATES } from '../../sync/sync_states'

export function RemovedOverview(): ReactElement {
  const { sync } = useServices()
  return (
    <>
      <EmptyState
        artwork={<IconArtwork icon={UserRoundX} tone="warning" />}
        title={SYNC_STATES.removed.title}
        message="This phone keeps a read-only copy of the family's records. Delete it to go back to your own pets."
      />
      <DestructiveButton
        icon={Trash}
        label="Delete this copy"
        dialog={{
          icon: Trash,
          title: 'Delete this copy?',
          message:
            'You keep the pets that you brought or added. All others are removed from this phone.',
          confirmLabel: 'Delete',
        }}
        failureMessage={getCloudErrorMessage}
        onConfirm={sync.leaveFamily}
      />
    </>
  )
}
