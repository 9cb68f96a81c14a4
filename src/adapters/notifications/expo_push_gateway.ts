import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { toTimestamp, type LocalDateTime } from '@/domain/calendar/calendar_date'
import {
  getNotificationContent,
  getNotificationId,
  NOTIFICATION_SLOTS,
  type NotificationContent,
  type NotificationSlot,
} from '@/domain/reminders/notification_plan'
import type { NotificationPermission, PushGateway } from '@/ports/device/push_gateway'
import { findReminderId, subscribeToResponses } from './notification_responses'
import { CATEGORY_ID, CHANNEL_ID, configureNotifications } from './notification_setup'

export function createExpoPushGateway(locale: string): PushGateway {
  let isConfigured = false

  async function ensureConfigured(): Promise<void> {
    if (!isConfigured) await configureNotifications()
    isConfigured = true
  }

  async function getPermission(): Promise<NotificationPermission> {
    await ensureConfigured()
    return toPermission(await Notifications.getPermissionsAsync())
  }

  return {
    getPermission,
    onResponse: subscribeToResponses,

    async requestPermission() {
      await ensureConfigured()
      return toPermission(await Notifications.requestPermissionsAsync())
    },

    async schedule(reminder) {
      if ((await getPermission()) !== 'granted') return 'refused'
      for (const slot of NOTIFICATION_SLOTS) {
        const notification = reminder.notifications.find((planned) => planned.slot === slot)
        if (notification) {
          const content = getNotificationContent(reminder, notification, locale)
          await scheduleSlot(reminder.id, slot, content, notification.triggerAt)
        } else {
          await cancelSlot(reminder.id, slot)
        }
      }
      return 'scheduled'
    },

    async reschedule(id, notifyAt) {
      if ((await getPermission()) !== 'granted') return 'refused'
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      const request = requests.find(
        ({ identifier }) => identifier === getNotificationId(id, 'lead'),
      )
      if (!request) throw new Error(`Reminder ${id} has no pending lead notification`)
      const { title, body } = request.content
      await scheduleSlot(id, 'lead', { title: title ?? '', body: body ?? '' }, notifyAt)
      return 'scheduled'
    },

    async cancel(id) {
      for (const slot of NOTIFICATION_SLOTS) await cancelSlot(id, slot)
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return [...new Set(requests.flatMap((request) => findReminderId(request) ?? []))]
    },
  }
}

/** Scheduling under an existing identifier replaces that notification on both platforms. */
async function scheduleSlot(
  reminderId: string,
  slot: NotificationSlot,
  content: NotificationContent,
  triggerAt: LocalDateTime,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationId(reminderId, slot),
    content: { ...content, sound: true, categoryIdentifier: CATEGORY_ID, data: { reminderId } },
    trigger: toTrigger(triggerAt),
  })
}

function cancelSlot(reminderId: string, slot: NotificationSlot): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(getNotificationId(reminderId, slot))
}

/** A CALENDAR trigger follows time zone changes, but Android rejects it. */
function toTrigger(triggerAt: LocalDateTime): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes
  if (Platform.OS === 'android') {
    return { type: DATE, date: toTimestamp(triggerAt), channelId: CHANNEL_ID }
  }

  const [year, month, day] = triggerAt.date.split('-').map(Number)
  return { type: CALENDAR, year, month, day, hour: triggerAt.hour, minute: 0, repeats: false }
}

/** Android 13 reports the status 'denied' before its first prompt, so `canAskAgain` decides. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted'
  return !granted && canAskAgain ? 'undetermined' : 'refused'
}
