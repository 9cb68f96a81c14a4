import type { FieldSource } from '../../parsed_scan'
import type { Section } from '../vocabulary/sections'
import { findMatches } from '../vocabulary/term_pattern'
import { getBounds, type Bounds, type Cell } from './cell'
import type { Heading, Row } from './rows'

/** The characters of `cell` from `start` up to `end`. */
export interface Span extends Bounds {
  row: Row
  cell: Cell
  start: number
  end: number
  text: string
  foldedText: string
  isClear: boolean
  source: FieldSource | null
}

const CLAUSE_SEPARATOR = /[,;] | (?:and|but) /

export function createSpan(row: Row, cell: Cell, start = 0, end = cell.text.length): Span {
  let nextWordStart = 0
  const words = cell.words.filter(({ text }) => {
    const wordStart = nextWordStart
    nextWordStart += text.length + 1
    return wordStart < end && wordStart + text.length > start
  })
  return {
    ...getBounds(words),
    row,
    cell,
    start,
    end,
    text: cell.text.slice(start, end),
    foldedText: cell.foldedText.slice(start, end),
    isClear: words.every((word) => word.isClear),
    source: words[0]?.source ?? null,
  }
}

/** Returns a span for each cell of `rows`, in reading order. */
export function listCellSpans(rows: readonly Row[]): Span[] {
  return rows.flatMap((row) => row.cells.map((cell) => createSpan(row, cell)))
}

/** Returns the matches of `pattern` in the folded text of each cell, in reading order. */
export function findSpans(rows: readonly Row[], pattern: RegExp): Span[] {
  return rows.flatMap((row) =>
    row.cells.flatMap((cell) =>
      findMatches(cell.foldedText, pattern).map((match) =>
        createSpan(row, cell, match.index, match.index + match[0].length),
      ),
    ),
  )
}

export function getTextBefore({ cell, start }: Span): string {
  return cell.foldedText.slice(0, start)
}

export function getTextAfter({ cell, end }: Span): string {
  return cell.foldedText.slice(end)
}

/** Returns the folded text around `span`, up to the nearest comma or conjunction on each side. */
export function getClause(span: Span): string {
  const before = getTextBefore(span).split(CLAUSE_SEPARATOR).pop()
  const [after] = getTextAfter(span).split(CLAUSE_SEPARATOR)
  return [before, span.foldedText, after].join('')
}

export function getHeading({ row, cell }: Span): Heading | undefined {
  return row.headings.filter(({ left }) => left < cell.right).pop() ?? row.headings[0]
}

export function getSection(span: Span): Section | undefined {
  return getHeading(span)?.section
}

export function isInHeader({ row }: Span): boolean {
  return row.headerCells.length > 0
}

export function spansIntersect(first: Span, second: Span): boolean {
  return first.cell === second.cell && first.start < second.end && second.start < first.end
}

/** Orders the spans of one page as they are read. */
export function compareSpans(first: Span, second: Span): number {
  return (
    first.row.index - second.row.index ||
    first.cell.left - second.cell.left ||
    first.start - second.start
  )
}
