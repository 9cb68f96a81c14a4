import type { DevicePorts } from '@/ports/device/device_ports'
import type { StandIns } from '../panel/dev_controls'

/** Only the vault's calls fail, so that the dev panel can still store its switches. */
export function createStorageStandIn(
  storage: DevicePorts['storage'],
): StandIns<Pick<DevicePorts, 'storage'>> {
  let failsReads = false
  let failsWrites = false
  return {
    ports: {
      storage: {
        ...storage,
        async getAllKeys() {
          if (failsReads) throw new Error('Simulated failure of getAllKeys')
          return storage.getAllKeys()
        },
        async setItem(key, value) {
          if (failsWrites && key.startsWith('vaults/')) {
            throw new Error(`Simulated failure of setItem for key ${key}`)
          }
          await storage.setItem(key, value)
        },
      },
    },
    switches: [
      { label: 'Storage reads fail', onChange: (isOn) => (failsReads = isOn) },
      { label: 'Storage writes fail', onChange: (isOn) => (failsWrites = isOn) },
    ],
  }
}
