import fc from 'fast-check'
import { unzipSync, zipSync } from 'fflate'
import { BackupError } from '@/domain/backup/backup_error'
import { getFilePaths } from '@/domain/vault/vault_files'
import {
  createArchive,
  createArchiveOf,
  HOUSEHOLD,
  openDevice,
  readVaultContent,
  restoreArchive,
} from '../support/backup_helpers'
import { buildDocument, buildPet, buildVet, buildVisit } from '../support/builders'

const OPTIONS = { seed: 6, numRuns: 50 }
const EMPTY_CONTENT = { records: new Map(), files: {} }
/** The sizes around a chunk and around a digest block. */
const BOUNDARY_SIZES = [2 ** 18, 2 ** 20].flatMap((size) => [size - 1, size, size + 1])

const RECORD_FACTORIES = {
  pet: (id, text) => buildPet({ id, name: text, photoPath: `files/${id}.jpg` }),
  vet: (id, text) => buildVet({ id, name: text }),
  visit: (id, text) => buildVisit({ id, notes: text.repeat(10_000), futureField: [text] }),
  document: (id, text) =>
    buildDocument({
      id,
      title: text,
      filePath: `files/${id}.jpg`,
      extraPagePaths: [`files/${id}-2.jpg`],
      ocrTextPath: `files/${id}.txt`,
    }),
  futureType: (id, text) => ({ id, type: 'futureType', text }),
}

const recordArbitrary = fc
  .record({
    type: fc.constantFrom(...Object.keys(RECORD_FACTORIES)),
    index: fc.nat(3),
    text: fc.string({ unit: 'binary' }),
    updatedAt: fc.nat(5),
    revisionId: fc.uuid(),
    isDeleted: fc.constantFrom(false, false, true),
  })
  .map(({ type, index, text, isDeleted, ...revision }) => {
    const id = `${type}${index}`
    const record = { ...RECORD_FACTORIES[type](id, text), ...revision }
    if (!isDeleted) return record
    return { ...(type === 'pet' ? record : { id, type, ...revision }), deletedAt: 1 }
  })

const contentArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.uint8Array() },
  {
    weight: 1,
    arbitrary: fc.constantFrom(...BOUNDARY_SIZES).map((size) => Buffer.alloc(size, 'PK\x05\x06!')),
  },
)

const recordsArbitrary = fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id })

const vaultArbitrary = recordsArbitrary.chain((records) => {
  const contents = records.flatMap(getFilePaths).map((path) => [path, contentArbitrary])
  return fc.record({
    records: fc.constant(records),
    files: fc.record(Object.fromEntries(contents)),
  })
})

it('restoring a backup on an empty device gives an equal vault', async () => {
  const property = fc.asyncProperty(vaultArbitrary, async (vault) => {
    const source = await openDevice(vault)
    const target = await openDevice({ tier: 'free' })

    await restoreArchive(target, await createArchive(source))

    expect(await readVaultContent(target)).toEqual(await readVaultContent(source))
  })

  await fc.assert(property, OPTIONS)
})

it("two devices that restore each other's backup have equal vaults", async () => {
  const property = fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (...recordLists) => {
    const [left, right] = await Promise.all(recordLists.map((records) => openDevice({ records })))
    const [leftArchive, rightArchive] = await Promise.all([left, right].map(createArchive))

    await restoreArchive(left, rightArchive)
    await restoreArchive(right, leftArchive)

    expect(await readVaultContent(left)).toEqual(await readVaultContent(right))
  })

  await fc.assert(property, OPTIONS)
})

it('refuses a backup that is truncated at any length (F16)', async () => {
  const archive = await createArchiveOf(HOUSEHOLD)
  const device = await openDevice()

  for (let length = 0; length < archive.length; length += 1) {
    const result = restoreArchive(device, archive.subarray(0, length))

    await expect(result).rejects.toMatchObject({ reason: 'truncated' })
  }
})

it.each([
  ['stored', (archive) => archive],
  ['deflated', (archive) => zipSync(unzipSync(archive), { mtime: '2027-01-09' })],
])('restores all or nothing of a %s backup with any one byte changed', async (_, encode) => {
  const source = await openDevice(HOUSEHOLD)
  const fullContent = await readVaultContent(source)
  const archive = encode(await createArchive(source))

  for (let offset = 0; offset < archive.length; offset += 1) {
    const device = await openDevice()
    const damagedArchive = archive.with(offset, archive[offset] ^ (1 << (offset % 8)))

    const error = await restoreArchive(device, damagedArchive).catch((cause) => cause)

    const expectedContent = error instanceof BackupError ? EMPTY_CONTENT : fullContent
    expect({ offset, ...(await readVaultContent(device)) }).toEqual({ offset, ...expectedContent })
  }
})
