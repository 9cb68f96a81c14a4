import Lock from 'lucide-react-native/icons/lock'
import MailOpen from 'lucide-react-native/icons/mail-open'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState, type ReactElement } from 'react'
import type { Invitation } from '@/domain/family/share'
import { getPets } from '@/domain/vault/household'
import { usePorts, useServices } from '@/hooks/app_context'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useShowToast } from '../../components/feedback/toast'
import { useBusyTask } from '../../components/feedback/use_busy_task'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { haptics } = usePorts()
  const { sync } = useServices()
  const { role } = useDeviceSettings().openVault
  const hasOwnPets = useVault(getPets).length > 0 && role === 'owner'
  const showToast = useShowToast()
  const { isBusy, runTask } = useBusyTask(getCloudErrorMessage)
  const [isAsking, setIsAsking] = useState(false)

  function joinFamily(bringsOwnPets: boolean): void {
    runTask(async () => {
      await sync.joinFamily(invitation, { bringsOwnPets })
      haptics.playFeedback('success')
      showToast('You joined the family')
    })
  }

  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={MailOpen} tone="vaccine" />}
        title={`${invitation.ownerName} invited you`}
        subtitle="See and edit their pets, and get the same reminders."
      />
      <Button
        label="Join family"
        isBusy={isBusy}
        onPress={() => (hasOwnPets ? setIsAsking(true) : joinFamily(false))}
      />
      {isAsking && (
        <OptionSheet
          title="Bring your own pets?"
          subtitle="This phone shows one set of pets at a time."
          onClose={() => setIsAsking(false)}
          options={[
            {
              label: 'Bring my pets',
              description: 'Their records and files are uploaded for the family to see and edit.',
              leading: <IconCircle icon={PawPrint} tone="medication" />,
              onPress: () => joinFamily(true),
            },
            {
              label: 'Keep them private',
              description: "They're hidden on this phone, without reminders, until you leave.",
              leading: <IconCircle icon={Lock} tone="weight" />,
              onPress: () => joinFamily(false),
            },
          ]}
        />
      )}
    </Card>
  )
}
