import MailClock from 'lucide-react-native/icons/mail-clock'
import MailX from 'lucide-react-native/icons/mail-x'
import type { ReactElement } from 'react'
import { SPACING } from '@/theme/geometry'
import { Card } from '../../components/card'
import { DestructiveButton } from '../../components/destructive_button'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'
import { Text } from '../../components/text'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'

interface PendingInviteCardProps {
  name: string
  hostName: string
  onWithdraw(): Promise<void>
}

export function PendingInviteCard({
  name,
  hostName,
  onWithdraw,
}: PendingInviteCardProps): ReactElement {
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={MailClock} tone="warning" />}
        title={name}
        subtitle="Hasn't joined yet"
      />
      <Text variant="caption">To join, they open Tailkeep and sign in to {hostName}.</Text>
      <DestructiveButton
        isCompact
        label="Withdraw invite"
        accessibilityLabel={`Withdraw invite to ${name}`}
        dialog={{
          icon: MailX,
          title: 'Withdraw this invite?',
          message: `${name} will lose access to the Tailkeep folder in your cloud.`,
          confirmLabel: 'Withdraw',
        }}
        failureMessage={getCloudErrorMessage}
        onConfirm={onWithdraw}
        style={{ alignSelf: 'flex-start', margin: -SPACING.sm }}
      />
    </Card>
  )
}
