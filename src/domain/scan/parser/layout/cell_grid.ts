import { createCell, getCharacterWidth, type Cell, type Word } from './cell'
import type { PositionedLine } from './deskew'
import { getMedian } from './statistics'

/** Rows from top to bottom, each with its cells from left to right. */
export type CellGrid = readonly (readonly Cell[])[]

const ROW_TOLERANCE_IN_LINE_HEIGHTS = 0.65
const MAX_WORD_GAP_IN_CHARACTERS = 1.3

const CLEAR_CONFIDENCE = { min: 0.6, max: 0.85, belowMedian: 0.1 }

/** Fill-in rules, dot leaders and table borders that OCR reads as characters. */
const RULING_PATTERN = /_+|[.…]{3,}|\|(?!bs?\b)/g

const DATE_BOXES = /^(?:(?:\d\d?|[A-Za-z]{3})\|){2}20\d\d$/

export function buildCellGrid(
  lines: readonly PositionedLine[],
  lineHeight: number,
  pageIndex: number,
): CellGrid {
  const minConfidence = getMinClearConfidence(lines)
  return groupRows(lines, lineHeight * ROW_TOLERANCE_IN_LINE_HEIGHTS)
    .map((row) => groupCells(row.flatMap((line) => splitWords(line, pageIndex, minConfidence))))
    .filter((cells) => cells.length > 0)
}

/** Each OCR engine has its own scale, so the threshold follows the page's median. */
function getMinClearConfidence(lines: readonly PositionedLine[]): number {
  const { min, max, belowMedian } = CLEAR_CONFIDENCE
  const median = getMedian(lines.map(({ line }) => line.confidence))
  return Math.min(Math.max(median - belowMedian, min), max)
}

function groupRows(lines: readonly PositionedLine[], tolerance: number): PositionedLine[][] {
  const rows: PositionedLine[][] = []
  for (const line of [...lines].sort((upper, lower) => getMiddle(upper) - getMiddle(lower))) {
    const row = rows[rows.length - 1] ?? []
    const medianLine = row[Math.floor(row.length / 2)]
    if (medianLine && getMiddle(line) - getMiddle(medianLine) < tolerance) row.push(line)
    else rows.push([line])
  }
  return rows.map((row) => row.sort((left, right) => left.box.x - right.box.x))
}

function getMiddle({ box }: PositionedLine): number {
  return box.y + box.height / 2
}

/** OCR gives one box for a line, so a word's position is interpolated from its index. */
function splitWords(
  { line, box }: PositionedLine,
  pageIndex: number,
  minConfidence: number,
): Word[] {
  const text = line.text.replace(RULING_PATTERN, (ruling) => ' '.repeat(ruling.length))
  const characterWidth = box.width / text.length
  return [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    left: box.x + match.index * characterWidth,
    right: box.x + (match.index + match[0].length) * characterWidth,
    top: box.y,
    bottom: box.y + box.height,
    isClear: line.confidence >= minConfidence,
    source: { pageIndex, box: line.box },
  }))
}

function groupCells(words: readonly Word[]): Cell[] {
  const groups: Word[][] = []
  words.forEach((word, index) => {
    const previous = words[index - 1]
    if (previous && areAdjacent(previous, word)) groups[groups.length - 1]?.push(word)
    else groups.push([word])
  })
  return joinDateBoxes(groups.map(createCell))
}

/** Joins a date whose day, month and year each have their own box on a form. */
function joinDateBoxes(cells: readonly Cell[]): Cell[] {
  const joinedCells: Cell[] = []
  for (const cell of cells) {
    joinedCells.push(cell)
    const lastTexts = joinedCells.slice(-3).map(({ text }) => text)
    if (DATE_BOXES.test(lastTexts.join('|'))) {
      joinedCells.push(createCell(joinedCells.splice(-3).flatMap(({ words }) => words)))
    }
  }
  return joinedCells
}

function areAdjacent(left: Word, right: Word): boolean {
  const characterWidth = Math.min(getCharacterWidth(left), getCharacterWidth(right))
  return Math.abs(right.left - left.right) < characterWidth * MAX_WORD_GAP_IN_CHARACTERS
}
