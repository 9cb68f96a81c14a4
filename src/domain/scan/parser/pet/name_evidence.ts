import { memoizeByKey } from '../../../common/memoize'
import { normalizeText } from '../../../common/text'
import { findLabels } from '../labels/label_search'
import { foldText, getOverlap } from '../layout/cell'
import { isLabelCell } from '../layout/rows'
import { isSentence } from '../layout/sentences'
import { findSpans, getTextAfter, getTextBefore, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { SIGNALMENT } from '../vocabulary/documents'
import {
  NAME_LABEL,
  OTHER_FIELD_LABEL,
  OTHER_PARTY_LABEL,
  PATIENT_LABEL,
} from '../vocabulary/field_labels'
import { compileTerms, concatPatterns, unionPatterns } from '../vocabulary/term_pattern'

/** How the document uses a name: in the patient's field, as an animal's, or without context. */
export type NameEvidence = 'labelled' | 'described' | 'bare'

const ENDS_WITH_PATIENT_LABEL = concatPatterns(
  unionPatterns(PATIENT_LABEL, NAME_LABEL),
  /(?:\W{0,3}(?:id|no)\b)?[^a-z]{0,14}$/,
)
const ENDS_WITH_TITLE = concatPatterns(
  unionPatterns(
    compileTerms('dra?, doctor, mrs?, ms, miss, mx, dear, the, herr, frau, mme'),
    /\b[a-z]/,
  ),
  /\.? $/,
)
const ENDS_WITH_INTRODUCTION = concatPatterns(
  compileTerms('that, give, bring*, keep, of, about, saw, seeing, examined, vaccinated, meet, and'),
  /\W{1,2}$/,
)
const ENDS_WITH_SPECIES = concatPatterns(SIGNALMENT, /$/)
const STARTS_WITH_PROPER_NOUN = concatPatterns(
  /^,? (?:[a-z&]{1,12} )?/,
  compileTerms(`
    street, st, road, rd, lane, ln, avenue, ave, close, court, ct, drive, way, place, park,
    hills?, creek, valley, ridge, grove, terrace, crescent, boulevard, blvd, county, farm,
    kennels?, cattery, vets?, veterinary, animal, pet, clinic, hospital, pharmacy, family,
    household, dvm, vmd, mrcvs, bvsc, mvb, rvn, ltd, llc, inc`),
)
const STARTS_WITH_PREDICATE =
  /^(?:'s| is| was| has| had| needs| received| got| came| weigh[a-z]+|, it's|, \d+)\b/
const OTHER_PARTY_HEADING = compileTerms(
  'owner*, client, customer, adopter, guardian, consign*, veterinarian, mother, father, sire, dam',
)
const MAX_HEADING_DISTANCE_IN_ROWS = 4

const getNamePattern = memoizeByKey((name: string) => {
  const escapedName = foldText(name.normalize('NFC').trim())
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/[\s-]+/g, '[ -]?')
  return new RegExp(`(?<![a-z\\d@])${escapedName}(?![a-z\\d@])`)
})

/** Returns the evidence of each occurrence of `name` that is not a person's or a street's. */
export function findNameEvidence(name: string, page: ScanPage): NameEvidence[] {
  if (normalizeText(name) === '') return []
  return findSpans(page.rows, getNamePattern(name)).flatMap(
    (span) => classifyName(span, page) ?? [],
  )
}

function classifyName(span: Span, page: ScanPage): NameEvidence | undefined {
  const before = getTextBefore(span)
  const after = getTextAfter(span)
  if (ENDS_WITH_TITLE.test(before) || /(?:\bby|belong[a-z]{1,3} to) $/.test(before)) {
    return undefined
  }

  const label = /[a-z]{2}/.test(before)
    ? getInlineLabel(before.replace(/: [a-z]+, $/, ':'))
    : getOuterLabel(span, page)
  if (OTHER_PARTY_LABEL.test(label)) return undefined
  if (isSurnameFirst(span)) return 'bare'
  // Without a colon, "dog biscuit" can be a product.
  const mayBeProduct =
    ENDS_WITH_SPECIES.test(label) && !before.includes(':') && span.text !== span.cell.text
  if (PATIENT_LABEL.test(label) && !mayBeProduct) return 'labelled'
  if (STARTS_WITH_PROPER_NOUN.test(after) || followsGivenName(span)) return undefined
  if (before.endsWith('"') && after.startsWith('"')) return 'described'
  if (precedesSurname(span)) return precedesSignalment(span, page) ? 'described' : 'bare'
  if (NAME_LABEL.test(label)) return classifyNameField(span, page)

  const isProse = isSentence(span.cell) || span.cell.text.endsWith('!')
  const isIntroduced = isProse && ENDS_WITH_INTRODUCTION.test(before)
  const isDescribed = STARTS_WITH_PREDICATE.test(after) || isIntroduced
  return isDescribed || precedesSignalment(span, page) ? 'described' : 'bare'
}

/** Returns the last two words of `textBefore` if they are a label. */
function getInlineLabel(textBefore: string): string {
  const isLabel = /:\W*$/.test(textBefore) || ENDS_WITH_PATIENT_LABEL.test(textBefore)
  return isLabel ? (textBefore.match(/[a-z']+/g) ?? []).slice(-2).join(' ') : ''
}

function getOuterLabel(span: Span, page: ScanPage): string {
  const [label] = findLabels(span, page)
  const isLetterhead = label?.position === 'stacked' && span.row.cells.length === 1
  return !label || (isLetterhead && label.text.split(' ').length > 2) ? '' : label.text
}

/** "Gordon Moss" */
function followsGivenName(span: Span): boolean {
  const before = getTextBefore(span)
  if (ENDS_WITH_PATIENT_LABEL.test(before) || ENDS_WITH_INTRODUCTION.test(before)) return false
  return /\b[A-Z][A-Za-z]{1,20}["”']?[ -]$/.test(span.cell.text.slice(0, span.start))
}

/** "Juniper Hale" */
function precedesSurname({ cell, end }: Span): boolean {
  return /^ [A-Z][a-z]/.test(cell.text.slice(end))
}

/** A field called "Name" is the owner's or the animal's, according to the heading above it. */
function classifyNameField(span: Span, page: ScanPage): NameEvidence | undefined {
  const { index } = span.row
  const labelCell = span.row.cells[span.row.cells.indexOf(span.cell) - 1] ?? span.cell
  const field = { left: span.start > 0 ? span.cell.left : labelCell.left, right: span.right }
  const heading = page.rows
    .slice(Math.max(index - MAX_HEADING_DISTANCE_IN_ROWS, 0), index)
    .filter(({ cells }) => cells.every(isLabelCell))
    .flatMap(({ cells }) => cells.filter((cell) => getOverlap(cell, field) > 0))
    .pop()
  return OTHER_PARTY_HEADING.test(heading?.foldedText ?? '') ? undefined : 'described'
}

/** "Moss, Gordon", or a surname before the quoted name of the animal. */
function isSurnameFirst(span: Span): boolean {
  if (/^,? "[a-z]/.test(getTextAfter(span))) return true
  const nextWords = /^, [a-z]+(?: [a-z]+)?/.exec(getTextAfter(span))?.[0] ?? ''
  const isDescription = SIGNALMENT.test(nextWords) || OTHER_FIELD_LABEL.test(nextWords)
  return /^, [A-Z][A-Za-z]{2}/.test(span.cell.text.slice(span.end)) && !isDescription
}

/** Whether a species or breed follows, as under a name that is printed as a title. */
function precedesSignalment(span: Span, { rows }: ScanPage): boolean {
  if (span.text !== span.cell.text) return SIGNALMENT.test(getTextAfter(span).slice(0, 40))
  const { index, cells } = span.row
  const rowCount = cells.length === 1 ? 3 : 1
  return rows.slice(index, index + rowCount).some(({ foldedText }) => SIGNALMENT.test(foldedText))
}
