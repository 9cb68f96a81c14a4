import { randomBytes } from 'node:crypto'
import { strFromU8, strToU8, unzipSync } from 'fflate'
import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import { flushPromises } from '../../../test/support/launch_services'
import { writeZip } from './zip_writer'

const LARGE_CONTENT = randomBytes(700_000)

function setUp() {
  const { clock, cacheFiles, documentFiles } = createDeviceFakes()
  const output = { store: cacheFiles, path: 'output.zip' }
  const readEntries = async () => unzipSync(await cacheFiles.readBytes(output.path))
  return { clock, documentFiles, output, readEntries }
}

it('writes an entry from bytes', async () => {
  const { clock, output, readEntries } = setUp()

  await writeZip(clock, output, (zip) => zip.addBytes('notes.txt', strToU8('No chicken')))

  expect(strFromU8((await readEntries())['notes.txt'])).toBe('No chicken')
})

it('writes an entry from a stored file of several chunks', async () => {
  const { clock, documentFiles, output, readEntries } = setUp()
  await documentFiles.write('files/scan.jpg', LARGE_CONTENT)
  const source = { store: documentFiles, path: 'files/scan.jpg' }

  await writeZip(clock, output, (zip) => zip.addFile('scan.jpg', source))

  expect(LARGE_CONTENT.equals((await readEntries())['scan.jpg'])).toBe(true)
})

it.each(['Пушок.pdf', 'Documents/もち.jpg'])('keeps the entry name %s', async (name) => {
  const { clock, output, readEntries } = setUp()

  await writeZip(clock, output, (zip) => zip.addBytes(name, new Uint8Array()))

  expect(Object.keys(await readEntries())).toEqual([name])
})

it('removes the partial archive after a failure', async () => {
  const { clock, documentFiles, output } = setUp()
  const source = { store: documentFiles, path: 'files/absent.jpg' }

  const result = writeZip(clock, output, (zip) => zip.addFile('scan.jpg', source))

  await expect(result).rejects.toThrow('No file')
  expect(output.store.exists(output.path)).toBe(false)
})

it('yields to the event loop after a chunk that used up the time slice', async () => {
  const { clock, output } = setUp()
  const onChunk = jest.fn(() => clock.advanceBy(100))

  writeZip(clock, output, (zip) => zip.addBytes('scan.jpg', LARGE_CONTENT, onChunk))
  await flushPromises()

  expect(onChunk).toHaveBeenCalledTimes(1)
})
