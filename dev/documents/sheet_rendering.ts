import { AVATAR_BACKGROUNDS, LIGHT_THEME } from '@/theme/colors'

/** US Letter, in points. */
const PAGE = { width: 612, height: 792, margin: 56 }
const PIXELS_PER_POINT = 2.5
const LETTERHEAD_HEIGHT = 118
const FIRST_ROW_Y = 220
const ROW_HEIGHT = 32

/** One printed page. A row's cells share the width equally, and an empty row is a gap. */
export interface Sheet {
  issuer: string
  address: string
  title: string
  rows: string[][]
}

interface TextRun {
  text: string
  x: number
  /** The baseline, from the top of the page. */
  y: number
  size: number
  isBold?: boolean
}

function layOutSheet({ issuer, address, title, rows }: Sheet): TextRun[] {
  const contentWidth = PAGE.width - 2 * PAGE.margin
  return [
    { text: issuer, x: PAGE.margin, y: 64, size: 26, isBold: true },
    { text: address, x: PAGE.margin, y: 90, size: 13 },
    { text: title, x: PAGE.margin, y: 172, size: 21, isBold: true },
    ...rows.flatMap((cells, rowIndex) =>
      cells.map((text, cellIndex) => ({
        text,
        x: PAGE.margin + (cellIndex * contentWidth) / Math.max(cells.length, 3),
        y: FIRST_ROW_Y + rowIndex * ROW_HEIGHT,
        size: 15,
      })),
    ),
  ]
}

export function getSheetText({ issuer, title, rows }: Sheet): string {
  return [issuer, title, ...rows.map((cells) => cells.join(' '))].join('\n')
}

/** Returns a JPEG as a data URI. */
export function drawSheet(sheet: Sheet): string {
  const { colors } = LIGHT_THEME
  const canvas = document.createElement('canvas')
  canvas.width = PAGE.width * PIXELS_PER_POINT
  canvas.height = PAGE.height * PIXELS_PER_POINT
  const context = canvas.getContext('2d') as CanvasRenderingContext2D
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT)

  function fillBand(color: string, top: number, height: number): void {
    context.fillStyle = color
    context.fillRect(0, top, PAGE.width, height)
  }
  fillBand(colors.card, 0, PAGE.height)
  fillBand(AVATAR_BACKGROUNDS.mint, 0, LETTERHEAD_HEIGHT)
  fillBand(colors.successFill, LETTERHEAD_HEIGHT, 5)

  for (const { text, x, y, size, isBold } of layOutSheet(sheet)) {
    context.font = `${isBold ? 'bold' : 'normal'} ${size}px Helvetica, Arial, sans-serif`
    context.fillStyle = isBold ? colors.heading : colors.text
    context.fillText(text, x, y)
  }
  return canvas.toDataURL('image/jpeg', 0.9)
}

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
