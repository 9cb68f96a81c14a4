// Stands in for the native modules that jest-expo does not simulate, so that the production
// adapters can run. File system, localization and the other Expo modules use jest-expo's mocks.
import { randomFillSync } from 'node:crypto'

const mockFillRandom = randomFillSync

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-notifications', () => jest.requireActual('../fakes/native/expo_notifications'))
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: (bytes) => mockFillRandom(bytes),
}))
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}))
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { scheme: 'tailkeep', includedTier: 'free' } },
}))
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      async downloadAsync() {
        const { File, Paths } = jest.requireActual('expo-file-system')
        const file = new File(Paths.cache, 'asset')
        file.write('content')
        return { localUri: file.uri }
      },
    }),
  },
}))
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView')
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

jest.mock('expo-widgets/build/ExpoWidgets', () => {
  const updateTimeline = jest.fn()
  const widgetsDirectory = jest.requireActual('expo-file-system').Paths.document.uri
  return { widgetsDirectory, updateTimeline, Widget: jest.fn(() => ({ updateTimeline })) }
})
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 180 }],
    drawWidgetById: jest.fn(),
  },
}))

globalThis.expo.modules.TailkeepStoreKit = { getEntitledProductIds: async () => [] }
globalThis.expo.modules.ExpoIntentLauncher = {}
