import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

export const CHANNEL_ID = 'reminders'
export const CATEGORY_ID = 'reminder'

/** Android shows no permission prompt until the channel exists. */
export async function configureNotifications(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    })
  }

  // An action that does not open the app is lost when the app is not running.
  const options = { opensAppToForeground: true }
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze 1 day', options },
  ])
}
