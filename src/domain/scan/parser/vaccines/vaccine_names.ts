import type { Species } from '../../../pets/pet'
import type { Row } from '../layout/rows'
import { createSpan, findSpans, getTextAfter, getTextBefore, type Span } from '../layout/span'
import { containsValue } from '../values/value_patterns'
import { concatPatterns } from '../vocabulary/term_pattern'
import {
  NAME_QUALIFIER,
  VACCINE_FAMILIES,
  VACCINE_PRODUCT,
  VACCINE_TERM,
} from '../vocabulary/vaccines'

export interface VaccineName {
  span: Span
  /** What the vaccine protects against. Empty when the name does not say. */
  families: readonly string[]
}

const TERM_WITH_NUMBER = concatPatterns(VACCINE_TERM, /(?: ?\d(?![\d.,/-]| ?(?:y|m|dose|way|x)))?/)
const LEADING_QUALIFIER = concatPatterns(NAME_QUALIFIER, / $/)
const TRAILING_QUALIFIER = concatPatterns(/^[ ,(-]{1,3}/, NAME_QUALIFIER)
const LIST_SEPARATOR = /[,;&]|\b(?:and|und|et|y|en)\b/
const MAX_TERM_GAP = 16
const MAX_NAME_LENGTH = 90

/** Families that one product combines even when they are printed as a list. */
const RABBIT_FAMILIES = ['RHD', 'Myxomatosis']

/** Returns the vaccines named in `rows`. The terms of a combination product form one name. */
export function findVaccineNames(rows: readonly Row[], species?: Species): VaccineName[] {
  const names: VaccineName[] = []
  for (const span of findSpans(rows, TERM_WITH_NUMBER)) {
    const term = { span, families: getFamilies(span.foldedText, species) }
    const previous = names[names.length - 1]
    if (previous && isSameProduct(previous, term)) {
      previous.span = createSpan(span.row, span.cell, previous.span.start, span.end)
      previous.families = [...new Set([...previous.families, ...term.families])]
    } else {
      names.push(term)
    }
  }
  return names.map((name) => ({ ...name, span: includeQualifiers(name.span) }))
}

export function shareFamily(
  first: Pick<VaccineName, 'families'>,
  second: Pick<VaccineName, 'families'>,
): boolean {
  return first.families.some((family) => second.families.includes(family))
}

/** `species` decides a term such as "distemper", which is DHPP in a dog and FVRCP in a cat. */
function getFamilies(foldedText: string, species: Species = 'dog'): string[] {
  const term = VACCINE_TERM.exec(foldedText)?.[0] ?? ''
  const families = VACCINE_FAMILIES.filter(({ pattern }) => pattern.exec(term)?.[0] === term)
  const ownFamilies = families.filter((family) => family.species === species)
  return [...new Set((ownFamilies.length > 0 ? ownFamilies : families).map(({ name }) => name))]
}

function isSameProduct(name: VaccineName, term: VaccineName): boolean {
  const { cell, start, end } = name.span
  if (cell !== term.span.cell || term.span.end - start > MAX_NAME_LENGTH) return false
  const gap = cell.foldedText.slice(end, term.span.start)
  if (gap.length > MAX_TERM_GAP || containsValue(gap)) return false

  const textBefore = cell.foldedText.slice(start, term.span.start)
  if (textBefore.lastIndexOf('(') > textBefore.lastIndexOf(')')) return true
  if (VACCINE_PRODUCT.test(term.span.foldedText) && VACCINE_PRODUCT.test(textBefore)) {
    return gap === ' ' && name.families.length === 0
  }
  if (shareFamily(name, term) || name.families.length === 0) return true
  if (term.families.length === 0) {
    // Parainfluenza continues any list. After "and", a product line starts the next vaccine.
    return !VACCINE_PRODUCT.test(term.span.foldedText) || !/and|;/.test(gap)
  }

  const families = [...name.families, ...term.families]
  if (families.every((family) => RABBIT_FAMILIES.includes(family))) return true
  return !LIST_SEPARATOR.test(gap) && !families.includes('Rabies')
}

/** Extends "Rabies" to "Canine Rabies (3 year)". */
function includeQualifiers(span: Span): Span {
  const leadingLength = LEADING_QUALIFIER.exec(getTextBefore(span))?.[0].length ?? 0
  const after = getTextAfter(span)
  const hasOpenBracket = span.text.lastIndexOf('(') > span.text.lastIndexOf(')')
  const closingLength = hasOpenBracket ? after.slice(0, MAX_TERM_GAP).indexOf(')') + 1 : 0
  const trailingLength = TRAILING_QUALIFIER.exec(after)?.[0].length ?? closingLength

  const addedLength = leadingLength + trailingLength
  if (addedLength === 0 || span.text.length + addedLength > MAX_NAME_LENGTH) return span
  const { row, cell, start, end } = span
  return includeQualifiers(createSpan(row, cell, start - leadingLength, end + trailingLength))
}
