import { shareAsync } from 'expo-sharing'
import type { ShareSheet } from '@/ports/device/share_sheet'

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
}
