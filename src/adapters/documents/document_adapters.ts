import type { DocumentPorts } from '@/ports/documents/document_ports'
import { requireDocumentReaderModule } from '../../../modules/document_reader'
import { NativePdfView } from './native_pdf_view'

export function createDocumentAdapters(): DocumentPorts {
  return {
    pdfInspector: {
      async countPages(uri) {
        const { isLocked, pageCount } = await requireDocumentReaderModule().inspectPdf(uri)
        return isLocked ? 'locked' : pageCount
      },
    },
    PdfView: NativePdfView,
  }
}
