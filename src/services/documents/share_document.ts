import { getContentPaths, PDF_MIME, type PetDocument } from '@/domain/documents/document'
import { sanitizeFileName } from '@/domain/export/file_names'
import { getPaperSize } from '@/domain/export/paper_size'
import type { Ports } from '@/ports/ports'

export const SHARE_DIRECTORY = 'shared_document'

/** Keeps rounding from pushing an image onto a page of its own after a blank one. */
const PAGE_HEIGHT_FRACTION = 0.97

/** Shares a copy named after the title. The sheet takes one file, so several photos become a PDF. */
export async function shareDocument(ports: Ports, document: PetDocument): Promise<void> {
  const { cacheFiles, documentFiles, shareSheet } = ports
  const contentPaths = getContentPaths(document)
  const isOneFile = contentPaths.length === 1
  const mime = isOneFile ? document.mime : PDF_MIME
  const baseName = sanitizeFileName(document.title) || 'Document'
  const path = `${SHARE_DIRECTORY}/${baseName}.${mime === PDF_MIME ? 'pdf' : 'jpg'}`

  if (isOneFile) await cacheFiles.write(path, await documentFiles.readBytes(document.filePath))
  else await cacheFiles.importFile(await printPhotos(ports, contentPaths), path)
  await shareSheet.shareFile(cacheFiles.getUri(path), mime)
}

async function printPhotos(
  { documentFiles, locale, pdfPrinter }: Ports,
  paths: readonly string[],
): Promise<string> {
  const paperSize = getPaperSize(locale.regionCode)
  const { width, height, margin } = paperSize
  const aspectRatio = (width - 2 * margin) / ((height - 2 * margin) * PAGE_HEIGHT_FRACTION)
  let html = `<!DOCTYPE html><style>
    @page { margin: ${margin}pt }
    body { margin: 0 }
    img { display: block; width: 100%; aspect-ratio: ${aspectRatio}; object-fit: contain }
    img + img { page-break-before: always }
  </style>`
  for (const path of paths) {
    html += `<img src="data:image/jpeg;base64,${await documentFiles.readBase64(path)}">`
  }
  return pdfPrinter.printToFile(html, paperSize)
}
