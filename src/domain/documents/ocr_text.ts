import type { OcrPage } from '../scan/ocr_line'

/** Returns the content of a document's OCR text file: one recognized line per text line. */
export function joinOcrText(pages: readonly OcrPage[]): string {
  return pages.flatMap(({ lines }) => lines.map(({ text }) => text)).join('\n')
}
