import { randomUUID } from 'node:crypto'
import { createElement } from 'react'

export function createExportFakes({ cacheFiles }) {
  return {
    pdfPrinter: {
      // The file holds the HTML itself. test/browser/export_files.spec.ts prints real PDFs.
      printToFile: jest.fn(async (html) => {
        const path = `Print/${randomUUID()}.pdf`
        await cacheFiles.write(path, html)
        return cacheFiles.getUri(path)
      }),
    },
    loadPrintFonts: jest.fn(async () => ({ regular: 'AAAA', semibold: 'BBBB' })),
    HtmlView: ({ label, html }) => createElement('HtmlView', { 'aria-label': label, html }),
  }
}
