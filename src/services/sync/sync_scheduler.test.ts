import { buildPet, buildWeight } from '../../../test/support/builders'
import {
  flushPromises,
  launchServices,
  relaunchServices,
} from '../../../test/support/launch_services'
import {
  advanceClock,
  getProblem,
  launchConnected,
  launchPeer,
  listServerFiles,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

const HOUR_MS = 3_600_000

describe('when sync runs', () => {
  it('sends no request before the user connects', async () => {
    const device = await launchServices()

    await device.records.saveRecord(buildPet())
    device.ports.lifecycle.enterForeground()
    await advanceClock(device, HOUR_MS)

    expect(device.ports.cloud.requests).toEqual([])
  })

  it('pushes changes in quick succession as one batch', async () => {
    const device = await launchConnected()

    await device.records.saveRecord(buildPet())
    await device.records.saveRecord(buildWeight())
    await advanceClock(device, 1000)

    expect(listServerFiles(device, 'records')).toHaveLength(1)
  })

  it('pushes at once when the app enters the background', async () => {
    const device = await launchConnected()
    await device.records.saveRecord(buildPet())

    device.ports.lifecycle.enterBackground()
    await flushPromises()

    expect(listServerIds(device)).toEqual(['biscuit'])
  })

  it.each([
    ['on foreground', ({ ports }) => ports.lifecycle.enterForeground()],
    ['on reconnect', ({ ports }) => ports.network.setOnline(true)],
    ['every five minutes', ({ ports }) => ports.clock.advanceBy(300_000)],
  ])('pulls %s', async (_, triggerSync) => {
    const device = await launchConnected()
    const peer = await launchPeer(device)
    await peer.records.saveRecord(buildPet())
    await syncDevices(peer)

    triggerSync(device)
    await flushPromises()

    expect(device.vault.getRecord('biscuit')).toBeDefined()
  })

  it('saves without waiting for a slow server', async () => {
    const device = await launchConnected()
    device.ports.cloud.delayMs = HOUR_MS
    void device.sync.syncNow()
    await flushPromises()

    await device.records.saveRecord(buildPet())

    expect(device.vault.getRecord('biscuit')).toBeDefined()
  })
})

describe('after a failure', () => {
  it('doubles the delay between attempts', async () => {
    const device = await launchConnected()
    const { cloud } = device.ports
    cloud.isOffline = true
    await syncDevices(device)
    const attemptSeconds = []

    for (let second = 1; second <= 40; second += 1) {
      cloud.requests = []
      await advanceClock(device, 1000)
      if (cloud.requests.length > 0) attemptSeconds.push(second)
    }

    expect(attemptSeconds).toEqual([5, 15, 35])
  })

  it('reports being offline', async () => {
    const device = await launchConnected()

    device.ports.network.setOnline(false)
    await flushPromises()

    expect(getProblem(device)).toBe('offline')
  })

  it.each(['unreachable', 'refused', 'storageFull'])(
    'keeps the queue through %s, across a restart',
    async (refusal) => {
      const device = await launchConnected()
      Object.assign(device.ports.cloud, { refusal, isRefused: ({ content }) => Boolean(content) })
      await device.records.saveRecord(buildPet())
      await syncDevices(device)

      device.ports.cloud.refusal = undefined
      await relaunchServices(device)

      expect(listServerIds(device)).toEqual(['biscuit'])
    },
  )

  it('never sends rejected credentials again', async () => {
    const device = await launchConnected()
    Object.assign(device.ports.cloud, { refusal: 'signedOut', requests: [] })

    await syncDevices(device, device)
    await advanceClock(await relaunchServices(device), HOUR_MS)

    expect(device.ports.cloud.requests).toHaveLength(1)
  })

  it('clears the warning when a sync succeeds', async () => {
    const device = await launchConnected()
    device.ports.cloud.isOffline = true
    await syncDevices(device)

    device.ports.cloud.isOffline = false
    await advanceClock(device, 5000)

    expect(getProblem(device)).toBeUndefined()
  })
})
