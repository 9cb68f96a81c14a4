import { strToU8, unzipSync, zipSync } from 'fflate'
import { serializeBatch } from '@/domain/vault/batch'
import {
  BISCUIT,
  BLOOD_PANEL,
  buildArchive,
  createArchive,
  editManifest,
  HOUSEHOLD,
  MANIFEST_NAME,
  openArchive,
  openDevice,
  readVaultContent,
  restoreArchive,
} from '../../../test/support/backup_helpers'

const DIRECTORY_SIGNATURE = 'PK\x01\x02'
const UNSAFE_PATHS = [
  '../outside.jpg',
  'files/../../outside.jpg',
  '/files/outside.jpg',
  'files\\..\\outside.jpg',
  'files/%2e%2e%2foutside.jpg',
  'snapshots/personal.json',
]

let archive
let expectedContent

beforeAll(async () => {
  const source = await openDevice(HOUSEHOLD)
  archive = await createArchive(source)
  expectedContent = await readVaultContent(source)
})

function renameEntries(getName) {
  const entries = Object.entries(unzipSync(archive))
  return Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes]))
}

function omitEntry(omittedName) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => name !== omittedName }))
}

/** Sets one byte of the last header in the central directory, which is the manifest's. */
function setDirectoryByte(fieldOffset, value) {
  const bytes = Buffer.from(archive)
  bytes[bytes.lastIndexOf(DIRECTORY_SIGNATURE) + fieldOffset] = value
  return bytes
}

async function getFailureReason(content, options) {
  const error = await openArchive(await openDevice(), content, options).catch((cause) => cause)
  return error.reason
}

describe('a backup that was zipped again', () => {
  it.each([
    ['with deflate', () => zipSync(unzipSync(archive), { level: 9 })],
    ['inside a directory', () => zipSync(renameEntries((name) => `Documents/Копия (1)/${name}`))],
    ['with backslashes', () => zipSync(renameEntries((name) => name.replace('/', '\\')))],
    ['with a leading ./', () => zipSync(renameEntries((name) => `./${name}`))],
    [
      'with macOS metadata',
      () =>
        zipSync({
          'Backup/.DS_Store': strToU8('metadata'),
          ...renameEntries((name) => `__MACOSX/Backup/${name.replace(/[^/]+$/, '._$&')}`),
          ...renameEntries((name) => `Backup/${name}`),
        }),
    ],
  ])('%s restores an equal vault', async (_, createVariant) => {
    const device = await openDevice()

    await restoreArchive(device, createVariant())

    expect(await readVaultContent(device)).toEqual(expectedContent)
  })
})

it('opens a backup that was renamed', async () => {
  const { summary } = await openArchive(await openDevice(), archive, { name: 'pets (1).bin' })

  expect(summary.pets.map(({ pet }) => pet.name)).toEqual(['Biscuit'])
})

describe('a file that cannot be restored', () => {
  it.each([
    ['a PDF', 'notBackup', () => strToU8('%PDF-1.7 Boarding kit for Biscuit')],
    ['a clinic pack', 'notBackup', () => zipSync({ 'Biscuit history.pdf': strToU8('%PDF') })],
    ['a backup inside a zip', 'nested', () => zipSync({ 'Tailkeep backup.zip': archive })],
    [
      'two backups in one zip',
      'severalBackups',
      () => zipSync({ january: unzipSync(archive), february: unzipSync(archive) }),
    ],
    ['an empty file', 'truncated', () => new Uint8Array()],
    ['half of a backup', 'truncated', () => archive.subarray(0, archive.length / 2)],
    ['a backup without its manifest', 'corrupt', () => omitEntry(MANIFEST_NAME)],
    ['a backup without its records', 'corrupt', () => omitEntry('records/1.json')],
    ['a backup without one of its files', 'corrupt', () => omitEntry(BLOOD_PANEL.filePath)],
    [
      'a backup with an edited file',
      'corrupt',
      () => zipSync({ ...unzipSync(archive), [BLOOD_PANEL.filePath]: strToU8('SCAN content') }),
    ],
    ['a batch that is not JSON', 'corrupt', () => buildArchive({ 'records/1.json': '{' })],
    ['a manifest that claims 4 GB', 'corrupt', () => setDirectoryByte(27, 0xf0)],
    ['an encrypted zip', 'encrypted', () => setDirectoryByte(8, 1)],
    ['an LZMA zip', 'unsupportedCompression', () => setDirectoryByte(10, 14)],
    [
      'a backup that expands past 2 GB',
      'tooLarge',
      () =>
        editManifest(archive, ({ entries }) => ({
          entries: entries.map((entry) => ({ ...entry, size: 700_000_000 })),
        })),
    ],
    [
      'a newer manifest',
      'newerFormat',
      () => editManifest(archive, () => ({ formatVersion: 2, entries: undefined })),
    ],
    [
      'a newer batch',
      'newerFormat',
      () => buildArchive({ 'records/1.json': '{"formatVersion":2}' }),
    ],
  ])('%s is refused as %s', async (_, expectedReason, createContent) => {
    expect(await getFailureReason(createContent())).toBe(expectedReason)
  })

  it('the manifest of an unzipped backup is refused as unzipped', async () => {
    const manifest = unzipSync(archive)[MANIFEST_NAME]

    expect(await getFailureReason(manifest, { name: MANIFEST_NAME })).toBe('unzipped')
  })
})

describe.each(UNSAFE_PATHS)('the path %s', (path) => {
  it('is not written when only the zip lists it', async () => {
    const device = await openDevice()

    await restoreArchive(device, zipSync({ ...unzipSync(archive), [path]: strToU8('content') }))

    expect([...device.ports.cacheFiles.disk.keys()].join()).not.toMatch(/outside|snapshots/)
  })

  it('is refused in the manifest', async () => {
    const content = buildArchive({ 'records/1.json': serializeBatch([]), [path]: 'content' })

    expect(await getFailureReason(content)).toBe('corrupt')
  })

  it('is refused in a record', async () => {
    const batch = serializeBatch([{ ...BISCUIT, photoPath: path }])

    expect(await getFailureReason(buildArchive({ 'records/1.json': batch }))).toBe('corrupt')
  })
})
