import type { ReactElement } from 'react'
import { useTier } from '@/hooks/use_access'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useCloudConnection } from '@/hooks/use_sync_status'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'
import { SyncNotice } from '../../sync/components/sync_notice'
import { FamilyIntroduction } from '../components/family_introduction'
import { InvitationList } from '../components/invitation_list'
import { MemberOverview } from '../components/member_overview'
import { OwnerOverview } from '../components/owner_overview'
import { RemovedOverview } from '../components/removed_overview'

export function FamilyPage(): ReactElement {
  const { account } = useCloudConnection()
  const { role } = useDeviceSettings().openVault
  if (!account) {
    return (
      <Screen title="Family">
        <ConnectPrompt />
      </Screen>
    )
  }
  return (
    <Screen title="Family">
      {role !== 'removedMember' && <SyncNotice />}
      <InvitationList />
      {role === 'owner' && <OwnerOverview account={account} />}
      {role === 'member' && <MemberOverview account={account} />}
      {role === 'removedMember' && <RemovedOverview />}
    </Screen>
  )
}

function ConnectPrompt(): ReactElement {
  const navigation = useRootNavigation()
  const tier = useTier()
  const action = { label: 'Connect your cloud', onPress: () => navigation.navigate('Cloud') }
  return (
    <>
      <FamilyIntroduction action={action} />
      {tier === 'free' && (
        <Notice
          title="Been invited?"
          message="Joining a family is free. Your invite appears once you connect."
          actions={[action]}
        />
      )}
    </>
  )
}
