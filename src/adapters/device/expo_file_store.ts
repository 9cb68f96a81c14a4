import { Directory, File, FileMode } from 'expo-file-system'
import type { FileStore } from '@/ports/device/file_store'

export function createExpoFileStore(root: Directory): FileStore {
  function getFile(path: string): File {
    return new File(root, ...path.split('/'))
  }

  function createEmptyFile(path: string): File {
    const file = getFile(path)
    file.create({ intermediates: true, overwrite: true })
    return file
  }

  return {
    getUri: (path) => getFile(path).uri,
    exists: (path) => getFile(path).exists,
    getSize: (path) => getFile(path).size,
    readBytes: (path) => getFile(path).bytes(),
    readText: (path) => getFile(path).text(),
    readBase64: (path) => getFile(path).base64(),

    async write(path, content) {
      // `File.write` is not atomic.
      const temporaryFile = createEmptyFile(`${path}.tmp`)
      temporaryFile.write(content)
      // During an asynchronous move, a second write to `path` could replace `temporaryFile`.
      temporaryFile.moveSync(getFile(path), { overwrite: true })
    },

    async importFile(sourceUri, path) {
      const destination = getFile(path)
      destination.parentDirectory.create({ intermediates: true, idempotent: true })
      await new File(sourceUri).move(destination, { overwrite: true })
    },

    async removeFile(path) {
      const file = getFile(path)
      if (file.exists) file.delete()
    },

    async removeDirectory(path) {
      const directory = new Directory(root, ...path.split('/'))
      if (directory.exists) directory.delete()
    },

    openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly)
      return {
        read(offset, length) {
          handle.offset = offset
          return handle.readBytes(length)
        },
        close: () => handle.close(),
      }
    },

    openWriter(path) {
      const handle = createEmptyFile(path).open()
      return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() }
    },
  }
}
