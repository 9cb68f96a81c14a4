import BellOff from 'lucide-react-native/icons/bell-off'
import MoonStar from 'lucide-react-native/icons/moon-star'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useNotificationPermission, useReminders } from '@/hooks/use_reminders'
import { Notice } from '../../components/notice'
import { useRootNavigation } from '../../navigation/routes'
import { usePermissionAction } from '../use_permission_action'

/** Warns about whatever would stop notifications from arriving. */
export function DeliveryNotice(): ReactElement | null {
  const navigation = useRootNavigation()
  const permission = useNotificationPermission()
  const permissionAction = usePermissionAction()
  const { hasSeenHibernationGuide } = useDeviceSettings()
  const hasReminders = useReminders().length > 0

  if (permission !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Reminders show here, but your phone won't alert you."
        actions={[permissionAction]}
      />
    )
  }
  if (Platform.OS !== 'android' || hasSeenHibernationGuide || !hasReminders) return null
  return (
    <Notice
      icon={MoonStar}
      title="Keep yearly reminders on time"
      message="Android pauses apps that you haven't opened for a few months."
      actions={[{ label: 'Show me how', onPress: () => navigation.navigate('HibernationGuide') }]}
    />
  )
}
