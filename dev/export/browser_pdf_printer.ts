import type { PdfPrinter } from '@/ports/export/export_ports'

const STUB_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 100] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> >> >> >> endobj
4 0 obj <</Length 99>> stream
BT /F1 12 Tf 36 48 Td (Browser stand-in. For the export, use Save as PDF in the print dialog.) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`

/** A web page cannot print to a file, so this opens the print dialog and returns a stub. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html })
    frame.style.cssText = 'position: fixed; visibility: hidden'
    await new Promise((resolve) =>
      document.body.appendChild(frame).addEventListener('load', resolve),
    )
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove())
    frame.contentWindow?.print()
    return URL.createObjectURL(new Blob([STUB_PDF]))
  },
}
