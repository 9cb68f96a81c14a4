import type { ReactElement } from 'react'
import { useCloudConnection } from '@/hooks/use_sync_status'
import { RowCard } from '../../components/card'
import { Screen } from '../../components/screen/screen'
import { FamilySettingsRow } from '../../family/components/family_settings_row'
import { InvitationList } from '../../family/components/invitation_list'
import { AccountCard } from '../components/account_card'
import { CloudIntroduction } from '../components/cloud_introduction'
import { SignInButtons } from '../components/sign_in_buttons'
import { SignOutButton } from '../components/sign_out_button'
import { SyncStatusCard } from '../components/sync_status_card'

export function CloudPage(): ReactElement {
  const { account } = useCloudConnection()
  if (!account) {
    return (
      <Screen title="Your cloud" footer={<SignInButtons />}>
        <CloudIntroduction />
      </Screen>
    )
  }
  return (
    <Screen title="Your cloud">
      <InvitationList />
      <SyncStatusCard />
      <AccountCard account={account} />
      <RowCard>
        <FamilySettingsRow />
      </RowCard>
      <SignOutButton />
    </Screen>
  )
}
