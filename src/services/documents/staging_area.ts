import { createStore } from 'zustand/vanilla'
import { JPEG_MIME, PDF_MIME } from '@/domain/documents/document'
import {
  countPages,
  exceedsSizeLimit,
  FileRejectionError,
  MAX_PAGE_COUNT,
  type RejectionReason,
  type StagedFile,
  type StagedImage,
  type StagedPdf,
} from '@/domain/documents/staged_file'
import type { PickedFile } from '@/ports/device/file_picker'
import type { Ports } from '@/ports/ports'
import type { ReadonlyStore } from '../common/readonly_store'
import { createTaskQueue } from '../common/task_queue'

export const STAGING_DIRECTORY = 'staging'

/** About 200 dpi for a whole A4 page, which keeps small print legible for OCR. */
const PAGE_MAX_DIMENSION = 2400

export interface StagingState {
  files: readonly StagedFile[]
  /** The number of files that are waiting to be processed. */
  pendingCount: number
}

/**
 * Holds the files of one unsaved document in the cache. It takes ownership of each file passed to
 * it, and rejects with `FileRejectionError` when a file is unreadable or exceeds a limit.
 */
export interface StagingArea {
  store: ReadonlyStore<StagingState>
  /** Appends one page per image. The pages before a rejected image are kept. */
  addImages(uris: readonly string[]): Promise<void>
  /** Appends a photo that the camera is still taking. */
  addPhoto(uri: Promise<string>): Promise<void>
  /** Adds a PDF or an image to an empty area. */
  addPickedFile(file: PickedFile): Promise<void>
  removeFile(path: string): Promise<void>
  /** Runs `task` after the pending changes. Later changes wait until it has settled. */
  runWithFiles<Result>(task: (files: readonly StagedFile[]) => Promise<Result>): Promise<Result>
  /** Erases every file, and skips the images that are not encoded yet. */
  clear(): Promise<void>
}

export function createStagingArea(ports: Ports): StagingArea {
  const { cacheFiles, cryptography, imageEncoder, pdfInspector } = ports
  const directory = `${STAGING_DIRECTORY}/${cryptography.createUuid()}`
  const store = createStore<StagingState>(() => ({ files: [], pendingCount: 0 }))
  const enqueue = createTaskQueue()
  let isClearPending = false

  async function importFile(uri: string, extension: string): Promise<string> {
    const path = `${directory}/${cryptography.createUuid()}.${extension}`
    await cacheFiles.importFile(uri, path)
    return path
  }

  async function importImage(uri: string): Promise<StagedImage> {
    const { width, height, ...encoded } = await imageEncoder
      .encodeJpeg(uri, PAGE_MAX_DIMENSION)
      .catch(rethrowAs('unreadableImage'))
    const path = await importFile(encoded.uri, 'jpg')
    const byteCount = cacheFiles.getSize(path)
    return { mime: JPEG_MIME, path, byteCount, uri: cacheFiles.getUri(path), width, height }
  }

  async function importPdf({ uri, name }: PickedFile): Promise<StagedPdf> {
    const path = await importFile(uri, 'pdf')
    try {
      const pageCount = await pdfInspector
        .countPages(cacheFiles.getUri(path))
        .catch(rethrowAs('unreadablePdf'))
      if (pageCount === 'locked') throw new FileRejectionError('lockedPdf')
      return { mime: PDF_MIME, path, byteCount: cacheFiles.getSize(path), name, pageCount }
    } catch (error) {
      await cacheFiles.removeFile(path)
      throw error
    }
  }

  async function appendFile(file: StagedFile): Promise<void> {
    const files = [...store.getState().files, file]
    if (!exceedsSizeLimit(files)) return store.setState({ files })
    await cacheFiles.removeFile(file.path)
    throw new FileRejectionError('tooLarge')
  }

  async function appendImages(uris: readonly string[]): Promise<void> {
    try {
      if (countPages(store.getState().files) + uris.length > MAX_PAGE_COUNT) {
        throw new FileRejectionError('tooManyPages')
      }
      for (const uri of uris) {
        if (!isClearPending) await appendFile(await importImage(uri))
      }
    } finally {
      // The camera's and the picker's copies still hold location metadata.
      for (const uri of uris) await cacheFiles.removeFile(await importFile(uri, 'original'))
    }
  }

  async function enqueueAddition(fileCount: number, task: () => Promise<void>): Promise<void> {
    store.setState(({ pendingCount }) => ({ pendingCount: pendingCount + fileCount }))
    try {
      await enqueue(task)
    } finally {
      store.setState(({ pendingCount }) => ({ pendingCount: pendingCount - fileCount }))
    }
  }

  return {
    store,
    addImages: (uris) => enqueueAddition(uris.length, () => appendImages(uris)),
    addPhoto: (uri) => enqueueAddition(1, async () => appendImages([await uri])),
    addPickedFile: (file) =>
      enqueueAddition(1, async () =>
        isPdf(file) ? appendFile(await importPdf(file)) : appendImages([file.uri]),
      ),
    removeFile: (path) =>
      enqueue(() => {
        store.setState(({ files }) => ({ files: files.filter((file) => file.path !== path) }))
        return cacheFiles.removeFile(path)
      }),
    runWithFiles: (task) => enqueue(() => task(store.getState().files)),
    clear() {
      isClearPending = true
      return enqueue(() => {
        isClearPending = false
        store.setState({ files: [] })
        return cacheFiles.removeDirectory(directory)
      })
    },
  }
}

/** Mail apps often label an attachment `application/octet-stream`. */
function isPdf({ mimeType, name }: PickedFile): boolean {
  return mimeType === PDF_MIME || /\.pdf$/i.test(name)
}

function rethrowAs(reason: RejectionReason): (cause: unknown) => never {
  return (cause) => {
    throw new FileRejectionError(reason, { cause })
  }
}
