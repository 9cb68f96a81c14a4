import * as yup from 'yup'
import type { Timestamp } from '../calendar/calendar_date'
import { lineSchema } from '../common/field_schemas'
import { formatCount, joinDetails } from '../common/text'
import type { PetRecordMetadata } from '../vault/record_metadata'

export const PDF_MIME = 'application/pdf'
export const JPEG_MIME = 'image/jpeg'

export const DOCUMENT_TAGS = [
  'vaccineCert',
  'vetRecord',
  'insurance',
  'microchip',
  'other',
] as const
export type DocumentTag = (typeof DOCUMENT_TAGS)[number]

export const DOCUMENT_TAG_LABELS: Record<DocumentTag, string> = {
  vaccineCert: 'Vaccine certificate',
  vetRecord: 'Vet record',
  insurance: 'Insurance',
  microchip: 'Microchip',
  other: 'Other',
}

/** The spec's Document, renamed because the DOM type of that name is global. */
export interface PetDocument extends PetRecordMetadata {
  type: 'document'
  title: string
  tag: DocumentTag
  /** A PDF, or the first page of an image document. */
  filePath: string
  /** The second and later pages of an image document. */
  extraPagePaths?: string[]
  mime: string
  pages: number
  /** OCR text is a file, so that it does not inflate the batches that every launch parses. */
  ocrTextPath?: string
  createdAt: Timestamp
}

export type DocumentDetails = Pick<PetDocument, 'title' | 'tag'>

export const documentSchema: yup.Schema = yup.object({
  title: lineSchema.required('Enter a title.'),
})

/** "Vet record · 2 pages" */
export function describeDocument({ tag, pages }: PetDocument): string {
  return joinDetails([DOCUMENT_TAG_LABELS[tag], pages > 1 && formatCount(pages, 'page')])
}

/** Returns the PDF, or the image of each page in order. */
export function getContentPaths({ filePath, extraPagePaths = [] }: PetDocument): string[] {
  return [filePath, ...extraPagePaths]
}

export function sortNewestFirst(documents: readonly PetDocument[]): PetDocument[] {
  return [...documents].sort((left, right) => right.createdAt - left.createdAt)
}
