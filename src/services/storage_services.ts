import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '@/domain/settings/device_settings'
import type { DevicePorts } from '@/ports/device/device_ports'
import { createDeviceStore, type DeviceStore } from './common/device_store'
import { createRecordService, type RecordService } from './records/record_service'
import { createCrashLogService, type CrashLogService } from './settings/crash_log_service'
import { Vault } from './vault/vault'

/** The services that persist data. Every other service is built on these. */
export interface StorageServices {
  settings: DeviceStore<DeviceSettings>
  vault: Vault
  records: RecordService
  crashLog: CrashLogService
  /** The handler for failures of background work. */
  reportError(error: unknown): void
}

export function createStorageServices(ports: DevicePorts): StorageServices {
  const settings = createDeviceStore(ports.storage, 'settings', DEFAULT_DEVICE_SETTINGS)
  const crashLog = createCrashLogService(ports, settings)
  const vault = new Vault(ports, crashLog.reportError)
  const records = createRecordService(ports, vault, settings)
  return { settings, vault, records, crashLog, reportError: crashLog.reportError }
}
