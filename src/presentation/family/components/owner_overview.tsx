import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { ReactElement } from 'react'
import { getMemberId, getMembers } from '@/domain/family/membership'
import { getHostName, type CloudAccount } from '@/domain/sync/cloud_account'
import { SetupError } from '@/domain/sync/sync_error'
import { useServices } from '@/hooks/app_context'
import { useTier } from '@/hooks/use_access'
import { useCloudValue } from '@/hooks/use_cloud_value'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { SectionTitle } from '../../components/section'
import { Spinner } from '../../components/spinner'
import { useRootNavigation } from '../../navigation/routes'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'
import { FamilyIntroduction } from './family_introduction'
import { MemberList } from './member_list'
import { PendingInviteCard } from './pending_invite_card'
import { RemoveMemberButton } from './remove_member_button'

export function OwnerOverview({ account }: { account: CloudAccount }): ReactElement {
  const { sync } = useServices()
  const navigation = useRootNavigation()
  const isPaid = useTier() === 'paid'
  const members = useVault(getMembers)
  const { value: shares, error, setValue: setShares } = useCloudValue(sync.loadShares)
  const pendingShares = (shares ?? []).filter(
    ({ userId }) => !members.some(({ id }) => id === getMemberId('member', userId)),
  )
  const hasFamily = pendingShares.length > 0 || members.some(({ role }) => role === 'member')
  const inviteAction = {
    label: 'Invite someone',
    onPress: () => navigation.navigate(isPaid ? 'InviteForm' : 'Paywall'),
  }

  async function removeMember(memberId: string): Promise<void> {
    setShares(await sync.removeMember(memberId))
  }

  if (error instanceof SetupError) {
    return (
      <FamilyIntroduction
        title="This cloud can't send invites"
        message={getCloudErrorMessage(error)}
      />
    )
  }
  if (!hasFamily && !shares && !error) {
    return <Spinner label="Loading family" style={{ flexGrow: 1 }} />
  }
  if (!hasFamily) {
    return (
      <>
        <LoadFailureNotice error={error} />
        <FamilyIntroduction action={inviteAction} />
      </>
    )
  }
  return (
    <>
      <LoadFailureNotice error={error} />
      {!isPaid && (
        <Notice message="Your family still syncs. Without Plus, each of you can edit one pet." />
      )}
      <Button variant="dashed" icon={UserRoundPlus} {...inviteAction} />
      <MemberList
        ownMemberId={getMemberId('owner', account.userId)}
        renderAction={({ id, displayLabel }) => (
          <RemoveMemberButton name={displayLabel} onRemove={() => removeMember(id)} />
        )}
      />
      {pendingShares.length > 0 && <SectionTitle>Invited</SectionTitle>}
      {pendingShares.map(({ userId, displayName }) => (
        <PendingInviteCard
          key={userId}
          name={displayName}
          hostName={getHostName(account.filesUrl)}
          onWithdraw={() => removeMember(getMemberId('member', userId))}
        />
      ))}
    </>
  )
}

/** Renders nothing while the sync warning already names the cause. */
function LoadFailureNotice({ error }: { error: unknown }): ReactElement | null {
  const { sync } = useServices()
  const { problem } = useSyncStatus()
  if (!error || problem) return null
  return (
    <Notice
      tone="warning"
      title="Couldn't load your invites"
      message={getCloudErrorMessage(error)}
      actions={[{ label: 'Try again', onPress: sync.syncNow }]}
    />
  )
}
