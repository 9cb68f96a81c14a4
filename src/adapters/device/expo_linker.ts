import * as Linking from 'expo-linking'
import { Platform } from 'react-native'
import type { Linker } from '@/ports/device/linker'

const DIRECTIONS_URL_PREFIX = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='

export const expoLinker: Linker = {
  // `canOpenURL` is not consulted: on Android it is false without a manifest query.
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone}`)
  },

  async openDirections(address) {
    await Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address))
  },

  openAppSettings: () => Linking.openSettings(),

  onIncomingUrl(listener) {
    function deliverUrl(url: string | null): void {
      if (!url) return
      // The native module keeps the last URL and would hand it to the next listener too.
      Linking.clearInitialURL()
      listener(url)
    }

    deliverUrl(Linking.getLinkingURL())
    const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url))
    return () => subscription.remove()
  },
}
