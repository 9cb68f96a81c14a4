import { strFromU8, unzipSync } from 'fflate'
import {
  BISCUIT,
  BLOOD_PANEL,
  createAbortingControl,
  createArchive,
  createArchiveOf,
  createControl,
  HOUSEHOLD,
  openDevice,
} from '../../../test/support/backup_helpers'
import { buildPet } from '../../../test/support/builders'

it('writes the entries of the backup format', async () => {
  const archive = await createArchiveOf(HOUSEHOLD)

  expect(Object.keys(unzipSync(archive))).toEqual([
    'records/1.json',
    'files/biscuit.jpg',
    'files/blood-panel.jpg',
    'tailkeep-backup.json',
  ])
})

it("names the archive after the device's date", async () => {
  const { backup } = await openDevice({ ...HOUSEHOLD, today: '2027-01-09', hour: 23 })

  const { fileName } = await backup.createBackup(createControl())

  expect(fileName).toBe('Tailkeep backup 2027-01-09.zip')
})

it('leaves out credentials', async () => {
  const device = await openDevice(HOUSEHOLD)
  await device.ports.secureStorage.setItem('cloud', 'app-password')

  expect(strFromU8(await createArchive(device))).not.toContain('app-password')
})

it('leaves out device settings', async () => {
  const archive = await createArchiveOf({ ...HOUSEHOLD, settings: { weightUnit: 'lb' } })

  expect(strFromU8(archive)).not.toMatch(/weightUnit|entitlement/)
})

it('leaves out a file that no record of the open vault refers to', async () => {
  const archive = await createArchiveOf({ ...HOUSEHOLD, files: { 'files/other.jpg': 'other' } })

  expect(Object.keys(unzipSync(archive))).not.toContain('files/other.jpg')
})

it('reports each file that is not on the device', async () => {
  const { backup } = await openDevice({ records: HOUSEHOLD.records })

  const { summary } = await backup.createBackup(createControl())

  expect(summary.missingFileLabels).toEqual(["Biscuit's photo", 'Blood panel'])
})

it('reports a file that is deleted while the archive is being written', async () => {
  const { backup, ports } = await openDevice(HOUSEHOLD)
  const onProgress = () => ports.documentFiles.removeFile(BLOOD_PANEL.filePath)

  const { summary } = await backup.createBackup({ ...createControl(), onProgress })

  expect(summary.missingFileLabels).toEqual(['Blood panel'])
})

it('reports progress up to the total', async () => {
  const { backup } = await openDevice(HOUSEHOLD)
  const fractions = []
  const onProgress = ({ completedBytes, totalBytes }) => fractions.push(completedBytes / totalBytes)

  await backup.createBackup({ ...createControl(), onProgress })

  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1])
})

it('refuses a vault whose records take its files past 2 GB', async () => {
  const { backup, ports } = await openDevice({ ...HOUSEHOLD, records: [BISCUIT] })
  jest.spyOn(ports.documentFiles, 'getSize').mockReturnValue(1_999_999_999)

  await expect(backup.createBackup(createControl())).rejects.toMatchObject({ reason: 'tooLarge' })
})

it('refuses a vault with a record that restore would reject', async () => {
  const { backup } = await openDevice({ records: [buildPet({ species: 'dragon' })] })

  await expect(backup.createBackup(createControl())).rejects.toMatchObject({ reason: 'corrupt' })
})

it('reads no further file after an abort', async () => {
  const { backup, ports } = await openDevice(HOUSEHOLD)
  const openReader = jest.spyOn(ports.documentFiles, 'openReader')

  await expect(backup.createBackup(createAbortingControl())).rejects.toThrow('Aborted')

  expect(openReader).not.toHaveBeenCalled()
})
