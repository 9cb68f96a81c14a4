import type { Cell } from '../layout/cell'
import type { PageLayout } from '../layout/page_layout'
import { isLabelCell } from '../layout/rows'
import { isInHeader, type Span } from '../layout/span'
import { containsValue } from '../values/value_patterns'
import { ABOVE, findNeighbor, getNextCell, type Direction } from './captions'
import { findColumnHeader } from './column_header'

export interface FormLayout extends PageLayout {
  /** Where a stacked label is, seen from its value. */
  labelDirection: Direction
}

export interface Label {
  /** Folded text. The lines of a wrapped column header are joined with a line feed. */
  text: string
  position: 'left' | 'stacked' | 'column'
}

/** Returns the labels in other cells that can describe `span`, the most likely first. */
export function findLabels(span: Span, page: FormLayout): Label[] {
  const leftCell = findLeftLabel(span)
  const left: Label = { text: leftCell?.foldedText ?? '', position: 'left' }
  const stacked: Label = { text: findStackedLabel(span, page), position: 'stacked' }
  const hasCaption = page.labelDirection !== ABOVE && stacked.text !== ''
  const headerLines = hasCaption ? [] : findColumnHeader(span, page)
  const column: Label = { text: headerLines.join('\n'), position: 'column' }

  // Inside a table, the cell to the left is another column's value, such as the status "Due".
  const isFormField = leftCell === span.row.cells[0] || left.text.endsWith(':')
  const labels = isFormField || !column.text ? [left, stacked, column] : [stacked, column, left]
  return labels.filter(({ text }) => text !== '')
}

/** Skips bare values, because a row's label applies to every column of a transposed table. */
function findLeftLabel({ row, cell }: Span): Cell | undefined {
  const leftCells = row.cells.slice(0, row.cells.indexOf(cell))
  const label = leftCells.filter((leftCell) => !isBareValue(leftCell)).pop()
  if (!label || !isLabelCell(label)) return undefined
  const skippedCells = leftCells.slice(leftCells.indexOf(label) + 1)
  const isAdjacent = !skippedCells.some(({ foldedText }) => containsValue(foldedText))
  const isRowLabel = label === leftCells[0] && !label.text.endsWith(':')
  return isAdjacent || isRowLabel ? label : undefined
}

function isBareValue({ foldedText, words }: Cell): boolean {
  if (!/[a-z]{2}/.test(foldedText)) return true
  return containsValue(foldedText) && words.length <= 3 && !foldedText.includes(':')
}

function findStackedLabel(span: Span, page: FormLayout): string {
  const label = findNeighbor(span, page, page.labelDirection)
  if (!label || !isLabelCell(label.cell)) return ''
  if (page.labelDirection === ABOVE && isInHeader(label)) return ''
  const hasOwnValue = containsValue(getNextCell(label)?.foldedText ?? '') && /:$/.test(label.text)
  return hasOwnValue ? '' : label.foldedText
}
