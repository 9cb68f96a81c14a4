import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import type * as PdfJs from 'unpdf/pdfjs'
import type { PdfInspector, PdfViewProps } from '@/ports/documents/document_ports'

/** The browser loads this module itself, because Metro cannot bundle its `import.meta`. */
const PDF_JS_URL = '/vendor/pdfjs.mjs'

async function openPdf(uri: string): Promise<PdfJs.PDFDocumentProxy> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ PDF_JS_URL)
  const data = await (await fetch(uri)).arrayBuffer()
  return pdfJs.getDocument({ data, isEvalSupported: false, useSystemFonts: true }).promise
}

async function renderPages(uri: string): Promise<string[]> {
  const pdf = await openPdf(uri)
  const imageUris: string[] = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({ scale: 2 })
    const { width, height } = viewport
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    await page.render({ canvas, viewport }).promise
    imageUris.push(canvas.toDataURL())
  }
  return imageUris
}

export const browserPdfInspector: PdfInspector = {
  async countPages(uri) {
    try {
      return (await openPdf(uri)).numPages
    } catch (error) {
      if ((error as Error).name === 'PasswordException') return 'locked'
      throw error
    }
  },
}

export function BrowserPdfView({ uri, backgroundColor, onError }: PdfViewProps): ReactElement {
  const [imageUris, setImageUris] = useState<string[]>([])
  const reportError = useEffectEvent(onError)
  useEffect(() => {
    renderPages(uri).then(setImageUris, () => reportError())
  }, [uri])

  return (
    <div tabIndex={0} style={{ flex: '1 1 0', overflow: 'auto', padding: 8, backgroundColor }}>
      {imageUris.map((imageUri, index) => (
        <img
          key={index}
          alt={`PDF page ${index + 1}`}
          src={imageUri}
          style={{ width: '100%', marginBottom: 8 }}
        />
      ))}
    </div>
  )
}
