import type { LocalImage } from '../common/image'
import { JPEG_MIME, PDF_MIME } from './document'

export const MAX_PAGE_COUNT = 50
export const MAX_DOCUMENT_MEGABYTES = 50
const BYTES_PER_MEGABYTE = 1024 * 1024

interface StagedFileFields {
  /** Relative to the cache directory. */
  path: string
  byteCount: number
}

export interface StagedImage extends StagedFileFields, LocalImage {
  mime: typeof JPEG_MIME
}

export interface StagedPdf extends StagedFileFields {
  mime: typeof PDF_MIME
  name: string
  pageCount: number
}

/** A file of a document that is not saved yet. A document is one PDF, or one image per page. */
export type StagedFile = StagedImage | StagedPdf

export type RejectionReason =
  'noFiles' | 'tooLarge' | 'tooManyPages' | 'unreadableImage' | 'unreadablePdf' | 'lockedPdf'

/** The user's files cannot become a document. */
export class FileRejectionError extends Error {
  constructor(
    readonly reason: RejectionReason,
    options?: ErrorOptions,
  ) {
    super(`Files rejected: ${reason}`, options)
  }
}

export function isStagedImage(file: StagedFile): file is StagedImage {
  return file.mime === JPEG_MIME
}

export function countPages(files: readonly StagedFile[]): number {
  return files.reduce((sum, file) => sum + (file.mime === PDF_MIME ? file.pageCount : 1), 0)
}

export function exceedsSizeLimit(files: readonly Pick<StagedFile, 'byteCount'>[]): boolean {
  const byteCount = files.reduce((sum, file) => sum + file.byteCount, 0)
  return byteCount > MAX_DOCUMENT_MEGABYTES * BYTES_PER_MEGABYTE
}

/** Turns "Blood_panel.pdf" into "Blood panel". */
export function getTitleFromFileName(fileName: string): string {
  return fileName
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim()
}
