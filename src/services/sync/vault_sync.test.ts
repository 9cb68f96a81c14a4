import { DAY_MS } from '@/domain/calendar/calendar_date'
import { getDeletedPets, getPets } from '@/domain/vault/household'
import { buildPet, buildVaccine, buildWeight } from '../../../test/support/builders'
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
  syncDevices,
} from '../../../test/support/sync_devices'

const FOREIGN_BATCH_KEY = 'jordan/Tailkeep-jordan/records/foreign.json'

function writeForeignBatch({ ports }, json) {
  ports.cloud.server.files.set(FOREIGN_BATCH_KEY, Buffer.from(json))
}

function formatBatch(records, formatVersion = 1) {
  return JSON.stringify({ formatVersion, records })
}

async function pushEdits(device, editCount) {
  for (let grams = 1; grams <= editCount; grams += 1) {
    await device.records.saveRecord(buildWeight({ id: 'weight', grams }))
    await syncDevices(device)
  }
}

describe('incoming records', () => {
  it('schedule their notifications', async () => {
    const device = await launchConnected({ records: [buildPet(), buildVaccine()] })

    const peer = await launchPeer(device)

    expect(peer.ports.pushGateway.getPending()[0].triggerAt).toEqual({
      date: '2027-05-16',
      hour: 9,
    })
  })

  it('reach the widget', async () => {
    const device = await launchConnected({ records: [buildPet(), buildVaccine()] })

    const peer = await launchPeer(device)

    expect(peer.ports.widgetStore.getTitles()).toEqual(['Rabies'])
  })

  it('are stored only when well formed', async () => {
    const device = await launchConnected()
    const pet = buildPet()
    writeForeignBatch(device, formatBatch([pet, null, buildWeight({ grams: 'heavy' })]))

    await syncDevices(device)

    expect(device.vault.getAllRecords()).toEqual([pet])
  })

  it('are read once their upload has finished', async () => {
    const device = await launchConnected()
    const json = formatBatch([buildPet()])
    writeForeignBatch(device, json.slice(0, 40))
    await syncDevices(device)

    writeForeignBatch(device, json)
    await syncDevices(device)

    expect(device.vault.getRecord('biscuit')).toBeDefined()
  })

  it('are not requested again while their upload stays truncated', async () => {
    const device = await launchConnected()
    writeForeignBatch(device, '{"formatVersion":1,"rec')
    await syncDevices(device)
    device.ports.cloud.requests = []

    await syncDevices(device)

    expect(device.ports.cloud.requests).toHaveLength(2)
  })

  it('ask for an update for as long as their format is newer', async () => {
    const device = await launchConnected()
    writeForeignBatch(device, formatBatch([buildPet()], 2))

    await syncDevices(device, device)

    expect(getProblem(device)).toBe('needsUpdate')
  })

  it('are pulled again after the device failed to store them', async () => {
    const device = await launchConnected()
    writeForeignBatch(device, formatBatch([buildPet()]))
    device.ports.storage.failsWrites = true
    await syncDevices(device)

    device.ports.storage.failsWrites = false
    await syncDevices(device)

    expect(device.vault.getRecord('biscuit')).toBeDefined()
  })

  it('replace records that the device has lost', async () => {
    const device = await launchConnected({ records: [buildPet()] })
    const { storage } = device.ports
    storage.getBatchKeys().forEach((key) => storage.values.set(key, 'corrupt'))
    const restarted = await relaunchServices(device)

    await restarted.vault.recover('readableRecords')
    await flushPromises()

    expect(restarted.vault.getRecord('biscuit')).toBeDefined()
  })
})

describe('compaction', () => {
  it('merges 100 small batches into one', async () => {
    const device = await launchConnected()

    await pushEdits(device, 101)

    expect(listServerFiles(device, 'records')).toHaveLength(1)
  })

  it('keeps a batch with a rejected record', async () => {
    const device = await launchConnected()
    writeForeignBatch(device, formatBatch([buildPet({ species: 'axolotl' })]))

    await pushEdits(device, 101)

    expect(listServerFiles(device, 'records')).toContain(FOREIGN_BATCH_KEY)
  })

  it('is not repeated on a server that refuses deletions', async () => {
    const device = await launchConnected()
    device.ports.cloud.refusal = 'refused'
    device.ports.cloud.isRefused = ({ operation }) => operation === 'deleteFile'

    await pushEdits(device, 110)

    expect(listServerFiles(device, 'records')).toHaveLength(111)
  })
})

describe('a pet that was deleted 30 days ago', () => {
  async function deletePet(device) {
    await device.records.deleteRecord('biscuit')
    await syncDevices(device)
    return device
  }

  it('is purged at launch on a device that is not connected', async () => {
    const device = await deletePet(await launchServices({ records: [buildPet()] }))
    device.launcher.stop()
    device.ports.clock.advanceBy(30 * DAY_MS)

    const { vault } = await relaunchServices(device)

    expect(getDeletedPets(vault.index)).toEqual([])
  })

  it('is purged at the change of day on a device that is not connected', async () => {
    const device = await deletePet(await launchServices({ records: [buildPet()] }))

    await advanceClock(device, 30 * DAY_MS)

    expect(getDeletedPets(device.vault.index)).toEqual([])
  })

  it('is purged after a pull on a connected device', async () => {
    const device = await deletePet(await launchConnected({ records: [buildPet()] }))

    await advanceClock(device, 30 * DAY_MS)

    expect(getDeletedPets(device.vault.index)).toEqual([])
  })

  it('is kept while a connected device cannot pull', async () => {
    const device = await deletePet(await launchConnected({ records: [buildPet()] }))
    device.ports.cloud.isOffline = true

    await advanceClock(device, 30 * DAY_MS)

    expect(getDeletedPets(device.vault.index)).toHaveLength(1)
  })

  it('is kept when another device has restored it', async () => {
    const device = await deletePet(await launchConnected({ records: [buildPet()] }))
    const peer = await launchPeer(device)
    await peer.deletedPets.restorePet({ id: 'biscuit' })
    await syncDevices(peer)

    await advanceClock(device, 30 * DAY_MS)

    expect(getPets(device.vault.index)).toHaveLength(1)
  })
})
