import { createHash, randomUUID } from 'node:crypto'
import { createElement } from 'react'
import { toTimestamp } from '@/domain/calendar/calendar_date'
import { FakeLinker } from '../../dev/fakes/fake_linker'
import { FakeNetworkMonitor } from '../../dev/fakes/fake_network_monitor'
import { FakePushGateway } from '../../dev/fakes/fake_push_gateway'
import { ListenerSet } from '../../dev/fakes/listener_set'
import { MemoryFileStore } from '../../dev/fakes/memory_file_store'
import { FakeClock } from './fake_clock'
import { MemoryStorage } from './memory_storage'

export const TODAY = '2027-01-09'

const DEFAULT_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  usesMetricSystem: true,
  firstWeekday: 0,
}

export function createDeviceFakes({ today = TODAY, hour = 12, locale = {} } = {}) {
  const clock = new FakeClock(toTimestamp({ date: today, hour }))
  const disk = new Map()
  const cacheFiles = new MemoryFileStore(disk, 'file:///cache/')
  return {
    appVersion: '1.0.0',
    locale: { ...DEFAULT_LOCALE, ...locale },
    clock,
    cryptography: {
      createUuid: () => randomUUID(),
      computeDigest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest('hex'),
    },
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    documentFiles: new MemoryFileStore(disk, 'file:///documents/'),
    cacheFiles,
    lifecycle: createFakeLifecycle(),
    network: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(clock),
    linker: new FakeLinker(),
    haptics: { playFeedback: jest.fn() },
    imagePicker: { pickImages: jest.fn(async () => []) },
    imageEncoder: {
      encodeJpeg: (uri, maxDimension) => encodeFakeJpeg(cacheFiles, uri, maxDimension),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    shareSheet: { shareFile: jest.fn(async () => undefined) },
    diagnostics: { logError: jest.fn(), onUncaughtError: () => () => undefined },
    DatePicker: ({ label, ...props }) =>
      createElement('DatePicker', { 'aria-label': label, ...props }),
  }
}

function createFakeLifecycle() {
  const foregroundListeners = new ListenerSet()
  const backgroundListeners = new ListenerSet()
  return {
    onForeground: (listener) => foregroundListeners.add(listener),
    onBackground: (listener) => backgroundListeners.add(listener),
    enterForeground: () => foregroundListeners.emit(),
    enterBackground: () => backgroundListeners.emit(),
  }
}

async function encodeFakeJpeg(cacheFiles, uri, maxDimension) {
  const path = `${randomUUID()}.jpg`
  await cacheFiles.write(path, `JPEG of ${uri}`)
  return { uri: cacheFiles.getUri(path), width: maxDimension, height: maxDimension }
}
