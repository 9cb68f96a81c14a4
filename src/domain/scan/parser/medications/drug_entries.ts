import { memoizeByReference } from '../../../common/memoize'
import type { LabelledDate } from '../labels/labelled_dates'
import { compareSpans, createSpan, listCellSpans, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { INGREDIENT_PATTERNS } from '../vocabulary/drugs'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { findDrugMentions, isExcludedDrug, type DrugMention } from './drug_mentions'

/** A mention with the text and the dates that describe it. */
export interface DrugEntry extends DrugMention {
  cells: readonly Span[]
  dates: readonly LabelledDate[]
}

const MAX_ENTRY_ROW_COUNT = 6

/** A brand and its generic name have the same key. */
export function getDrugKey({ span: { foldedText } }: DrugMention): string {
  return INGREDIENT_PATTERNS.find((pattern) => pattern.test(foldedText))?.source ?? foldedText
}

export function findDrugEntries(page: ScanPage): DrugEntry[] {
  const mentions = findDrugMentions(page)
  const isOnlyDrug = new Set(mentions.map(getDrugKey)).size === 1
  const names = mentions.map(({ span }) => span)
  const getName = memoizeByReference((span: Span) => findDrugName(span, names))
  return mentions
    .filter((mention) => !isExcludedDrug(mention))
    .map((mention) => {
      const isInEntry = (span: Span): boolean => getName(span) === mention.span
      return {
        ...mention,
        cells: [
          ...listEntryCells(mention.span, page).filter(isInEntry),
          ...(isOnlyDrug ? listDirectionsAbove(mention.span, page) : []),
        ],
        dates: page.dates.filter(({ span }) => isOnlyDrug || isInEntry(span)),
      }
    })
}

/** Returns the last name to the left of `span`, in the nearest row that has names. */
function findDrugName(span: Span, names: readonly Span[]): Span | undefined {
  const nameRow = names.filter(({ row }) => row.index <= span.row.index).pop()?.row
  const rowNames = names.filter(({ row }) => row === nameRow)
  const precedes = (name: Span): boolean =>
    nameRow === span.row ? compareSpans(name, span) <= 0 : name.cell.left < span.right
  return rowNames.filter(precedes).pop() ?? rowNames[0]
}

/** Returns the text from `name` up to the next charge, vaccine or section. */
function listEntryCells(name: Span, { rows }: ScanPage): Span[] {
  const nextRows = rows.slice(name.row.index + 1, name.row.index + MAX_ENTRY_ROW_COUNT)
  const endIndex = nextRows.findIndex(
    ({ foldedText, headings, index }) =>
      AMOUNT_PATTERN.test(foldedText) ||
      VACCINE_TERM.test(foldedText) ||
      (headings[0]?.rowIndex === index && !/instructions/.test(foldedText)),
  )
  const entryRows = [name.row, ...(endIndex < 0 ? nextRows : nextRows.slice(0, endIndex))]
  const laterCells = listCellSpans(entryRows).filter((span) => compareSpans(span, name) > 0)
  return [createSpan(name.row, name.cell, name.start), ...laterCells]
}

/** Some labels print the directions before the drug. */
function listDirectionsAbove({ row }: Span, { rows }: ScanPage): Span[] {
  return listCellSpans(rows.slice(Math.max(row.index - MAX_ENTRY_ROW_COUNT, 0), row.index)).filter(
    ({ foldedText }) => /^(?:give|apply|instill?) /.test(foldedText),
  )
}
