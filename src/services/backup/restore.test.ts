import { getDeletedPets, getPets } from '@/domain/vault/household'
import { getPetRecords } from '@/domain/vault/vault_index'
import {
  BISCUIT,
  BLOOD_PANEL,
  createAbortingControl,
  createArchive,
  createArchiveOf,
  createControl,
  HOUSEHOLD,
  openArchive,
  openDevice,
  RABIES,
  readVaultContent,
  restoreArchive,
} from '../../../test/support/backup_helpers'
import { buildCat } from '../../../test/support/builders'

const EMPTY_CONTENT = { records: new Map(), files: {} }
const EDITED_RABIES = { ...RABIES, lotNo: '18472B', updatedAt: 2 }

/** Returns a device from which `recordId` was deleted after `archive` was created on it. */
async function deleteAfterBackup(recordId) {
  const device = await openDevice(HOUSEHOLD)
  const archive = await createArchive(device)
  await device.records.deleteRecord(recordId)
  return { device, archive }
}

function purgeDeletedPet({ deletedPets, vault }) {
  return deletedPets.purgePet(getDeletedPets(vault.index)[0])
}

describe('merging', () => {
  it.each([
    ['the device', [EDITED_RABIES], [RABIES]],
    ['the backup', [RABIES], [EDITED_RABIES]],
  ])('keeps the later edit when %s has it', async (_, deviceRecords, backupRecords) => {
    const device = await openDevice({ records: deviceRecords })

    await restoreArchive(device, await createArchiveOf({ records: backupRecords }))

    expect(device.vault.getRecord(RABIES.id)).toEqual(EDITED_RABIES)
  })

  it('stores a second pet on the free tier', async () => {
    const device = await openDevice({ records: [buildCat()], tier: 'free' })

    await restoreArchive(device, await createArchiveOf(HOUSEHOLD))

    expect(getPets(device.vault.index).map(({ name }) => name)).toEqual(['Biscuit', 'Moss'])
  })

  it('queues only the new revisions for sync', async () => {
    const device = await openDevice()
    await device.vault.merge([BISCUIT, RABIES], { isPendingSync: false })

    await restoreArchive(device, await createArchiveOf(HOUSEHOLD))

    expect(device.vault.getPendingRecords()).toEqual([BLOOD_PANEL])
  })

  it('recovers a missing file of a record that is already current', async () => {
    const device = await openDevice({ records: HOUSEHOLD.records })

    await restoreArchive(device, await createArchiveOf(HOUSEHOLD))

    expect(await device.ports.documentFiles.readText(BLOOD_PANEL.filePath)).toBe('scan content')
  })

  it('does not store the photo of a revision that loses', async () => {
    const device = await openDevice({
      records: [{ ...BISCUIT, photoPath: undefined, updatedAt: 2 }],
    })

    await restoreArchive(device, await createArchiveOf(HOUSEHOLD))

    expect(device.ports.documentFiles.listPaths()).toEqual([BLOOD_PANEL.filePath])
  })
})

describe('the preview', () => {
  const tombstone = { id: RABIES.id, type: 'vaccine', updatedAt: 2, revisionId: 'r', deletedAt: 2 }

  it.each([
    ['added', BLOOD_PANEL],
    ['updated', EDITED_RABIES],
    ['removed', tombstone],
  ])('lists a record that will be %s', async (kind, record) => {
    const device = await openDevice({ records: [BISCUIT, RABIES] })
    const archive = await createArchiveOf({ records: [BISCUIT, record] })

    const { preview } = await openArchive(device, archive)

    expect(preview).toMatchObject({ added: [], updated: [], removed: [], [kind]: [record] })
  })

  it('changes nothing', async () => {
    const device = await openDevice()

    await openArchive(device, await createArchiveOf(HOUSEHOLD))

    expect(await readVaultContent(device)).toEqual(EMPTY_CONTENT)
  })
})

describe('a document that was deleted after the backup', () => {
  it('stays deleted by default', async () => {
    const { device, archive } = await deleteAfterBackup(BLOOD_PANEL.id)
    const expectedContent = await readVaultContent(device)

    await restoreArchive(device, archive)

    expect(await readVaultContent(device)).toEqual(expectedContent)
  })

  it('returns on request, even when the clock has since moved back', async () => {
    const { device, archive } = await deleteAfterBackup(BLOOD_PANEL.id)
    device.ports.clock.advanceBy(-60_000)

    await restoreArchive(device, archive, { includesDeleted: true })

    expect(getPetRecords(device.vault.index, BISCUIT.id, 'document')).toMatchObject([
      { title: 'Blood panel' },
    ])
  })

  it('gets its file back', async () => {
    const { device, archive } = await deleteAfterBackup(BLOOD_PANEL.id)

    await restoreArchive(device, archive, { includesDeleted: true })

    expect(await device.ports.documentFiles.readText(BLOOD_PANEL.filePath)).toBe('scan content')
  })
})

describe('a pet that was purged after the backup', () => {
  it('returns with its records', async () => {
    const { device, archive } = await deleteAfterBackup(BISCUIT.id)
    await purgeDeletedPet(device)

    await restoreArchive(device, archive, { includesDeleted: true })

    const liveRecords = device.vault.getAllRecords().filter(({ deletedAt }) => !deletedAt)
    expect(liveRecords).toMatchObject([
      { name: 'Biscuit' },
      { name: 'Rabies' },
      { title: 'Blood panel' },
    ])
  })

  it.each(Object.entries(HOUSEHOLD.files))('gets %s back', async (path, expectedText) => {
    const { device, archive } = await deleteAfterBackup(BISCUIT.id)
    await purgeDeletedPet(device)

    await restoreArchive(device, archive, { includesDeleted: true })

    expect(await device.ports.documentFiles.readText(path)).toBe(expectedText)
  })
})

describe('an interrupted restore', () => {
  async function openOnEmptyDevice() {
    const device = await openDevice()
    const openedBackup = await openArchive(device, await createArchiveOf(HOUSEHOLD))
    const restore = (control = createControl()) =>
      openedBackup.restore({ includesDeleted: false }, control)
    return { device, restore }
  }

  it('changes nothing when it is aborted', async () => {
    const { device, restore } = await openOnEmptyDevice()

    await expect(restore(createAbortingControl(20))).rejects.toThrow('Aborted')

    expect(await readVaultContent(device)).toEqual(EMPTY_CONTENT)
  })

  it.each([
    ['documentFiles', 'importFile'],
    ['storage', 'setItem'],
  ])('changes nothing when %s.%s fails', async (port, method) => {
    const { device, restore } = await openOnEmptyDevice()
    jest.spyOn(device.ports[port], method).mockRejectedValueOnce(new Error('Disk is full'))

    await expect(restore()).rejects.toThrow('Disk is full')

    expect(await readVaultContent(device)).toEqual(EMPTY_CONTENT)
  })

  it('completes when it is repeated', async () => {
    const { device, restore } = await openOnEmptyDevice()
    jest.spyOn(device.ports.storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'))
    await expect(restore()).rejects.toThrow('Disk is full')

    await restore()

    expect(await readVaultContent(device)).toEqual(
      await readVaultContent(await openDevice(HOUSEHOLD)),
    )
  })
})
