import type { Species } from '../../../pets/pet'
import { compareSpans, findSpans, getClause, listCellSpans, type Span } from '../layout/span'
import { isSentence } from '../layout/sentences'
import type { ScanPage } from '../scan_document'
import { DRUG_NAME } from '../vocabulary/drugs'
import { OTHER_SERVICE } from '../vocabulary/services'
import { compileTerms } from '../vocabulary/term_pattern'
import { isDeclined, isLaboratoryTest, isNearExclusion } from './exclusions'
import { classifyUnknownItem } from './unknown_items'
import { findVaccineNames, type VaccineName } from './vaccine_names'

/** An item that the dates and lot numbers near it can belong to. */
export interface Subject extends VaccineName {
  /** A `title` names a vaccine without listing a dose. `other` is any item that is not a dose. */
  kind: 'vaccine' | 'title' | 'other'
  /** Whether the item may not be a dose at all. */
  isDoubtful: boolean
}

const TITLE_WORD = compileTerms('certifica*, tag, information, details, record, proof, against')

/** Returns the subjects of `page` in reading order. */
export function findSubjects(page: ScanPage, species?: Species): Subject[] {
  const names = findVaccineNames(page.rows, species)
  const vaccines = names.map(({ span }) => span)
  const bodyRows = page.rows.filter(({ headerCells }) => headerCells.length === 0)
  const services = [...findSpans(bodyRows, OTHER_SERVICE), ...findSpans(bodyRows, DRUG_NAME)]
  const knownRows = new Set([...vaccines, ...services].map(({ row }) => row))
  const unknownItems = listCellSpans(bodyRows.filter((row) => !knownRows.has(row))).flatMap(
    (span) => {
      const kind = classifyUnknownItem(span, { vaccines, services }, page)
      return kind ? [createUnnamedSubject(span, kind)] : []
    },
  )

  return [
    ...names.map((name) => classifyName(name, vaccines, page)),
    ...services.map((span) => createUnnamedSubject(span, 'other')),
    ...unknownItems,
  ].sort((first, second) => compareSpans(first.span, second.span))
}

function classifyName(name: VaccineName, vaccines: readonly Span[], page: ScanPage): Subject {
  const { span } = name
  const isAloneInRow = !vaccines.some((other) => other !== span && other.row === span.row)
  if (isDeclined(span, isAloneInRow, page) || isLaboratoryTest(span, isAloneInRow, page)) {
    return { ...name, kind: 'other', isDoubtful: true }
  }
  const isTitle = TITLE_WORD.test(getClause(span)) && !isSentence(span.cell)
  return { ...name, kind: isTitle ? 'title' : 'vaccine', isDoubtful: isNearExclusion(span) }
}

function createUnnamedSubject(span: Span, kind: Subject['kind']): Subject {
  return { span, families: [], kind, isDoubtful: true }
}
