import { DAY_MS } from '@/domain/calendar/calendar_date'
import { buildDocument, buildPet, buildWeight } from '../../../test/support/builders'
import {
  advanceClock,
  getProblem,
  launchConnected,
  launchPeer,
  listServerFiles,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

const FILE_PATH = 'files/blood-panel.jpg'

let device

beforeEach(async () => {
  device = await launchConnected({ records: [buildPet()] })
  await device.ports.documentFiles.write(FILE_PATH, 'scan')
  await device.records.saveRecord(buildDocument({ id: 'document', filePath: FILE_PATH }))
})

function replaceBlob(content) {
  device.ports.cloud.server.files.set(listServerFiles(device, 'blobs')[0], Buffer.from(content))
}

describe('an uploaded file', () => {
  beforeEach(() => syncDevices(device))

  it('reaches another device', async () => {
    const peer = await launchPeer(device)

    expect(await peer.ports.documentFiles.readText(FILE_PATH)).toBe('scan')
  })

  it('stays not downloaded when it fails its hash', async () => {
    replaceBlob('scam')

    const peer = await launchPeer(device)

    expect(peer.sync.missingFilesStore.getState()).toEqual([FILE_PATH])
  })

  it('is not uploaded again when its record is renamed', async () => {
    device.ports.cloud.requests = []

    await device.records.saveRecord(buildDocument({ id: 'document', title: 'Renamed' }))
    await syncDevices(device)

    const uploads = device.ports.cloud.requests.filter(({ content }) => content)
    expect(uploads.map(({ path }) => path)).toEqual([expect.stringContaining('/records/')])
  })

  it('is restored the next day after the server truncates it', async () => {
    replaceBlob('sc')

    await advanceClock(device, DAY_MS)

    const peer = await launchPeer(device)
    expect(await peer.ports.documentFiles.readText(FILE_PATH)).toBe('scan')
  })

  it('is erased from the server with its record', async () => {
    await device.records.deleteRecord('document')

    await syncDevices(device)

    expect(listServerFiles(device, 'blobs')).toEqual([])
  })
})

describe('a file whose record has not been pushed', () => {
  it('is not erased by another device', async () => {
    device.ports.cloud.refusal = 'unreachable'
    device.ports.cloud.isRefused = ({ content, path }) => content && path.includes('/records/')
    await syncDevices(device)
    const peer = await launchPeer(device)

    await peer.ports.documentFiles.write('files/photo.jpg', 'photo')
    await peer.records.saveRecord(buildPet({ photoPath: 'files/photo.jpg' }))
    await syncDevices(peer)

    expect(listServerFiles(device, 'blobs')).toHaveLength(2)
  })
})

describe('a file that is too large for the server', () => {
  beforeEach(async () => {
    device.ports.cloud.refusal = 'fileTooLarge'
    device.ports.cloud.isRefused = ({ content, path }) => content && path.includes('/blobs/')
    await device.records.saveRecord(buildWeight({ id: 'weight' }))
    await syncDevices(device)
  })

  it('holds back only its own record', () => {
    expect(listServerIds(device)).toEqual(['biscuit', 'weight'])
  })

  it('is reported', () => {
    expect(getProblem(device)).toBe('fileTooLarge')
  })

  it('is uploaded once the limit is raised', async () => {
    device.ports.cloud.refusal = undefined

    await syncDevices(device)

    expect(listServerIds(device)).toContain('document')
  })
})
