import { screen } from '@testing-library/react-native'
import { unzipSync } from 'fflate'
import { readSharedBytes } from '../support/shared_file'
import {
  BISCUIT,
  createArchiveOf,
  createPortsWithFiles,
  HOUSEHOLD,
  RABIES,
  readVaultContent,
  writePickedFile,
} from '../support/backup_helpers'
import { buildCat } from '../support/builders'
import { readStoredRecords } from '../support/launch_services'
import { pressButton, pressTab, renderApp, runAndSettle, toggleSwitch } from '../support/render_app'

async function openBackupPage(options) {
  const ports = await renderApp({ ports: await createPortsWithFiles({ tier: 'free', ...options }) })
  await pressTab('Settings')
  await pressButton(/Backup and restore/)
  return ports
}

async function chooseFile(ports, content) {
  ports.filePicker.pickFile.mockResolvedValueOnce(await writePickedFile(ports, content))
  await pressButton('Restore a backup')
  await pressButton('Choose file')
}

/** Suspends the next digest, and returns a function that resumes it. */
function suspendNextDigest({ cryptography }) {
  const { computeDigest } = cryptography
  let resume
  const resumed = new Promise((resolve) => (resume = resolve))
  jest
    .spyOn(cryptography, 'computeDigest')
    .mockImplementationOnce((...args) => resumed.then(() => computeDigest(...args)))
  return resume
}

describe('creating a backup on the free tier', () => {
  it('hands the archive to the share sheet', async () => {
    const ports = await openBackupPage(HOUSEHOLD)

    await pressButton('Create backup')
    await pressButton('Save or share')

    expect(Object.keys(unzipSync(readSharedBytes(ports)))).toContain('files/blood-panel.jpg')
  })

  it('names the files that are not on the phone', async () => {
    await openBackupPage({ records: HOUSEHOLD.records })

    await pressButton('Create backup')

    expect(screen.getByText(/^Missing: Biscuit's photo, Blood panel\./)).toBeOnTheScreen()
  })

  it('tells a family member that their private pets are left out', async () => {
    await openBackupPage({
      ...HOUSEHOLD,
      settings: { openVault: { name: 'family', role: 'member' } },
    })

    expect(screen.getByText(/Pets you kept private aren't included/)).toBeOnTheScreen()
  })

  it('names the limit when the vault exceeds it', async () => {
    const ports = await openBackupPage(HOUSEHOLD)
    jest.spyOn(ports.documentFiles, 'getSize').mockReturnValue(1_500_000_000)

    await pressButton('Create backup')

    expect(screen.getByText(/A backup holds up to 2 GB/)).toBeOnTheScreen()
  })

  it.each(['Cancel', 'Back'])('leaves no archive after %s', async (buttonName) => {
    const ports = await openBackupPage(HOUSEHOLD)
    const resumeDigest = suspendNextDigest(ports)
    await pressButton('Create backup')

    await pressButton(buttonName)
    await runAndSettle(resumeDigest)

    expect(ports.cacheFiles.listPaths()).toEqual([])
  })
})

describe('restoring a backup', () => {
  it('first shows what the archive holds', async () => {
    const ports = await openBackupPage()

    await chooseFile(ports, await createArchiveOf(HOUSEHOLD))

    expect(screen.getByText('1 pet · 1 record · 1 document')).toBeOnTheScreen()
  })

  it('lists the restored pet', async () => {
    const ports = await openBackupPage()
    await chooseFile(ports, await createArchiveOf(HOUSEHOLD))

    await pressButton('Restore this backup')
    await pressButton('See your pets')

    expect(screen.getByRole('button', { name: 'Biscuit' })).toBeOnTheScreen()
  })

  it("schedules the restored vaccine's reminder", async () => {
    const ports = await openBackupPage()
    await chooseFile(ports, await createArchiveOf(HOUSEHOLD))

    await pressButton('Restore this backup')

    expect(ports.pushGateway.getPending()[0].triggerAt).toEqual({ date: '2027-05-16', hour: 9 })
  })

  it('brings back a record deleted since, when asked to', async () => {
    const tombstone = {
      id: RABIES.id,
      type: 'vaccine',
      updatedAt: 2,
      revisionId: 'r',
      deletedAt: 2,
    }
    const ports = await openBackupPage({ records: [BISCUIT, tombstone] })
    await chooseFile(ports, await createArchiveOf({ records: [BISCUIT, RABIES] }))

    await toggleSwitch(/Bring back/)
    await pressButton('Restore this backup')

    expect(await readStoredRecords(ports, 'vaccine')).toMatchObject([{ name: 'Rabies' }])
  })

  it("is not offered in a removed member's read-only copy", async () => {
    const openVault = { name: 'family', role: 'removedMember' }
    await openBackupPage({ ...HOUSEHOLD, settings: { openVault } })

    await pressButton('Restore a backup')

    expect(screen.getByText('These records are read-only')).toBeOnTheScreen()
  })
})

describe('a truncated backup', () => {
  async function chooseTruncatedBackup(ports) {
    const archive = await createArchiveOf(HOUSEHOLD)
    await chooseFile(ports, archive.subarray(0, -100))
  }

  it('gets a message that names the cause (F16)', async () => {
    const ports = await openBackupPage()

    await chooseTruncatedBackup(ports)

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen()
  })

  it('leaves the vault unchanged (F16)', async () => {
    const ports = await openBackupPage({ records: [buildCat()] })
    const expectedContent = await readVaultContent({ ports })

    await chooseTruncatedBackup(ports)

    expect(await readVaultContent({ ports })).toEqual(expectedContent)
  })
})
