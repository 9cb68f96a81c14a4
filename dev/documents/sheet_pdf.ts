import { layOutSheet, PAGE, type Sheet, type TextRun } from './sheet_layout'

/** Returns the source of a PDF with one page per sheet. The sheets' text must be ASCII. */
export function createPdf(sheets: readonly Sheet[]): string {
  const FIRST_PAGE_OBJECT = 5
  const pageReferences = sheets.map((_, index) => `${FIRST_PAGE_OBJECT + 2 * index} 0 R`)
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${sheets.length} /MediaBox [0 0 ${PAGE.width} ${PAGE.height}] /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...sheets.flatMap((sheet, index) => {
      const content = layOutSheet(sheet).map(toTextOperators).join('\n')
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${FIRST_PAGE_OBJECT + 2 * index + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ]
    }),
  ]

  let body = '%PDF-1.4\n'
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
  return body + crossReferences + trailer
}

function toTextOperators({ text, x, y, size, isBold }: TextRun): string {
  const literal = text.replace(/[\\()]/g, '\\$&')
  return `BT /${isBold ? 'Bold' : 'Regular'} ${size} Tf ${x} ${PAGE.height - y} Td (${literal}) Tj ET`
}
