/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 56 }
const FIRST_ROW_Y = 220
const ROW_HEIGHT = 32

/** One printed page. A row's cells share the width equally, and an empty row is a gap. */
export interface Sheet {
  issuer: string
  address: string
  title: string
  rows: string[][]
}

export interface TextRun {
  text: string
  x: number
  /** The baseline, from the top of the page. */
  y: number
  size: number
  isBold?: boolean
}

export function layOutSheet({ issuer, address, title, rows }: Sheet): TextRun[] {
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
