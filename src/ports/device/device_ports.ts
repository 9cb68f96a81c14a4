import type { ComponentType } from 'react'
import type { DeviceLocale } from '@/domain/common/locale'
import type { AppLifecycle } from './app_lifecycle'
import type { Clock } from './clock'
import type { Cryptography } from './cryptography'
import type { DatePickerProps } from './date_picker'
import type { Diagnostics } from './diagnostics'
import type { FilePicker } from './file_picker'
import type { FileStore } from './file_store'
import type { Haptics } from './haptics'
import type { ImageEncoder, ImagePicker } from './images'
import type { KeyValueStorage } from './key_value_storage'
import type { Linker } from './linker'
import type { NetworkMonitor } from './network_monitor'
import type { PushGateway } from './push_gateway'
import type { SecureStorage } from './secure_storage'
import type { ShareSheet } from './share_sheet'

/** The phone's capabilities that several features share. */
export interface DevicePorts {
  appVersion: string
  locale: DeviceLocale
  clock: Clock
  cryptography: Cryptography
  storage: KeyValueStorage
  secureStorage: SecureStorage
  /** Kept across launches and included in the device's backup. */
  documentFiles: FileStore
  /** The system may clear these at any time. */
  cacheFiles: FileStore
  lifecycle: AppLifecycle
  network: NetworkMonitor
  pushGateway: PushGateway
  linker: Linker
  haptics: Haptics
  imagePicker: ImagePicker
  imageEncoder: ImageEncoder
  filePicker: FilePicker
  shareSheet: ShareSheet
  diagnostics: Diagnostics
  DatePicker: ComponentType<DatePickerProps>
}
