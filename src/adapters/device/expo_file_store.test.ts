import { File, Paths } from 'expo-file-system'
import { createExpoFileStore } from './expo_file_store'

const store = createExpoFileStore(Paths.document)

afterEach(() => store.removeDirectory('files'))

it.each(['plain.txt', 'Пушок もち - Boarding kit (2).pdf'])('reads back "%s"', async (name) => {
  await store.write(`files/${name}`, 'content')

  expect(await store.readText(`files/${name}`)).toBe('content')
})

it('keeps the later of two overlapping writes', async () => {
  await Promise.all([store.write('files/a.txt', 'first'), store.write('files/a.txt', 'second')])

  expect(await store.readText('files/a.txt')).toBe('second')
})

it('replaces a file with an imported one', async () => {
  await store.write('files/a.txt', 'old')
  const source = new File(Paths.cache, 'picked.txt')
  source.write('new')

  await store.importFile(source.uri, 'files/a.txt')

  expect(await store.readText('files/a.txt')).toBe('new')
})

it('reads fewer bytes than requested at the end of a file', async () => {
  await store.write('files/a.bin', Uint8Array.of(1, 2, 3))

  expect([...store.openReader('files/a.bin').read(1, 10)]).toEqual([2, 3])
})

it('truncates a file when it opens a writer', async () => {
  await store.write('files/a.bin', Uint8Array.of(1, 2, 3))

  store.openWriter('files/a.bin').close()

  expect(store.getSize('files/a.bin')).toBe(0)
})
