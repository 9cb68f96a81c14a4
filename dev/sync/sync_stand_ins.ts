import type { DevicePorts } from '@/ports/device/device_ports'
import type { SyncPorts } from '@/ports/sync/sync_ports'
import { logActivity } from '../panel/activity_log'
import type { StandIns } from '../panel/dev_controls'
import { DevCloud } from './dev_cloud'
import { createFamilyActions } from './family_actions'
import { createFakeAuthorizer } from './memory_cloud'
import { MemoryServer } from './memory_server'
import { createServerStorage } from './server_storage'
import { TEST_PASSWORD, TEST_SERVER_URL } from './test_logins'

export function createSyncStandIns(device: DevicePorts): StandIns<SyncPorts> {
  const server = new MemoryServer()
  const { loadServer, saveServer } = createServerStorage(device, server)
  const cloud = new DevCloud(server, device, saveServer)
  let serverLoad: Promise<void> | undefined

  function emptyCloud(): Promise<void> {
    server.eraseFiles()
    return saveServer()
  }

  return {
    ports: { cloud, authorizer: createFakeAuthorizer(device.clock, 'jordan') },
    prepareLaunch: () => (serverLoad ??= loadServer()),
    switches: cloud.switches,
    actions: [
      {
        label: 'Show the cloud login',
        run: () => logActivity(`${TEST_SERVER_URL}, user jordan, password ${TEST_PASSWORD}`),
      },
      ...createFamilyActions(device, cloud),
      { label: 'Empty the cloud', run: emptyCloud },
    ],
  }
}
