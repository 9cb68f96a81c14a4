import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { getMemberId } from '@/domain/family/membership'
import type { CloudAccount } from '@/domain/sync/cloud_account'
import { useServices } from '@/hooks/app_context'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { DestructiveButton } from '../../components/destructive_button'
import { Column } from '../../components/stack'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'
import { FamilyIntroduction } from './family_introduction'
import { MemberList } from './member_list'

export function MemberOverview({ account }: { account: CloudAccount }): ReactElement {
  const { sync } = useServices()
  const { problem, pendingRecordCount } = useSyncStatus()
  const hasUnsentChanges = problem !== undefined && pendingRecordCount > 0
  const unsentWarning = hasUnsentChanges
    ? ` The family won't get ${formatCount(pendingRecordCount, 'change')} that couldn't be synced.`
    : ''
  return (
    <>
      <Column>
        <FamilyIntroduction
          title="You share these pets"
          message="Everyone gets the same reminders. Marking one done clears it for all of you."
        />
      </Column>
      <MemberList ownMemberId={getMemberId('member', account.userId)} />
      <DestructiveButton
        icon={LogOut}
        label="Leave family"
        dialog={{
          icon: LogOut,
          title: 'Leave this family?',
          message: `You keep the pets that you brought or added. All others are removed from this phone.${unsentWarning}`,
          confirmLabel: 'Leave',
        }}
        failureMessage={getCloudErrorMessage}
        onConfirm={() => sync.leaveFamily({ discardsUnsentChanges: hasUnsentChanges })}
      />
    </>
  )
}
