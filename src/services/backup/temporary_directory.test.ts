import { DAY_MS } from '@/domain/calendar/calendar_date'
import { readSharedBytes } from '../../../test/support/shared_file'
import {
  createAbortingControl,
  createArchive,
  createArchiveOf,
  createControl,
  HOUSEHOLD,
  openArchive,
  openDevice,
} from '../../../test/support/backup_helpers'
import { flushPromises } from '../../../test/support/launch_services'

describe('a created archive', () => {
  it('is removed when it is aborted half-written', async () => {
    const { backup, ports } = await openDevice(HOUSEHOLD)

    await expect(backup.createBackup(createAbortingControl())).rejects.toThrow('Aborted')

    expect(ports.cacheFiles.listPaths()).toEqual([])
  })

  it('is removed when the user leaves without sharing it', async () => {
    const { backup, ports } = await openDevice(HOUSEHOLD)
    const control = createControl()
    await backup.createBackup(control)

    control.abort()
    await flushPromises()

    expect(ports.cacheFiles.listPaths()).toEqual([])
  })

  it('stays readable for the receiving app when the user leaves after sharing it', async () => {
    const { backup, ports } = await openDevice(HOUSEHOLD)
    const control = createControl()
    await (await backup.createBackup(control)).share()

    control.abort()
    await flushPromises()

    expect(readSharedBytes(ports)).toBeDefined()
  })

  it.each([
    ['survives a launch a minute', 60_000, 1],
    ['is removed by a launch two days', 2 * DAY_MS, 0],
  ])('%s after it was shared', async (_, delayMs, expectedFileCount) => {
    const device = await openDevice(HOUSEHOLD)
    await createArchive(device)
    device.ports.clock.advanceBy(delayMs)

    await openDevice({ ports: device.ports })

    expect(device.ports.cacheFiles.listPaths()).toHaveLength(expectedFileCount)
  })

  it('is replaced by the next one', async () => {
    const device = await openDevice(HOUSEHOLD)
    await createArchive(device)

    await createArchive(device)

    expect(device.ports.cacheFiles.listPaths()).toHaveLength(1)
  })
})

describe("the picker's copy of a file", () => {
  it('is removed when the file is refused', async () => {
    const device = await openDevice()

    await expect(openArchive(device, 'not a zip')).rejects.toMatchObject({ reason: 'notBackup' })

    expect(device.ports.cacheFiles.listPaths()).toEqual([])
  })

  it('is removed when the user leaves after restoring it', async () => {
    const device = await openDevice()
    const control = createControl()
    const openedBackup = await openArchive(device, await createArchiveOf(HOUSEHOLD), { control })
    await openedBackup.restore({ includesDeleted: false }, createControl())

    control.abort()
    await flushPromises()

    expect(device.ports.cacheFiles.listPaths()).toEqual([])
  })

  it('is removed by the next launch when the app was terminated', async () => {
    const device = await openDevice()
    await openArchive(device, await createArchiveOf(HOUSEHOLD))

    await openDevice({ ports: device.ports })

    expect(device.ports.cacheFiles.listPaths()).toEqual([])
  })
})
