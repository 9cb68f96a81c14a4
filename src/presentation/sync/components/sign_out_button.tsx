import CloudOff from 'lucide-react-native/icons/cloud-off'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { DestructiveButton } from '../../components/destructive_button'
import { getCloudErrorMessage } from '../cloud_error_messages'

/** Once signed out, it offers to forget the cloud, which ends the warning. */
export function SignOutButton(): ReactElement | null {
  const { sync } = useServices()
  const { state } = useSyncStatus()
  const { role } = useDeviceSettings().openVault

  if (state !== 'signedOut' && state !== 'removed') {
    return (
      <DestructiveButton
        icon={LogOut}
        label="Sign out of this cloud"
        dialog={{
          icon: LogOut,
          title: 'Sign out?',
          message: 'Syncing stops. Your records stay on this phone and in your cloud.',
          confirmLabel: 'Sign out',
        }}
        failureMessage={getCloudErrorMessage}
        onConfirm={sync.signOut}
      />
    )
  }
  if (role !== 'owner') return null
  return (
    <DestructiveButton
      icon={CloudOff}
      label="Stop using this cloud"
      dialog={{
        icon: CloudOff,
        title: 'Stop using this cloud?',
        message: "Tailkeep will no longer remind you to sign in. Your records aren't deleted.",
        confirmLabel: 'Stop',
      }}
      failureMessage={getCloudErrorMessage}
      onConfirm={sync.forgetAccount}
    />
  )
}
