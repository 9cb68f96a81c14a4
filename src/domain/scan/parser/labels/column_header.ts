import { createCell, getCharacterWidth, getOverlap, type Cell } from '../layout/cell'
import type { PageLayout } from '../layout/page_layout'
import type { Row } from '../layout/rows'
import { isSentence } from '../layout/sentences'
import type { Span } from '../layout/span'
import { findBest } from '../layout/statistics'
import { containsValue } from '../values/value_patterns'

const MAX_ROW_GAP_IN_LINE_HEIGHTS = 8
const MAX_HEADER_OFFSET_IN_CHARACTERS = 6

/** Returns the lines of the table header above `span`, from top to bottom, as folded text. */
export function findColumnHeader(span: Span, page: PageLayout): string[] {
  const headerCells = findHeaderRow(span, page)?.headerCells ?? []
  const overlappingCells = headerCells.filter((cell) => getOverlap(cell, span) > 0)
  if (overlappingCells.length > 0) return overlappingCells.map((cell) => cropHeader(cell, span))

  // A centered header can miss a short value. It counts if the two are each other's nearest.
  const nearest = findBest(headerCells, (cell) => getOverlap(cell, span.cell))
  const maxGap = getCharacterWidth(span.cell) * MAX_HEADER_OFFSET_IN_CHARACTERS
  if (!nearest || -getOverlap(nearest, span.cell) > maxGap) return []
  const nearestValue = findBest(span.row.cells, (cell) => getOverlap(cell, nearest))
  if (nearestValue !== span.cell) return []
  return headerCells.filter((cell) => getOverlap(cell, nearest) > 0).map((cell) => cell.foldedText)
}

export function findHeaderRow(span: Span, { rows, lineHeight }: PageLayout): Row | undefined {
  if (isSentence(span.cell)) return undefined
  let lowerRow = span.row
  for (let row = rows[lowerRow.index - 1]; row; row = rows[row.index - 1]) {
    if (lowerRow.top - row.bottom > lineHeight * MAX_ROW_GAP_IN_LINE_HEIGHTS) return undefined
    if (row.headerCells.length > 0) return row
    if (endsTable(row, span)) return undefined
    lowerRow = row
  }
  return undefined
}

/** A neutral heading, such as "Core vaccines", can be a group within a table. */
function endsTable({ index, headings, cells }: Row, span: Span): boolean {
  return (
    headings.some(({ rowIndex, section }) => rowIndex === index && section !== 'other') ||
    cells.some((cell) => isSentence(cell) && getOverlap(cell, span) > 0)
  )
}

/** OCR joins the headers of narrow columns. Keeps the words of `header` that are above `span`. */
function cropHeader(header: Cell, span: Span): string {
  const margin = getCharacterWidth(header)
  const neighbors = [
    ...span.row.cells.filter((cell) => cell !== span.cell),
    ...span.cell.words.filter((word) => containsValue(word.text) && getOverlap(word, span) <= 0),
  ].filter((neighbor) => getOverlap(neighbor, header) > margin)

  const left = neighbors.some((neighbor) => neighbor.left < span.left) ? span.left : -Infinity
  const right = Math.min(...neighbors.map((neighbor) => neighbor.left).filter((x) => x > span.left))
  const words = header.words.filter((word) => {
    const center = (word.left + word.right) / 2 + margin
    return center > left && center < right
  })
  return createCell(words).foldedText
}
