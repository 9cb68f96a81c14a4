import type { Species } from '../../../pets/pet'
import { findColumnHeader, findHeaderRow } from '../labels/column_header'
import { getOverlap } from '../layout/cell'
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
import { AMOUNT_PATTERN, containsValue } from '../values/value_patterns'
import { DATE_ROLE_RULES } from '../vocabulary/date_labels'
import { DRUG_NAME } from '../vocabulary/drugs'
import { FIELD_LABEL } from '../vocabulary/field_labels'
import { DECLINED, LABORATORY_TEST, OTHER_SERVICE, TEST_RESULT } from '../vocabulary/services'
import { classifyText, compileTerms } from '../vocabulary/term_pattern'
import { MANUFACTURER, VACCINATION_WORD } from '../vocabulary/vaccines'
import { findVaccineNames, type VaccineName } from './vaccine_names'

/** An item that the dates and lot numbers near it can belong to. */
export interface Subject extends VaccineName {
  /** A `title` names a vaccine without listing a dose. `other` is any item that is not a dose. */
  kind: 'vaccine' | 'title' | 'other'
  /** Whether the item may not be a dose at all. */
  isDoubtful: boolean
}

const TITLE_WORD = compileTerms(
  'certifica*, tag, information, details, record, proof, against, law',
)
const MAX_NEIGHBOR_ROW_DISTANCE = 3
const FEE_WORD = /^[a-z]+$|fee|admin|consult|exam|certifica/
const EMPTY_CHECK_BOX = /(?:[☐□]|\[ ?\]|\( ?\)) ?$/
const VACCINE_COLUMN =
  /^(?:(?:name|type) of )?(?:vaccin|immuni|impfstoff|vacuna)(?![a-z]*\W(?:date|by))/

/** Returns the subjects of `page` in reading order. */
export function findSubjects(page: ScanPage, species?: Species): Subject[] {
  const names = findVaccineNames(page.rows, species)
  const bodyRows = page.rows.filter(({ headerCells }) => headerCells.length === 0)
  const services = [...findSpans(bodyRows, OTHER_SERVICE), ...findSpans(bodyRows, DRUG_NAME)]
  const knownRows = new Set([...names.map(({ span }) => span), ...services].map(({ row }) => row))
  const otherCells = listCellSpans(bodyRows.filter((row) => !knownRows.has(row)))

  return [
    ...names.map((name) => classifyName(name, names, page)),
    ...services.map((span) => createUnknownSubject(span, 'other')),
    ...otherCells.flatMap((span) => readUnknownItem(span, names, services, page) ?? []),
  ].sort((first, second) => compareSpans(first.span, second.span))
}

function classifyName(name: VaccineName, names: readonly VaccineName[], page: ScanPage): Subject {
  const { span } = name
  const { row, cell } = span
  const clause = getClause(span)
  const isAlone = !names.some((other) => other !== name && other.span.row === row)
  // In a row with several doses, a status describes only its own column.
  const isOneDose = isAlone && page.dates.filter((date) => date.span.row === row).length < 2
  const statusText = isOneDose && !isSentence(cell) ? row.foldedText : clause
  const labelledText = [...findColumnHeader(span, page), clause].join(' | ')
  const isTest =
    LABORATORY_TEST.test(labelledText) || TEST_RESULT.test(isAlone ? row.foldedText : clause)
  const isCalledVaccine = VACCINATION_WORD.test(
    LABORATORY_TEST.test(clause) ? clause : labelledText,
  )
  const isDeclined = DECLINED.test(statusText) || EMPTY_CHECK_BOX.test(getTextBefore(span))

  if (isDeclined || (isTest && !isCalledVaccine)) {
    return { ...name, kind: 'other', isDoubtful: true }
  }
  const isDoubtful =
    getSection(span) === 'excluded' ||
    [DECLINED, TEST_RESULT].some((pattern) => pattern.test(row.foldedText)) ||
    row.cells.some(
      (other) =>
        (other === cell || other.words.length === 1) && LABORATORY_TEST.test(other.foldedText),
    )
  const isTitle = TITLE_WORD.test(clause) && !isSentence(cell)
  return { ...name, kind: isTitle ? 'title' : 'vaccine', isDoubtful }
}

/** Finds a dated or charged item that no vocabulary has, so that its dates go to no neighbor. */
function readUnknownItem(
  span: Span,
  names: readonly VaccineName[],
  services: readonly Span[],
  page: ScanPage,
): Subject | undefined {
  const { foldedText, row, cell } = span
  if (!containsValue(row.foldedText) || containsValue(foldedText)) return undefined
  if (!/[a-z]{3}/.test(foldedText) || MANUFACTURER.test(foldedText)) return undefined
  if (VACCINATION_WORD.test(foldedText) && AMOUNT_PATTERN.test(row.foldedText)) {
    // Beside a charged vaccine, a line such as "Vaccination" is the fee for giving it.
    const isFee =
      FEE_WORD.test(foldedText) &&
      names.some((name) => AMOUNT_PATTERN.test(name.span.row.foldedText))
    return createUnknownSubject(span, isFee ? 'other' : 'vaccine')
  }

  const tableDates = page.dates.filter(
    (date) => date.span.row === row && (date.position !== 'inline' || date.role === 'unlabelled'),
  )
  if (tableDates.length === 0 || classifyText(foldedText, DATE_ROLE_RULES)) return undefined
  if (FIELD_LABEL.test(foldedText.replace(VACCINATION_WORD, ''))) return undefined
  if (VACCINE_COLUMN.test(findColumnHeader(span, page).join(' '))) {
    return createUnknownSubject(span, 'vaccine')
  }
  const isInColumn = (item: Span): boolean =>
    Math.abs(item.row.index - row.index) <= MAX_NEIGHBOR_ROW_DISTANCE &&
    findHeaderRow(item, page) === findHeaderRow(span, page) &&
    containsValue(item.row.foldedText) &&
    getOverlap(item, cell) > 0
  if (VACCINATION_WORD.exec(foldedText)?.index === 0) return undefined
  if (!names.some((name) => isInColumn(name.span))) return undefined
  return createUnknownSubject(span, services.some(isInColumn) ? 'other' : 'vaccine')
}

function createUnknownSubject(span: Span, kind: Subject['kind']): Subject {
  return { span, families: [], kind, isDoubtful: true }
}
