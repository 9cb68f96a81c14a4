import Constants from 'expo-constants'
import { Paths } from 'expo-file-system'
import type { DevicePorts } from '@/ports/device/device_ports'
import { createExpoPushGateway } from '../notifications/expo_push_gateway'
import { appStateLifecycle } from './app_state_lifecycle'
import { asyncKeyValueStorage } from './async_key_value_storage'
import { readDeviceLocale } from './device_locale'
import { expoCryptography } from './expo_cryptography'
import { expoFilePicker } from './expo_file_picker'
import { createExpoFileStore } from './expo_file_store'
import { expoHaptics } from './expo_haptics'
import { expoImageEncoder } from './expo_image_encoder'
import { expoImagePicker } from './expo_image_picker'
import { expoLinker } from './expo_linker'
import { expoNetworkMonitor } from './expo_network_monitor'
import { expoSecureStorage } from './expo_secure_storage'
import { expoShareSheet } from './expo_share_sheet'
import { globalErrorDiagnostics } from './global_error_diagnostics'
import { NativeDatePicker } from './native_date_picker'
import { systemClock } from './system_clock'

export function createDeviceAdapters(): DevicePorts {
  const locale = readDeviceLocale()
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale,
    clock: systemClock,
    cryptography: expoCryptography,
    storage: asyncKeyValueStorage,
    secureStorage: expoSecureStorage,
    documentFiles: createExpoFileStore(Paths.document),
    cacheFiles: createExpoFileStore(Paths.cache),
    lifecycle: appStateLifecycle,
    network: expoNetworkMonitor,
    pushGateway: createExpoPushGateway(locale.languageTag),
    linker: expoLinker,
    haptics: expoHaptics,
    imagePicker: expoImagePicker,
    imageEncoder: expoImageEncoder,
    filePicker: expoFilePicker,
    shareSheet: expoShareSheet,
    diagnostics: globalErrorDiagnostics,
    DatePicker: NativeDatePicker,
  }
}
