export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'

/** The operating system's side of expo-notifications. */
export const system = {
  reset() {
    this.requests = new Map()
    this.permission = { status: 'granted', granted: true, canAskAgain: true }
    this.lastResponse = null
  },
}
system.reset()

export const setNotificationHandler = jest.fn()
export const setNotificationChannelAsync = jest.fn()
export const setNotificationCategoryAsync = jest.fn()
export const dismissNotificationAsync = jest.fn(async () => undefined)
export const addNotificationResponseReceivedListener = () => ({ remove: jest.fn() })
export const getPermissionsAsync = async () => system.permission
export const requestPermissionsAsync = async () => system.permission
export const getLastNotificationResponse = () => system.lastResponse
export const getAllScheduledNotificationsAsync = async () => [...system.requests.values()]
export const scheduleNotificationAsync = async (request) =>
  system.requests.set(request.identifier, request)
export const cancelScheduledNotificationAsync = async (identifier) =>
  system.requests.delete(identifier)

export function clearLastNotificationResponse() {
  system.lastResponse = null
}
