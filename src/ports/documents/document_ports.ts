import type { ComponentType } from 'react'

export interface PdfInspector {
  /** Returns 'locked' when the PDF needs a password, and rejects when it is damaged. */
  countPages(uri: string): Promise<number | 'locked'>
}

export interface PdfViewProps {
  /** Must not be a locked PDF, which crashes the Android view. */
  uri: string
  backgroundColor: string
  onError(): void
}

export interface DocumentPorts {
  pdfInspector: PdfInspector
  /** Fills its parent with the pages of a PDF, which scroll and zoom. */
  PdfView: ComponentType<PdfViewProps>
}
