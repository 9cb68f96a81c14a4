import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { getMembers } from '@/domain/family/membership'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useVault } from '@/hooks/use_vault'
import { LinkRow } from '../../components/link_row'

export function FamilySettingsRow(): ReactElement {
  const { role } = useDeviceSettings().openVault
  const memberCount = useVault(getMembers).length
  const summary =
    memberCount > 1 ? formatCount(memberCount, 'person', 'people') : 'Share pets and reminders'
  return (
    <LinkRow
      icon={UsersRound}
      tone="vaccine"
      title="Family"
      subtitle={role === 'removedMember' ? 'No longer a member' : summary}
      destination={['Family', undefined]}
    />
  )
}
