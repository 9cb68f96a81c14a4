import { createWebDavCloud } from '@/adapters/sync/webdav_cloud'
import { TEST_PASSWORD, TEST_SERVER_URL } from '../../dev/sync/test_logins'
import { createDeviceFakes } from '../fakes/device_fakes'
import { createSyncFakes } from '../fakes/sync_fakes'

/** A target is a `Cloud` with the address of its server. */
export function startFakeTarget() {
  const { cloud } = createSyncFakes(createDeviceFakes())
  return { cloud, url: TEST_SERVER_URL, stop: () => undefined }
}

export async function startProductionTarget(startServer) {
  const device = createDeviceFakes()
  return { ...(await startServer()), cloud: createWebDavCloud(device), clock: device.clock }
}

export async function signIn({ cloud, url }, username = 'jordan', password = TEST_PASSWORD) {
  const credentials = { kind: 'password', username, password }
  const account = await cloud.findAccount(url, credentials)
  return { ...cloud.openSession(account, { getCredentials: async () => credentials }), account }
}
