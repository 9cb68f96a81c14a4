import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Tells a screen reader about a state that replaces a screen's content without navigating. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
}
