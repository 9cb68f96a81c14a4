import * as Notifications from 'expo-notifications'
import type { NotificationResponse } from '@/ports/device/push_gateway'
import type { Unsubscribe } from '@/ports/unsubscribe'

export function findReminderId({ content }: Notifications.NotificationRequest): string | undefined {
  const reminderId = content.data?.reminderId
  return typeof reminderId === 'string' ? reminderId : undefined
}

export function subscribeToResponses(
  listener: (response: NotificationResponse) => void,
): Unsubscribe {
  function deliverResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    // Otherwise the next launch or listener would receive this response again.
    Notifications.clearLastNotificationResponse()
    // Android leaves the notification on screen after one of its action buttons is pressed.
    Notifications.dismissNotificationAsync(notification.request.identifier).catch(console.warn)

    const reminderId = findReminderId(notification.request)
    const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze'
    if (reminderId) listener({ reminderId, action: isButton ? actionIdentifier : 'open' })
  }

  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) deliverResponse(launchResponse)
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse)
  return () => subscription.remove()
}
