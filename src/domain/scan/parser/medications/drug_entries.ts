import { groupBy } from '../../../common/collections'
import type { LabelledDate } from '../labels/labelled_dates'
import type { Row } from '../layout/rows'
import { compareSpans, createSpan, listCellSpans, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { INGREDIENT_PATTERNS } from '../vocabulary/drugs'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { findDrugNames, isExcludedDrug } from './drug_names'

/** One printing of a drug's name, with the text and the dates that describe it. */
export interface DrugEntry {
  span: Span
  /** Whether the page names no other drug. */
  isOnlyDrug: boolean
  cells: readonly Span[]
  dates: readonly LabelledDate[]
}

const MAX_ENTRY_ROW_COUNT = 6

/** A brand and its generic name have the same key. */
export function getDrugKey({ foldedText }: Span): string {
  return INGREDIENT_PATTERNS.find((pattern) => pattern.test(foldedText))?.source ?? foldedText
}

export function findDrugEntries(page: ScanPage): DrugEntry[] {
  const names = findDrugNames(page)
  const isOnlyDrug = new Set(names.map(getDrugKey)).size === 1
  const cellsByName = groupBy(listCellSpans(page.rows), (span) => findOwner(span, names))
  const datesByName = groupBy(page.dates, ({ span }) => findOwner(span, names))
  return names
    .filter((name) => !isExcludedDrug(name))
    .map((name) => ({
      span: name,
      isOnlyDrug,
      cells: [
        createNameCell(name, names),
        ...listLaterCells(name, cellsByName.get(name) ?? [], page),
        ...(isOnlyDrug && name === names[0] ? listDirectionsAbove(name, page) : []),
      ],
      dates: isOnlyDrug ? page.dates : (datesByName.get(name) ?? []),
    }))
}

/** Returns the last name to the left of `span`, in the nearest row that has names. */
function findOwner(span: Span, names: readonly Span[]): Span | undefined {
  const nameRow = names.filter(({ row }) => row.index <= span.row.index).pop()?.row
  const rowNames = names.filter(({ row }) => row === nameRow)
  const precedes = (name: Span): boolean =>
    nameRow === span.row ? compareSpans(name, span) <= 0 : name.cell.left < span.right
  return rowNames.filter(precedes).pop() ?? rowNames[0]
}

/** Returns the text from `name` up to the next of `names` or the end of its cell. */
function createNameCell(name: Span, names: readonly Span[]): Span {
  const next = names[names.indexOf(name) + 1]
  return createSpan(
    name.row,
    name.cell,
    name.start,
    next?.cell === name.cell ? next.start : undefined,
  )
}

/** Returns the `ownCells` after `name`, up to the next charge, vaccine or section. */
function listLaterCells(name: Span, ownCells: readonly Span[], { rows }: ScanPage): Span[] {
  return ownCells.filter(
    (span) =>
      compareSpans(span, name) > 0 &&
      span.row.index - name.row.index < MAX_ENTRY_ROW_COUNT &&
      !rows.slice(name.row.index + 1, span.row.index + 1).some(endsEntry),
  )
}

function endsEntry({ foldedText, headings, index }: Row): boolean {
  const isHeading = headings[0]?.rowIndex === index && !/instructions/.test(foldedText)
  return isHeading || AMOUNT_PATTERN.test(foldedText) || VACCINE_TERM.test(foldedText)
}

/** Some labels print the directions before the drug. */
function listDirectionsAbove({ row }: Span, { rows }: ScanPage): Span[] {
  return listCellSpans(rows.slice(Math.max(row.index - MAX_ENTRY_ROW_COUNT, 0), row.index)).filter(
    ({ foldedText }) => /^(?:give|apply|instill?) /.test(foldedText),
  )
}
