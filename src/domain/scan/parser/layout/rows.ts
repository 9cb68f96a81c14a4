import { memoizeByReference } from '../../../common/memoize'
import { containsValue } from '../values/value_patterns'
import { DRUG_NAME } from '../vocabulary/drugs'
import { FIELD_LABEL } from '../vocabulary/field_labels'
import { SENTENCE_WORD } from '../vocabulary/grammar'
import { SECTION_RULES, type Section } from '../vocabulary/sections'
import { classifyText } from '../vocabulary/term_pattern'
import { VACCINE_FIELD_WORD, VACCINE_TERM } from '../vocabulary/vaccines'
import { getBounds, type Bounds, type Cell } from './cell'
import type { CellGrid } from './cell_grid'

export interface Heading {
  section: Section
  foldedText: string
  left: number
  rowIndex: number
}

export interface Row extends Bounds {
  index: number
  cells: readonly Cell[]
  foldedText: string
  /** The cells of the table header that this row is a line of. Empty for any other row. */
  headerCells: readonly Cell[]
  /** The headings that apply to this row, from left to right. */
  headings: readonly Heading[]
}

const MAX_LABEL_WORD_COUNT = 12
const MAX_HEADING_WORD_COUNT = 6
const MAX_HEADER_GAP_IN_LINE_HEIGHTS = 1.1
/** A table header further below a heading than this starts a new, untitled section. */
const MAX_HEADING_TO_HEADER_ROW_COUNT = 3

/** Marks the table headers and the sections of `grid`. */
export function buildRows(grid: CellGrid, lineHeight: number): Row[] {
  const headers = findHeaders(grid, lineHeight)
  let headings: readonly Heading[] = []
  return grid.map((cells, index) => {
    const header = headers.find((headerRows) => headerRows.includes(cells)) ?? []
    if (header[0] === cells) {
      headings = headings.filter(
        ({ rowIndex }) => index - rowIndex <= MAX_HEADING_TO_HEADER_ROW_COUNT,
      )
    }
    if (!isWrappedHeaderLine(cells, header)) headings = readHeadings(cells, index) ?? headings
    const foldedText = cells.map((cell) => cell.foldedText).join(' | ')
    return { ...getBounds(cells), index, cells, foldedText, headerCells: header.flat(), headings }
  })
}

export function areInSameSection(first: Row, second: Row): boolean {
  return first.headings[0] === second.headings[0]
}

/** Whether `cell` names a field and holds no value. */
export const isLabelCell = memoizeByReference(({ words, foldedText }: Cell): boolean => {
  if (words.length > MAX_LABEL_WORD_COUNT || /: ?[a-z\d]./.test(foldedText)) return false
  return FIELD_LABEL.test(foldedText) && !containsValue(foldedText)
})

/** A header is a run of closely spaced rows of labels, with several columns. */
function findHeaders(grid: CellGrid, lineHeight: number): CellGrid[] {
  const runs: (readonly Cell[])[][] = []
  grid.forEach((cells, index) => {
    if (!isLabelRow(cells)) return
    const run = runs[runs.length - 1] ?? []
    const previous = grid[index - 1] ?? []
    const gap = getBounds(cells).top - getBounds(previous).bottom
    if (run.includes(previous) && gap < lineHeight * MAX_HEADER_GAP_IN_LINE_HEIGHTS) run.push(cells)
    else runs.push([cells])
  })
  return runs.filter((run) => run.some((cells) => cells.length > 1))
}

function isLabelRow(cells: readonly Cell[]): boolean {
  if (cells.some(({ foldedText }) => containsValue(foldedText))) return false
  const otherCells = cells.filter((cell) => !isVaccineName(cell))
  const labels = otherCells.filter(
    (cell) => isLabelCell(cell) && !SENTENCE_WORD.test(cell.foldedText),
  )
  const hasVaccineColumns = cells.length - otherCells.length > 2
  return labels.length > (hasVaccineColumns ? otherCells : cells).length / 2
}

function isVaccineName({ foldedText }: Cell): boolean {
  return VACCINE_TERM.test(foldedText) && !VACCINE_FIELD_WORD.test(foldedText)
}

function isWrappedHeaderLine(cells: readonly Cell[], header: CellGrid): boolean {
  const [firstCell] = cells
  const hasCellToLeft = header.flat().some(({ right }) => firstCell && right < firstCell.left)
  return hasCellToLeft || header.indexOf(cells) > 0
}

/** Returns a heading for each cell, or undefined unless all of `cells` are headings. */
function readHeadings(cells: readonly Cell[], rowIndex: number): Heading[] | undefined {
  const headings = cells.filter(canBeHeading).flatMap(({ foldedText, left }) => {
    const section = classifyText(foldedText, SECTION_RULES)
    return section ? [{ section, foldedText, left, rowIndex }] : []
  })
  return headings.length === cells.length ? headings : undefined
}

function canBeHeading({ words, foldedText }: Cell): boolean {
  if (containsValue(foldedText)) return false
  if (VACCINE_TERM.test(foldedText) || DRUG_NAME.test(foldedText)) return false
  if (/:$|\b(following|below)\b/.test(foldedText)) return true
  return words.length <= MAX_HEADING_WORD_COUNT && !/: |[a-z]\.$/.test(foldedText)
}
