import { appStateLifecycle } from '@/adapters/device/app_state_lifecycle'
import { asyncKeyValueStorage as storage } from '@/adapters/device/async_key_value_storage'
import { readDeviceLocale } from '@/adapters/device/device_locale'
import { expoCryptography } from '@/adapters/device/expo_cryptography'
import { expoFilePicker } from '@/adapters/device/expo_file_picker'
import { expoImageEncoder } from '@/adapters/device/expo_image_encoder'
import { expoImagePicker } from '@/adapters/device/expo_image_picker'
import type { DevicePorts } from '@/ports/device/device_ports'
import { version } from '../../package.json'
import { createClockStandIn } from '../fakes/adjustable_clock'
import { FakeLinker } from '../fakes/fake_linker'
import { FakeNetworkMonitor } from '../fakes/fake_network_monitor'
import { FakePushGateway } from '../fakes/fake_push_gateway'
import { ListenerSet } from '../fakes/listener_set'
import { logActivity } from '../panel/activity_log'
import type { StandIns } from '../panel/dev_controls'
import { BrowserDatePicker } from './browser_date_picker'
import { IndexedDbFileStore, loadIndexedDbDisk } from './indexed_db_file_store'
import { createStorageStandIn } from './storage_stand_in'

/** Keeps the adapters whose libraries work in a browser, and stands in for the rest. */
export async function createBrowserDevice(): Promise<StandIns<DevicePorts>> {
  const disk = await loadIndexedDbDisk()
  const {
    ports: { clock },
    actions: clockActions = [],
  } = await createClockStandIn(storage)
  const { ports: storagePorts, switches: storageSwitches = [] } = createStorageStandIn(storage)
  const locale = readDeviceLocale()
  const pushGateway = new FakePushGateway(clock)
  const network = new FakeNetworkMonitor()
  const linker = new FakeLinker((url) => logActivity(`Opened ${url}`))
  const foregroundListeners = new ListenerSet()
  const errorListeners = new ListenerSet<unknown>()
  appStateLifecycle.onForeground(() => foregroundListeners.emit(undefined))
  if ((await storage.getAllKeys()).length === 0) pushGateway.permission = 'undetermined'

  function setNotificationsRefused(isRefused: boolean): void {
    pushGateway.permission = isRefused ? 'refused' : 'granted'
    // On a phone the user changes this in the system's settings and then returns to the app.
    foregroundListeners.emit(undefined)
  }

  function logPendingNotifications(): void {
    for (const { triggerAt, title } of pushGateway.getPending().reverse()) {
      logActivity(`${triggerAt.date} ${triggerAt.hour}:00 ${title}`)
    }
  }

  return {
    ports: {
      appVersion: version,
      // A browser reports neither the measurement system nor the first weekday.
      locale:
        locale.regionCode === 'US'
          ? { ...locale, usesMetricSystem: false, firstWeekday: 0 }
          : locale,
      clock,
      cryptography: expoCryptography,
      ...storagePorts,
      secureStorage: {
        getItem: (key) => storage.getItem(`secure/${key}`),
        setItem: (key, value) => storage.setItem(`secure/${key}`, value),
        removeItem: (key) => storage.multiRemove([`secure/${key}`]),
      },
      documentFiles: new IndexedDbFileStore(disk, 'documents/'),
      cacheFiles: new IndexedDbFileStore(disk, 'cache/'),
      lifecycle: {
        ...appStateLifecycle,
        onForeground: (listener) => foregroundListeners.add(listener),
      },
      network,
      pushGateway,
      linker,
      haptics: { playFeedback: (feedback) => logActivity(`Haptic feedback: ${feedback}`) },
      imagePicker: expoImagePicker,
      imageEncoder: expoImageEncoder,
      filePicker: expoFilePicker,
      shareSheet: { shareFile: downloadFile },
      diagnostics: {
        logError: console.warn,
        onUncaughtError: (listener) => errorListeners.add(listener),
      },
      DatePicker: BrowserDatePicker,
    },
    switches: [
      { label: 'Notifications refused', onChange: setNotificationsRefused },
      { label: 'Offline', onChange: (isOffline) => network.setOnline(!isOffline) },
      ...storageSwitches,
    ],
    actions: [
      ...clockActions,
      {
        label: 'Open link',
        placeholder: 'tailkeep://emergency',
        run: (url) => linker.incomingUrls.emitOrQueue(url),
      },
      { label: 'List notifications', run: logPendingNotifications },
      {
        label: 'Raise an error',
        run: () => errorListeners.emit(new Error('Raised from the dev panel')),
      },
    ],
  }
}

async function downloadFile(uri: string, mimeType: string): Promise<void> {
  const response = await fetch(uri)
  const href = URL.createObjectURL(new Blob([await response.blob()], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: 'Tailkeep' }).click()
}
