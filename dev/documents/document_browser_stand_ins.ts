import type { DevicePorts } from '@/ports/device/device_ports'
import type { DocumentPorts } from '@/ports/documents/document_ports'
import type { StandIns } from '../panel/dev_controls'
import { browserPdfInspector, BrowserPdfView } from './browser_pdf'
import { loadSampleDocuments } from './sample_documents'

export function createDocumentBrowserStandIns(device: DevicePorts): StandIns<DocumentPorts> {
  return {
    ports: { pdfInspector: browserPdfInspector, PdfView: BrowserPdfView },
    actions: [
      { label: 'Add sample documents', restartsApp: true, run: () => loadSampleDocuments(device) },
    ],
  }
}
