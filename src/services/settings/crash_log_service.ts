import { formatCrashReport, toCrashReport, type CrashReport } from '@/domain/settings/crash_report'
import type { DeviceSettings } from '@/domain/settings/device_settings'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { BackgroundService } from '../common/background_service'
import { createDeviceStore, type DeviceStore } from '../common/device_store'
import type { ReadonlyStore } from '../common/readonly_store'

const MAX_REPORT_COUNT = 20
const SHARED_LOG_PATH = 'Tailkeep crash log.txt'

interface CrashLog {
  /** Newest first. */
  reports: CrashReport[]
}

export interface CrashLogService extends BackgroundService {
  store: ReadonlyStore<CrashLog>
  /** Logs `error`, and keeps a report when the user has opted in. It never throws. */
  reportError(error: unknown): void
  /** Opting out also erases the log. */
  setEnabled(isEnabled: boolean): Promise<void>
  clearLog(): Promise<void>
  shareLog(): Promise<void>
}

export function createCrashLogService(
  ports: DevicePorts,
  settings: DeviceStore<DeviceSettings>,
): CrashLogService {
  const { appVersion, cacheFiles, clock, diagnostics, shareSheet, storage } = ports
  const store = createDeviceStore<CrashLog>(storage, 'crash-log', { reports: [] })

  async function storeReport(error: unknown): Promise<void> {
    if (!settings.getState().isCrashLogEnabled) return
    const report = toCrashReport(error, clock.now(), appVersion)
    await store.update(({ reports }) => ({
      reports: [report, ...reports].slice(0, MAX_REPORT_COUNT),
    }))
  }

  function clearLog(): Promise<void> {
    return store.update({ reports: [] })
  }

  return {
    store,
    clearLog,
    load: store.load,
    start: () => diagnostics.onUncaughtError(storeReport),
    reportError(error) {
      diagnostics.logError(error)
      storeReport(error).catch((storageError) => diagnostics.logError(storageError))
    },
    async setEnabled(isEnabled) {
      await settings.update({ isCrashLogEnabled: isEnabled })
      if (!isEnabled) await clearLog()
    },
    async shareLog() {
      await cacheFiles.write(
        SHARED_LOG_PATH,
        store.getState().reports.map(formatCrashReport).join('\n\n'),
      )
      await shareSheet.shareFile(cacheFiles.getUri(SHARED_LOG_PATH), 'text/plain')
    },
  }
}
