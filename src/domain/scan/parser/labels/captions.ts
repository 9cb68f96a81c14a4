import { getOverlap, type Cell } from '../layout/cell'
import type { PageLayout } from '../layout/page_layout'
import { isLabelCell } from '../layout/rows'
import { createSpan, listCellSpans, type Span } from '../layout/span'
import { findBest } from '../layout/statistics'
import { DATE_PATTERN } from '../values/value_patterns'
import { SIGNALMENT } from '../vocabulary/documents'
import { LOT_LABEL, SPECIES_LABEL, WEIGHT_LABEL } from '../vocabulary/field_labels'
import { compileTerms } from '../vocabulary/term_pattern'
import { VACCINE_TERM } from '../vocabulary/vaccines'

export const ABOVE = -1
export const BELOW = 1
export type Direction = typeof ABOVE | typeof BELOW

const MAX_NEIGHBOR_GAP_IN_LINE_HEIGHTS = 2.5

/** Labels whose value can be recognized without them, each with the pattern of that value. */
const VALUE_PATTERNS: readonly [RegExp, RegExp][] = [
  [compileTerms('date, due, until, through, expir*, born, d o b'), DATE_PATTERN],
  [SPECIES_LABEL, SIGNALMENT],
  [WEIGHT_LABEL, /^\d[\d.,]* ?[a-z|]{1,6}$/],
  [LOT_LABEL, /^[a-z]{0,3}\d{3}[a-z\d-]*$/],
  [compileTerms('vaccine, product'), VACCINE_TERM],
]

/** Returns whether the forms on `page` print a label above its value or as a caption below. */
export function findLabelDirection(page: PageLayout): Direction {
  const labels = listCellSpans(page.rows).filter(({ cell }) => isLabelCell(cell))
  const countValues = (direction: Direction): number =>
    labels.filter((label) => {
      const pattern = VALUE_PATTERNS.find(([name]) => name.test(label.foldedText))?.[1]
      const isValue = (cell?: Cell): boolean => Boolean(cell && pattern?.test(cell.foldedText))
      return isValue(findNeighbor(label, page, direction)?.cell) && !isValue(getNextCell(label))
    }).length
  return countValues(ABOVE) > countValues(BELOW) ? BELOW : ABOVE
}

/** Returns the cell directly above or below `span`. */
export function findNeighbor(span: Span, page: PageLayout, direction: Direction): Span | undefined {
  const maxGap = page.lineHeight * MAX_NEIGHBOR_GAP_IN_LINE_HEIGHTS
  for (let index = span.row.index + direction; ; index += direction) {
    const row = page.rows[index]
    if (!row || Math.max(row.top - span.bottom, span.top - row.bottom) > maxGap) return undefined
    const cell = findBest(row.cells, (candidate) => getOverlap(candidate, span))
    if (cell && getOverlap(cell, span.cell) > 0) return createSpan(row, cell)
  }
}

export function getNextCell({ row, cell }: Span): Cell | undefined {
  return row.cells[row.cells.indexOf(cell) + 1]
}
