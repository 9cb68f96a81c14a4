import { getPets } from '@/domain/vault/household'
import { MemoryServer } from '../../../dev/sync/memory_server'
import { PLAIN_SERVER_URL, TEST_PASSWORD } from '../../../dev/sync/test_logins'
import { buildCat, buildPet } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'
import {
  advanceClock,
  connectDevice,
  getProblem,
  launchConnected,
  launchMember,
  launchPeer,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

describe('connecting', () => {
  it('uploads the records that the device already has', async () => {
    const device = await launchConnected({ records: [buildPet()] })

    expect(listServerIds(device)).toEqual(['biscuit'])
  })

  it('accepts a login with pasted whitespace', async () => {
    const login = {
      address: ' Cloud.Example.com/ ',
      username: 'jordan ',
      password: `${TEST_PASSWORD}\n`,
    }

    const device = await launchConnected({ records: [buildPet()], login })

    expect(listServerIds(device)).toEqual(['biscuit'])
  })

  it('sends nothing to an http address', async () => {
    const device = await launchServices()

    await expect(connectDevice(device, { address: 'http://cloud.example.com' })).rejects.toThrow()

    expect(device.ports.cloud.requests).toEqual([])
  })

  it('does not store a rejected password', async () => {
    const device = await launchServices()

    await expect(connectDevice(device, { password: 'wrong' })).rejects.toThrow()

    expect(device.ports.secureStorage.values.size).toBe(0)
  })

  it("refuses another user's share that has the name of the own directory", async () => {
    const device = await launchServices({ records: [buildPet()] })
    const { server } = device.ports.cloud
    await server.openDrive('robin').createDirectory('Tailkeep-jordan')
    await server.openShareApi('robin').createShare('Tailkeep-jordan', 'jordan@example.com')

    await expect(connectDevice(device)).rejects.toMatchObject({ problem: 'directoryNotOwned' })
  })

  it('stays signed in when a screen sends a request as soon as the account appears', async () => {
    const device = await launchServices()
    device.sync.connectionStore.subscribe(() => device.sync.listInvitations().catch(() => []))

    await connectDevice(device)

    expect(getProblem(device)).toBeUndefined()
  })

  it('does not give the new password to a request for the previous server', async () => {
    const device = await launchConnected()
    const openSession = jest.spyOn(device.ports.cloud, 'openSession')
    await device.sync.listInvitations()
    const [, previousSessionOptions] = openSession.mock.lastCall

    await connectDevice(device, { address: PLAIN_SERVER_URL })

    await expect(previousSessionOptions.getCredentials()).rejects.toThrow('signedOut')
  })

  it('keeps the password out of ordinary storage', async () => {
    const { ports } = await launchConnected()

    expect([...ports.storage.values.values()].join()).not.toContain(TEST_PASSWORD)
  })
})

describe('browser sign-in', () => {
  it('connects nothing when it is cancelled', async () => {
    const { sync, ports } = await launchServices()
    jest.spyOn(ports.authorizer, 'signIn').mockResolvedValue(null)

    await sync.connectInBrowser()

    expect(sync.connectionStore.getState().account).toBeUndefined()
  })

  it('refreshes an expired token once for all requests', async () => {
    const device = await launchServices()
    const refreshTokens = jest.spyOn(device.ports.authorizer, 'refreshTokens')
    await device.sync.connectInBrowser()
    await flushPromises()

    await Promise.all([advanceClock(device, 3_600_000), device.sync.listInvitations()])

    expect(refreshTokens).toHaveBeenCalledTimes(1)
  })
})

describe('an access token that the server rejects before its expiry', () => {
  let device

  beforeEach(async () => {
    device = await launchServices()
    await device.sync.connectInBrowser()
    await flushPromises()
    Object.assign(device.ports.cloud, { refusal: 'signedOut', requests: [] })
  })

  it('is refreshed without signing the user out', async () => {
    const refreshTokens = jest.spyOn(device.ports.authorizer, 'refreshTokens')
    device.ports.cloud.isRefused = () => refreshTokens.mock.calls.length === 0

    await syncDevices(device)

    expect(getProblem(device)).toBeUndefined()
  })

  it('is not replaced a second time', async () => {
    await syncDevices(device, device)

    expect(device.ports.cloud.requests).toHaveLength(2)
  })
})

describe('a family member who signs in again', () => {
  let member

  beforeEach(async () => {
    member = await launchMember(await launchConnected({ records: [buildPet()] }))
    await member.sync.signOut()
  })

  it('is refused with another account', async () => {
    await expect(connectDevice(member, { username: 'robin' })).rejects.toMatchObject({
      problem: 'differentAccount',
    })
  })

  it('is refused with the same username on another server', async () => {
    member.ports.cloud.server = new MemoryServer()

    await expect(
      connectDevice(member, { username: 'sam', address: PLAIN_SERVER_URL }),
    ).rejects.toMatchObject({ problem: 'differentAccount' })
  })

  it("is accepted at another address of the family's server", async () => {
    await connectDevice(member, { username: 'sam', address: PLAIN_SERVER_URL })

    expect(getProblem(member)).toBeUndefined()
  })
})

describe('a device that is restored without its secure storage', () => {
  let device

  beforeEach(async () => {
    device = await launchConnected({ records: [buildPet()] })
    await device.records.saveRecord(buildCat())
    device.ports.secureStorage.values.clear()
    device = await relaunchServices(device)
  })

  it('asks the user to sign in', () => {
    expect(getProblem(device)).toBe('signedOut')
  })

  it('sends its queue after the sign-in', async () => {
    await connectDevice(device)

    expect(listServerIds(device)).toEqual(['biscuit', 'moss'])
  })
})

describe('a forgotten account that is connected again', () => {
  it('returns the records that the device lost in between', async () => {
    const device = await launchConnected({ records: [buildPet()] })
    await device.sync.forgetAccount()
    const { storage } = device.ports
    storage.getBatchKeys().forEach((key) => storage.values.set(key, 'corrupt'))
    const restarted = await relaunchServices(device)
    await restarted.vault.recover('readableRecords')
    await restarted.records.saveRecord(buildCat())

    await connectDevice(restarted)

    expect(restarted.vault.getRecord('biscuit')).toBeDefined()
  })
})

describe('a cloud that holds a different vault', () => {
  let peer

  beforeEach(async () => {
    const device = await launchConnected({ records: [buildPet()] })
    peer = await launchPeer(device, { records: [buildCat()] })
  })

  it('asks the user', () => {
    expect(getProblem(peer)).toBe('differentVault')
  })

  it('receives nothing before the user agrees', () => {
    expect(listServerIds(peer)).toEqual(['biscuit'])
  })

  it('is combined once the user agrees', async () => {
    await peer.sync.confirmUpload()
    await flushPromises()

    expect(listServerIds(peer)).toEqual(['biscuit', 'moss'])
  })
})

describe('a deleted vault directory', () => {
  let device
  let peer

  beforeEach(async () => {
    device = await launchConnected({ records: [buildPet()] })
    peer = await launchPeer(device)
    device.ports.cloud.server.eraseFiles()
    await syncDevices(device)
  })

  it('deletes nothing locally', () => {
    expect(getPets(device.vault.index)).toHaveLength(1)
  })

  it('is not recreated by sync', () => {
    expect(device.ports.cloud.server.directories.size).toBe(0)
  })

  it('is filled again when the user asks', async () => {
    await device.sync.confirmUpload()
    await flushPromises()

    expect(listServerIds(device)).toEqual(['biscuit'])
  })

  it('is accepted by other devices once it is recreated', async () => {
    await device.sync.confirmUpload()

    await syncDevices(peer)

    expect(getProblem(peer)).toBeUndefined()
  })
})

describe('signing out', () => {
  let device

  beforeEach(async () => {
    device = await launchConnected({ records: [buildPet()] })
    await device.sync.signOut()
  })

  it('keeps local records', () => {
    expect(getPets(device.vault.index)).toHaveLength(1)
  })

  it('erases the credentials', () => {
    expect(device.ports.secureStorage.values.size).toBe(0)
  })

  it('is still reported after a restart', async () => {
    expect(getProblem(await relaunchServices(device))).toBe('signedOut')
  })

  it('queues changes for the next sign-in', async () => {
    await device.records.saveRecord(buildCat())

    await connectDevice(device)

    expect(listServerIds(device)).toEqual(['biscuit', 'moss'])
  })
})
