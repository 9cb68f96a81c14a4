import { findLabels } from '../labels/label_search'
import { isSentence } from '../layout/sentences'
import {
  compareSpans,
  findSpans,
  getClause,
  getSection,
  getTextBefore,
  listCellSpans,
  type Span,
} from '../layout/span'
import type { ScanPage } from '../scan_document'
import { DIRECTION_VERB, IN_CLINIC_TREATMENT, STOPPED, TAKE_HOME } from '../vocabulary/directions'
import { DRUG_NAME } from '../vocabulary/drugs'
import { FIELD_LABEL } from '../vocabulary/field_labels'
import { DECLINED, LABORATORY_TEST } from '../vocabulary/services'
import { compileTerms, concatPatterns } from '../vocabulary/term_pattern'
import { VACCINE_TERM } from '../vocabulary/vaccines'
import { STRENGTH } from './dosage'

const WORD_BEFORE_STRENGTH = concatPatterns(
  /(?<=^|: |^\S{1,2} )[a-z][a-z/-]{4,30}/,
  new RegExp(`(?=(?: [a-z]{1,12}){0,3} (?:${STRENGTH.source}))`),
)
const DRUG_LABEL = /^(?:medication|medicine|drug)(?: name)?\W{0,2}$/
const SYNONYM_INTRODUCTION = compileTerms(
  'generic, equivalent, same as, substitut*, brand, active, contains',
)
const HOME_INJECTION = compileTerms('insulin, vetsulin, caninsulin, prozinc, lantus')
const BLOOD_LEVEL = compileTerms('levels?, mg dl, ug ml, ng ml')

/** Returns the drugs on `page`, whether or not the pet takes them. */
export function findDrugNames(page: ScanPage): Span[] {
  const knownSpans = findSpans(page.rows, DRUG_NAME)
  const otherRows = page.rows.filter((row) => !knownSpans.some((span) => span.row === row))
  const strengthSpans = findSpans(otherRows, WORD_BEFORE_STRENGTH)
  const labelledSpans = listCellSpans(otherRows).filter(
    (span) => !strengthSpans.some(({ row }) => row === span.row) && hasDrugLabel(span, page),
  )
  const unknownSpans = [...strengthSpans, ...labelledSpans].filter(canBeDrugName)
  const distinctSpans = knownSpans.filter((span, index) => !isSynonym(span, knownSpans[index - 1]))
  return [...distinctSpans, ...unknownSpans].sort(compareSpans)
}

/** Whether the drug was stopped, declined, measured in blood or used only in the clinic. */
export function isExcludedDrug(span: Span): boolean {
  const section = getSection(span)
  if (section === 'excluded' || section === 'inClinic') return true

  const otherCells = span.row.cells.filter((cell) => cell !== span.cell && cell.words.length <= 3)
  const context = [getClause(span), ...otherCells.map((cell) => cell.foldedText)].join(' | ')
  if (IN_CLINIC_TREATMENT.test(context) && !HOME_INJECTION.test(context)) return true
  if (/\b(?:stop|discontinue)(?: [a-z]+)? $/.test(getTextBefore(span))) return true
  const statusText = context.replace(/\b(?:for|until) [a-z ]+/g, '')
  return [STOPPED, DECLINED, LABORATORY_TEST, BLOOD_LEVEL].some((pattern) =>
    pattern.test(statusText),
  )
}

function hasDrugLabel(span: Span, page: ScanPage): boolean {
  const isCandidate = span.row.cells.length > 1 && /^[A-Z][A-Za-z]{3}/.test(span.text)
  return isCandidate && DRUG_LABEL.test(findLabels(span, page)[0]?.text ?? '')
}

function canBeDrugName({ foldedText, cell }: Span): boolean {
  const [firstWord = ''] = foldedText.split(' ')
  const patterns = [FIELD_LABEL, DIRECTION_VERB, TAKE_HOME, VACCINE_TERM]
  return !isSentence(cell) && !patterns.some((pattern) => pattern.test(firstWord))
}

/** Whether `span` is another name for the `previous` drug, as in "Apoquel (oclacitinib)". */
function isSynonym(span: Span, previous: Span | undefined): boolean {
  if (!previous || span.row.index - previous.row.index > 2) return false
  const before = getTextBefore(span)
  if (before.lastIndexOf('(') > before.lastIndexOf(')')) return true
  if (SYNONYM_INTRODUCTION.test(before)) return true
  return span.cell === previous.cell && /^[ /-]{1,3}$/.test(before.slice(previous.end))
}
