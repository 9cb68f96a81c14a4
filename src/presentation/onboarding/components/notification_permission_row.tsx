import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useNotificationPermission } from '@/hooks/use_reminders'
import { Badge } from '../../components/badge'
import { Button } from '../../components/button'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { usePermissionAction } from '../../reminders/use_permission_action'

export function NotificationPermissionRow(): ReactElement {
  const permission = useNotificationPermission()
  const action = usePermissionAction()
  return (
    <ListRow
      leading={<IconCircle icon={Bell} tone="vaccine" />}
      title="Reminders"
      subtitle={permission === 'refused' ? 'Notifications are off' : 'Before anything is due'}
      trailing={
        permission === 'granted' ? (
          <Badge icon={Check} tone="success" label="On" />
        ) : (
          <Button isCompact {...action} />
        )
      }
    />
  )
}
