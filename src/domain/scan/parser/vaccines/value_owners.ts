import { getOverlap } from '../layout/cell'
import type { PageLayout } from '../layout/page_layout'
import type { Row } from '../layout/rows'
import { compareSpans, getSection, isInHeader, type Span } from '../layout/span'
import { findBest } from '../layout/statistics'
import type { Subject } from './subjects'

/** A value belongs to the item above it, unless the gap to the item below is this much smaller. */
const GAP_MARGIN_IN_LINE_HEIGHTS = 0.6
const TICK = /^(?:[xv✓✔☑☒]|\[x\]|yes)$/

/**
 * Returns the subjects that `value` describes. `values` are all the values of its kind on the
 * page: subjects with none between them share one, as two stickers share a date.
 */
export function findOwners<Owner extends Subject>(
  value: Span,
  values: readonly Span[],
  subjects: readonly Owner[],
  page: PageLayout,
): Owner[] {
  const rowSubjects = subjects.filter(({ span }) => span.row === value.row)
  // Two sections can be side by side.
  const sectionSubjects = rowSubjects.filter(({ span }) => getSection(span) === getSection(value))
  const rowValues = values.filter(({ row }) => row === value.row)
  if (sectionSubjects.length > 0) return findOwnersInRow(value, rowValues, sectionSubjects)
  if (rowSubjects.length > 0) return findOwnersInRow(value, rowValues, rowSubjects)

  const ownerRow = findOwnerRow(value.row, subjects, page)
  const candidates = subjects.filter(({ span }) => span.row === ownerRow)
  return [
    ...findOwnersInColumn(value, rowValues, candidates),
    ...findTickedColumns(value, subjects),
  ]
}

/** Returns the subjects in a table's header that have a tick in the row of `value`. */
function findTickedColumns<Owner extends Subject>(
  value: Span,
  subjects: readonly Owner[],
): Owner[] {
  const ticks = value.row.cells.filter(({ foldedText }) => TICK.test(foldedText))
  return subjects.filter(
    ({ span }) => isInHeader(span) && ticks.some((tick) => getOverlap(tick, span) > 0),
  )
}

function findOwnersInRow<Owner extends Subject>(
  value: Span,
  rowValues: readonly Span[],
  subjects: readonly Owner[],
): Owner[] {
  // A subject's position is the number of values before it. Both lists are in reading order.
  const laterValues = [...rowValues]
  const positions = subjects.map(({ span }) => {
    while (laterValues[0] && compareSpans(laterValues[0], span) < 0) laterValues.shift()
    return rowValues.length - laterValues.length
  })
  const valueIndex = rowValues.indexOf(value)
  const preceding = positions.filter((position) => position <= valueIndex).pop()
  const following = positions.find((position) => position > valueIndex)

  const valuesComeFirst = !positions.includes(0) && positions.includes(rowValues.length)
  const ownerPosition = valuesComeFirst ? following : (preceding ?? following)
  return subjects.filter((_, index) => positions[index] === ownerPosition)
}

/** White space separates items, so the owner is on the side without the widest gap. */
function findOwnerRow(row: Row, subjects: readonly Subject[], page: PageLayout): Row | undefined {
  const above = subjects.filter(({ span }) => span.row.index < row.index).pop()
  const below = subjects.find(({ span }) => span.row.index > row.index)
  if (!above || !below) return (above ?? below)?.span.row

  if (isTableTitle(below.span, page)) return above.span.row

  const gapAbove = getWidestGap(page.rows.slice(above.span.row.index, row.index + 1))
  const gapBelow = getWidestGap(page.rows.slice(row.index, below.span.row.index + 1))
  const margin = above.kind === 'title' ? 0 : page.lineHeight * GAP_MARGIN_IN_LINE_HEIGHTS
  return (gapBelow + margin < gapAbove ? below : above).span.row
}

/** Whether a table header follows `name`, so that the table's rows are its doses. */
export function isTableTitle(name: Span, { rows }: PageLayout): boolean {
  return Boolean(rows[name.row.index + 1]?.headerCells.length)
}

function getWidestGap(rows: readonly Row[]): number {
  return rows.reduce(
    (widestGap, row, index) => Math.max(widestGap, row.top - (rows[index - 1]?.bottom ?? row.top)),
    0,
  )
}

/** Chooses among `subjects` that are side by side, as cards or as the columns of a table. */
function findOwnersInColumn<Owner extends Subject>(
  value: Span,
  rowValues: readonly Span[],
  subjects: readonly Owner[],
): Owner[] {
  const nearest = findBest(subjects, ({ span }) => getOverlap(span.cell, value.cell))
  if (!nearest) return []
  const isAligned = getOverlap(nearest.span.cell, value.cell) > 0
  const isBetweenSubjects = (span: Span): boolean =>
    subjects.some((subject) => subject.span.cell.left < span.right) &&
    subjects.some((subject) => subject.span.cell.left > span.right)
  if (!isAligned && !rowValues.some(isBetweenSubjects)) {
    return subjects.filter(({ span }) => subjects.length === 1 || !isInHeader(span))
  }

  const owner = isAligned ? nearest : subjects.filter(({ span }) => span.left < value.right).pop()
  return subjects.filter(({ span }) => span.cell === owner?.span.cell)
}
