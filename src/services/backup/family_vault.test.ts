import {
  BLOOD_PANEL,
  createArchive,
  createArchiveOf,
  HOUSEHOLD,
  openDevice,
  restoreArchive,
} from '../../../test/support/backup_helpers'

const OWNER = {
  id: 'family-owner',
  type: 'member',
  updatedAt: 1,
  revisionId: 'first',
  displayLabel: 'Robin',
  role: 'owner',
  joinedAt: 1,
}

it.each([
  ['owner', 'personal', [OWNER]],
  ['member', 'family', []],
])("backs up a family's members only on its owner's device: %s", async (role, name, expected) => {
  const archive = await createArchiveOf({
    records: [OWNER],
    settings: { openVault: { name, role } },
  })
  const device = await openDevice()

  await restoreArchive(device, archive)

  expect(device.vault.getAllRecords()).toEqual(expected)
})

describe("the personal vault's backup, restored into a family's vault", () => {
  let device
  let archive

  beforeEach(async () => {
    device = await openDevice(HOUSEHOLD)
    archive = await createArchive(device)
    await device.vault.open('family')
    await restoreArchive(device, archive)
  })

  it('gives the family the file of each document', async () => {
    const { filePath } = device.vault.getRecord(BLOOD_PANEL.id)

    expect(await device.ports.documentFiles.readText(filePath)).toBe('scan content')
  })

  it('keeps the personal file when the family deletes its document', async () => {
    await device.records.deleteRecord(BLOOD_PANEL.id)

    expect(device.ports.documentFiles.exists(BLOOD_PANEL.filePath)).toBe(true)
  })

  it('changes nothing when it is restored again', async () => {
    const expectedRecords = device.vault.getAllRecords()

    await restoreArchive(device, archive)

    expect(device.vault.getAllRecords()).toEqual(expectedRecords)
  })
})
