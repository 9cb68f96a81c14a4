import { countDays, type CalendarDate } from '../../../calendar/calendar_date'
import { groupBy } from '../../../common/collections'
import { memoizeByReference } from '../../../common/memoize'
import type { ParsedField, ParsedMedication } from '../../parsed_scan'
import { ABSENT_FIELD, createField, flagIf, mergeFields } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import {
  compareSpans,
  createSpan,
  getClause,
  getSection,
  listCellSpans,
  type Span,
} from '../layout/span'
import type { RecordContext } from '../record_context'
import type { ScanPage } from '../scan_document'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { TAKE_HOME } from '../vocabulary/directions'
import { INGREDIENT_PATTERNS } from '../vocabulary/drugs'
import { PROPOSED } from '../vocabulary/services'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { readDosage } from './dosage'
import { findDrugMentions, isExcludedDrug, type DrugMention } from './drug_mentions'

/** A mention with the text and the dates that describe it. */
interface DrugEntry extends DrugMention {
  cells: readonly Span[]
  dates: readonly LabelledDate[]
}

const MAX_ENTRY_ROW_COUNT = 6
const MAX_REFILL_INTERVAL_DAYS = 200

/** Returns the medications that are prescribed, current or sold to take home. */
export function readMedications(
  pages: readonly ScanPage[],
  context: RecordContext,
): ParsedMedication[] {
  const entries = pages.filter(({ isEstimate }) => !isEstimate).flatMap(findEntries)
  const entriesByDrug = groupBy(entries, getDrugKey)
  return [...entriesByDrug.values()].map((drugEntries) => toMedication(drugEntries, context))
}

/** A brand and its generic name have the same key. */
function getDrugKey({ span: { foldedText } }: DrugMention): string {
  return INGREDIENT_PATTERNS.find((pattern) => pattern.test(foldedText))?.source ?? foldedText
}

function findEntries(page: ScanPage): DrugEntry[] {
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

/** Returns the name that `span` follows: in the nearest row with names, the last one to its left. */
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

/** `entries` are the printings of one drug, such as its prescription and its invoice line. */
function toMedication(entries: readonly DrugEntry[], context: RecordContext): ParsedMedication {
  const dosage = readDosage(entries.flatMap(({ cells }) => cells))
  const dates = entries.flatMap((entry) => entry.dates)
  const startOn = mergeFields(filterByRole(dates, 'start').map(({ field }) => field))
  const refillOn = readRefillDate(entries, startOn.value ?? context.visit?.date.value ?? null)

  const hasSchedule = [dosage.frequency, refillOn].some(
    ({ source, flagReason }) => source && flagReason !== 'uncertainLabel',
  )
  const isDoubtful =
    context.isPatientUncertain ||
    !entries.some((entry) => isTakenAtHome(entry, hasSchedule, context))
  const names = entries.map(({ span }) => createField(span.text, span))
  const name = names.find(({ flagged }) => !flagged) ?? names[0] ?? ABSENT_FIELD
  const visitDate = flagIf(true, context.visit?.date ?? ABSENT_FIELD, 'uncertainLabel')
  return {
    ...dosage,
    name: flagIf(isDoubtful, name, 'uncertainLabel'),
    startOn: startOn.source ? startOn : visitDate,
    refillOn: flagIf(isDoubtful, refillOn, 'uncertainLabel'),
  }
}

function isTakenAtHome(
  { span, isKnown }: DrugEntry,
  hasSchedule: boolean,
  { visit }: RecordContext,
): boolean {
  const section = getSection(span)
  if (!isKnown || section === 'due' || PROPOSED.test(getClause(span))) return false
  const { foldedText } = span.row
  const isInvoiced = visit !== null && !visit.date.flagged
  const isSold = isInvoiced && AMOUNT_PATTERN.test(foldedText) && TAKE_HOME.test(foldedText)
  return isSold || (hasSchedule && section !== 'history')
}

/** A due date on the drug's own row may be its next dose, so it is a flagged fallback. */
function readRefillDate(
  entries: readonly DrugEntry[],
  startOn: CalendarDate | null,
): ParsedField<CalendarDate> {
  const refillDates = entries.flatMap(({ dates }) => filterByRole(dates, 'refill'))
  const dueDates = entries.flatMap(({ dates, span }) =>
    filterByRole(dates, 'due').filter(
      (date) => date.span.row === span.row || /repeat/.test(date.labelText),
    ),
  )
  const dates = refillDates.length > 0 ? refillDates : dueDates
  const refillOn = mergeFields(dates.map(({ field }) => field))
  const dayCount = startOn && refillOn.value ? countDays(startOn, refillOn.value) : 1
  const isImplausible = dayCount <= 0 || dayCount > MAX_REFILL_INTERVAL_DAYS
  const field = flagIf(isImplausible, refillOn, 'implausibleValue')
  return flagIf(refillDates.length === 0, field, 'uncertainLabel')
}
