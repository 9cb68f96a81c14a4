import type { ExportPorts } from '@/ports/export/export_ports'
import { loadBundledFonts } from './bundled_fonts'
import { expoPdfPrinter } from './expo_pdf_printer'
import { NativeHtmlView } from './native_html_view'

export function createExportAdapters(): ExportPorts {
  return { pdfPrinter: expoPdfPrinter, loadPrintFonts: loadBundledFonts, HtmlView: NativeHtmlView }
}
