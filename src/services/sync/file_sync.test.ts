import { DAY_MS } from '@/domain/calendar/calendar_date'
import { buildDocument, buildPet, buildWeight } from '../../../test/support/builders'
import { launchServices } from '../../../test/support/launch_services'
import {
  advanceClock,
  connectDevice,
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

  it('returns when a later edit on another device restores its deleted record', async () => {
    const peer = await launchPeer(device)
    await device.records.deleteRecord('document')
    await syncDevices(device)
    await advanceClock(peer, 500)

    await peer.documents.updateDetails('document', { title: 'Renamed', tag: 'other' })
    await syncDevices(peer, device)

    expect(await device.ports.documentFiles.readText(FILE_PATH)).toBe('scan')
  })

  it('does not hold back later downloads when the server cannot read it', async () => {
    await device.ports.documentFiles.write('files/photo.jpg', 'photo')
    await device.records.saveRecord(buildPet({ photoPath: 'files/photo.jpg' }))
    await syncDevices(device)
    const peer = await launchServices({ server: device.ports.cloud.server })
    peer.ports.cloud.refusal = 'refused'
    peer.ports.cloud.isRefused = ({ path }) => path?.includes('/blobs/photo.')

    await connectDevice(peer)

    expect(peer.sync.missingFilesStore.getState()).toEqual(['files/photo.jpg'])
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

describe.each(['fileTooLarge', 'refused'])('a file whose upload fails with %s', (problem) => {
  beforeEach(async () => {
    device.ports.cloud.refusal = problem
    device.ports.cloud.isRefused = ({ path }) => path.includes('/blobs/blood-panel.')
    await device.ports.documentFiles.write('files/policy.jpg', 'policy')
    await device.records.saveRecord(buildDocument({ id: 'policy', filePath: 'files/policy.jpg' }))
    await device.records.saveRecord(buildWeight({ id: 'weight' }))
    await syncDevices(device)
  })

  it('holds back only its own record', () => {
    expect(listServerIds(device)).toEqual(['biscuit', 'weight', 'policy'])
  })

  it('is reported', () => {
    expect(getProblem(device)).toBe(problem)
  })

  it('is uploaded once the server accepts it', async () => {
    device.ports.cloud.refusal = undefined

    await syncDevices(device)

    expect(listServerIds(device)).toContain('document')
  })
})
