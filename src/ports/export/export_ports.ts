import type { ComponentType } from 'react'
import type { PaperSize } from '@/domain/export/paper_size'

export interface PdfPrinter {
  /** Prints self-contained `html` to a PDF in the cache directory, and returns the file's URI. */
  printToFile(html: string, paperSize: PaperSize): Promise<string>
}

/** TrueType files, in base64. */
export type PrintFonts = Record<'regular' | 'semibold', string>

export interface HtmlViewProps {
  /** A self-contained page, which the view scales to its own width. */
  html: string
  label: string
}

export interface ExportPorts {
  pdfPrinter: PdfPrinter
  loadPrintFonts(): Promise<PrintFonts>
  HtmlView: ComponentType<HtmlViewProps>
}
