import Trash from 'lucide-react-native/icons/trash-2'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { EmptyState } from '../../components/empty_state'
import { IconCircle } from '../../components/icon_circle'
import { ConfirmedTaskButton } from '../../sync/components/confirmed_task_button'
import { SYNC_STATES } from '../../sync/sync_states'

export function RemovedOverview(): ReactElement {
  const { sync } = useServices()
  return (
    <>
      <EmptyState
        artwork={<IconCircle icon={UserRoundX} tone="warning" size={96} />}
        title={SYNC_STATES.removed.title}
        message="This phone keeps a read-only copy of the family's records. Delete it to go back to your own pets."
      />
      <ConfirmedTaskButton
        icon={Trash}
        label="Delete this copy"
        dialog={{
          icon: Trash,
          title: 'Delete this copy?',
          message:
            'You keep the pets that you had before joining. All others are removed from this phone.',
          confirmLabel: 'Delete',
        }}
        onConfirm={sync.leaveFamily}
      />
    </>
  )
}
