import { TEST_PASSWORD, TEST_SERVER_URL } from '../../dev/sync/test_logins'
import { flushPromises, launchServices } from './launch_services'

export async function connectDevice({ sync }, login = {}) {
  await sync.connectWithPassword({
    address: TEST_SERVER_URL,
    username: 'jordan',
    password: TEST_PASSWORD,
    ...login,
  })
  await flushPromises()
}

/** Starts a device's services, signs in with `login` and waits for the first sync. */
export async function launchConnected({ login, ...options } = {}) {
  const device = await launchServices(options)
  await connectDevice(device, login)
  return device
}

/** Starts another connected device on the server of `device`. */
export function launchPeer(device, options = {}) {
  return launchConnected({ server: device.ports.cloud.server, ...options })
}

/** Starts Sam's device on the free tier, invited by `owner`. */
export async function launchInvitee(owner, options = {}) {
  await owner.sync.inviteMember('sam@example.com')
  await syncDevices(owner)
  return launchPeer(owner, { tier: 'free', login: { username: 'sam' }, ...options })
}

export async function acceptInvitation({ sync }, { bringsOwnPets = false } = {}) {
  const [invitation] = await sync.listInvitations()
  await sync.joinFamily(invitation, { bringsOwnPets })
  await flushPromises()
}

export async function launchMember(owner, { bringsOwnPets, ...options } = {}) {
  const member = await launchInvitee(owner, options)
  await acceptInvitation(member, { bringsOwnPets })
  await syncDevices(owner)
  return member
}

/** Syncs `devices` one after the other. */
export async function syncDevices(...devices) {
  for (const { sync } of devices) await sync.syncNow()
  await flushPromises()
}

export async function advanceClock({ ports }, durationMs) {
  ports.clock.advanceBy(durationMs)
  await flushPromises()
}

export function getProblem({ sync }) {
  return sync.activityStore.getState().problem
}

/** Returns the keys of the server's files in the directories named `directoryName`. */
export function listServerFiles({ ports }, directoryName) {
  return [...ports.cloud.server.files.keys()].filter((key) => key.includes(`/${directoryName}/`))
}

/** Returns the ids of the records in the vault of `userId` on the server. */
export function listServerIds(device, userId = 'jordan') {
  return listServerFiles(device, `Tailkeep-${userId}/records`)
    .flatMap((key) => JSON.parse(Buffer.from(device.ports.cloud.server.files.get(key))).records)
    .map(({ id }) => id)
}
