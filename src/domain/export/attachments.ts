import { getContentPaths, JPEG_MIME, type PetDocument } from '../documents/document'
import type { ExportRequest } from './export_request'
import type { PetHistory } from './pet_history'

/** Certificate photos are inlined into one HTML string, and the PDF must fit in an email. */
const MAX_CERTIFICATE_MEGABYTES = 8

export const OMISSION_LABELS = {
  notDownloaded: 'Not downloaded yet',
  notPhoto: 'A PDF, which is shared separately',
  overLimit: `Over the ${MAX_CERTIFICATE_MEGABYTES} MB limit for certificate photos`,
}

/** A document that belongs in an export. */
export interface Attachment {
  document: PetDocument
  filePaths: string[]
  /** Why the export names the document without holding its files. */
  omission?: keyof typeof OMISSION_LABELS
}

/** Returns the size of a vault file in bytes, or undefined when it is not on this device. */
type FindFileSize = (path: string) => number | undefined

export function planAttachments(
  history: PetHistory,
  { sections }: ExportRequest,
  findFileSize: FindFileSize,
): Attachment[] {
  if (sections.includes('certificates')) return planCertificates(history, findFileSize)
  if (!sections.includes('documents')) return []
  return history.documents.map((document) => toAttachment(document, findFileSize))
}

/** Returns the sources of the latest doses, then the certificates that no dose refers to. */
export function getCertificates({ documents, vaccines, latestDoses }: PetHistory): PetDocument[] {
  const latestSourceIds = new Set(latestDoses.map(({ vaccine }) => vaccine.sourceDocId))
  const sourceIds = new Set(vaccines.map(({ sourceDocId }) => sourceDocId))
  return [
    ...documents.filter(({ id }) => latestSourceIds.has(id)),
    ...documents.filter(({ id, tag }) => tag === 'vaccineCert' && !sourceIds.has(id)),
  ]
}

function planCertificates(history: PetHistory, findFileSize: FindFileSize): Attachment[] {
  let remainingByteCount = MAX_CERTIFICATE_MEGABYTES * 1_000_000
  return getCertificates(history).map((document) => {
    const attachment = toAttachment(document, findFileSize)
    if (document.mime !== JPEG_MIME) return { ...attachment, omission: 'notPhoto' }
    if (attachment.omission) return attachment

    const byteCount = attachment.filePaths.reduce((sum, path) => sum + (findFileSize(path) ?? 0), 0)
    if (byteCount > remainingByteCount) return { ...attachment, omission: 'overLimit' }
    remainingByteCount -= byteCount
    return attachment
  })
}

function toAttachment(document: PetDocument, findFileSize: FindFileSize): Attachment {
  const filePaths = getContentPaths(document)
  const isDownloaded = filePaths.every((path) => findFileSize(path) !== undefined)
  return { document, filePaths, omission: isDownloaded ? undefined : 'notDownloaded' }
}
