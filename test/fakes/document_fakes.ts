import { randomUUID } from 'node:crypto'
import { createElement } from 'react'

/** The content of a fake PDF is "PDF with N pages" or "Locked PDF". Any other file is damaged. */
export function createDocumentFakes({ cacheFiles }) {
  return {
    pdfInspector: {
      async countPages(uri) {
        const header = Buffer.from(cacheFiles.disk.get(uri).subarray(0, 32)).toString()
        if (header === 'Locked PDF') return 'locked'
        const pageCount = /^PDF with (\d+) pages/.exec(header)?.[1]
        if (!pageCount) throw new Error(`${uri} is not a PDF`)
        return Number(pageCount)
      },
    },
    PdfView: (props) => createElement('PdfView', { testID: 'pdf-view', ...props }),
  }
}

/** Writes a file to the cache as a picker or the camera does, and returns it as a `PickedFile`. */
export async function createPickedFile({ cacheFiles }, name = 'photo.heic', content = 'Photo') {
  const path = `picker/${randomUUID()}`
  await cacheFiles.write(path, content)
  return { uri: cacheFiles.getUri(path), name }
}

export async function createPickedUris(ports, photoCount) {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createPickedFile(ports)),
  )
  return photos.map(({ uri }) => uri)
}

/** Makes the image picker return `photoCount` photos the next time it opens. */
export async function queuePickedPhotos(ports, photoCount = 1) {
  const uris = await createPickedUris(ports, photoCount)
  ports.imagePicker.pickImages.mockResolvedValueOnce(uris.map((uri) => ({ uri })))
}

/** Makes the file picker return a file the next time it opens. */
export async function queuePickedFile(ports, name, content) {
  ports.filePicker.pickFile.mockResolvedValueOnce(await createPickedFile(ports, name, content))
}

export function listVaultFiles({ documentFiles }) {
  return documentFiles.listPaths().filter((path) => path.startsWith('files/'))
}

/** Returns the paths of all vault files and cached files. */
export function listFiles(ports) {
  return [...listVaultFiles(ports), ...ports.cacheFiles.listPaths()]
}
