import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { HapticFeedback, Haptics } from '@/ports/device/haptics'

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
}

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    notificationAsync(FEEDBACK_TYPES[feedback]).catch(console.warn)
  },
}
