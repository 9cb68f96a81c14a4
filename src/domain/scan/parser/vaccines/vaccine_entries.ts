import type { Species } from '../../../pets/pet'
import { flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import type { Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { VACCINATION_WORD } from '../vocabulary/vaccines'
import { findLotNumbers, type LotNumber } from './lot_numbers'
import { findSubjects, type Subject } from './subjects'
import { shareFamily } from './vaccine_names'
import { findOwners } from './value_owners'

/** One printing of a vaccine, with the values that belong to it. */
export interface VaccineEntry extends Subject {
  /** `span`, then the other names in its row for the same dose, such as the product's. */
  names: Span[]
  dates: LabelledDate[]
  lots: LotNumber[]
}

/** A value further from its vaccine is flagged, or ignored if it has no specific label. */
const MAX_ROW_DISTANCE = 4

export function findVaccineEntries(page: ScanPage, species?: Species): VaccineEntry[] {
  const entries = createEntries(findSubjects(page, species))
  const vaccines = entries.filter(({ kind }) => kind !== 'other')
  const [first] = vaccines
  if (!first) return []
  const isOnlyVaccine = vaccines.every((entry) => entry === first || canBeSameVaccine(entry, first))

  const dates = filterByRole(page.dates, 'given', 'due', 'expiry', 'generic', 'unlabelled', 'visit')
  const dateSpans = dates.map(({ span }) => span)
  for (const date of dates) {
    const namesVaccination = date.position !== 'column' && VACCINATION_WORD.test(date.labelText)
    const subjects = namesVaccination ? vaccines : listCandidates(date.span, entries, isOnlyVaccine)
    for (const owner of findOwners(date.span, dateSpans, subjects, page)) {
      if (!canOwnDate(owner, date)) continue
      const isUncertain = owner.span.row !== date.span.row && !isOnlyVaccine
      owner.dates.push({ ...date, field: flagIf(isUncertain, date.field, 'uncertainLabel') })
    }
  }

  const lots = findLotNumbers(page)
  const lotSpans = lots.map(({ span }) => span)
  for (const { span, field } of lots) {
    const owners = findOwners(span, lotSpans, listCandidates(span, entries, isOnlyVaccine), page)
    const isShared = owners.filter(({ kind }) => kind !== 'other').length > 1
    for (const owner of owners) {
      const isDistant = getRowDistance(owner.span, span) > MAX_ROW_DISTANCE && !isOnlyVaccine
      owner.lots.push({ span, field: flagIf(isShared || isDistant, field, 'uncertainLabel') })
    }
  }
  return vaccines
}

/** Joins a row's disease and product columns into one entry. */
function createEntries(subjects: readonly Subject[]): VaccineEntry[] {
  const entries: VaccineEntry[] = []
  for (const subject of subjects) {
    const entry = entries.find(
      (other) =>
        other.span.row === subject.span.row &&
        other.span.foldedText !== subject.span.foldedText &&
        [other.kind, subject.kind].every((kind) => kind === 'vaccine') &&
        canBeSameVaccine(other, subject),
    )
    if (entry) {
      entry.names.push(subject.span)
      entry.families = [...new Set([...entry.families, ...subject.families])]
    } else {
      entries.push({ ...subject, names: [subject.span], dates: [], lots: [] })
    }
  }
  return entries
}

function canBeSameVaccine(first: Subject, second: Subject): boolean {
  const isProductLine = ({ families, isDoubtful }: Subject): boolean =>
    families.length === 0 && !isDoubtful
  return shareFamily(first, second) || isProductLine(first) || isProductLine(second)
}

/** On a certificate for one vaccine, only an item in the value's own row can take it away. */
function listCandidates(
  value: Span,
  entries: readonly VaccineEntry[],
  isOnlyVaccine: boolean,
): readonly VaccineEntry[] {
  if (!isOnlyVaccine) return entries
  return entries.filter(
    ({ kind, span }) =>
      kind !== 'other' || span.row === value.row || span.row.index === value.row.index - 1,
  )
}

function canOwnDate({ span, kind }: Subject, date: LabelledDate): boolean {
  const rowDistance = getRowDistance(span, date.span)
  if (['given', 'due', 'expiry'].includes(date.role)) return true
  if (date.role === 'visit') return rowDistance === 0
  if (kind === 'title') return date.position === 'column' || date.span.cell === span.cell
  return rowDistance <= MAX_ROW_DISTANCE || date.position === 'column'
}

function getRowDistance(first: Span, second: Span): number {
  return Math.abs(first.row.index - second.row.index)
}
