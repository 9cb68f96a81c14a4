import { readFileSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { getPets } from '@/domain/vault/household'
import { isVaultFilePath } from '@/domain/vault/vault_files'
import { openDevice, restoreArchive } from '../../../test/support/backup_helpers'

// Users hold files in this format, so the fixtures must never be regenerated.
// The second is the first, unzipped and zipped again with `zip -r -fz -z`.
describe.each(['format_v1.zip', 'format_v1_zip64.zip'])('restoring %s', (fixtureName) => {
  const expectedEntries = unzipSync(readFileSync('test/fixtures/backup/format_v1.zip'))
  let device

  beforeAll(async () => {
    device = await openDevice()
    await restoreArchive(device, readFileSync(`test/fixtures/backup/${fixtureName}`))
  })

  it('lists its pets', () => {
    const names = getPets(device.vault.index).map(({ name }) => name)

    expect(names).toEqual(['Biscuit', 'Moss', 'Clover', 'Kiwi'])
  })

  it('stores every record', () => {
    const { records } = JSON.parse(strFromU8(expectedEntries['records/1.json']))

    expect(device.vault.getAllRecords()).toEqual(records)
  })

  it.each(Object.keys(expectedEntries).filter(isVaultFilePath))('stores %s', async (path) => {
    const bytes = await device.ports.documentFiles.readBytes(path)

    expect(Buffer.compare(bytes, expectedEntries[path])).toBe(0)
  })
})
