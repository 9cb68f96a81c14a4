import type { ReactNode } from 'react'
import { useServices } from '@/hooks/app_context'
import { useCloudValue } from '@/hooks/use_cloud_value'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useCloudConnection } from '@/hooks/use_sync_status'
import { InvitationCard } from './invitation_card'

/** The invitations that this device can accept. The sync status explains a failure to load them. */
export function InvitationList(): ReactNode {
  const { value: invitations = [] } = useCloudValue(useServices().sync.listInvitations)
  const { family } = useCloudConnection()
  const { role } = useDeviceSettings().openVault
  if (role === 'member') return null

  // A removed member can rejoin the same family, and must delete their copy to join another.
  return invitations
    .filter(({ vaultId }) => role === 'owner' || vaultId === family?.vaultId)
    .map((invitation) => <InvitationCard key={invitation.shareId} invitation={invitation} />)
}
