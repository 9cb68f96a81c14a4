import type { Species } from '../../../pets/pet'
import { flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { getSection, type Span } from '../layout/span'
import { AMOUNT_PATTERN } from '../values/value_patterns'
import { containsText, type ScanPage } from '../scan_document'
import { VACCINATION_WORD, VACCINE_PRODUCT } from '../vocabulary/vaccines'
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
const DOSE_DATE_ROLES = ['given', 'due', 'expiry', 'generic', 'unlabelled', 'visit'] as const

export function findVaccineEntries(page: ScanPage, species?: Species): VaccineEntry[] {
  const entries = createEntries(findSubjects(page, species))
  const vaccines = entries.filter(isVaccine)
  const [first] = vaccines
  if (!first) return []

  const isOnlyVaccine = vaccines.every((entry) => entry === first || canBeSameVaccine(entry, first))
  assignLots(entries, page, isOnlyVaccine)
  assignDates(entries, page, isOnlyVaccine)
  return vaccines
}

function isVaccine({ kind }: Subject): boolean {
  return kind !== 'other'
}

function assignLots(
  entries: readonly VaccineEntry[],
  page: ScanPage,
  isOnlyVaccine: boolean,
): void {
  const lots = findLotNumbers(page)
  const lotSpans = lots.map(({ span }) => span)
  for (const { span, field } of lots) {
    const owners = findOwners(span, lotSpans, listCandidates(span, entries, isOnlyVaccine), page)
    const nearest = findOwners(span, lotSpans, entries, page)
    const isShared = owners.filter(isVaccine).length > 1
    for (const owner of owners) {
      const isUncertain = isShared || !followsClosely(span, owner.span) || !nearest.includes(owner)
      owner.lots.push({ span, field: flagIf(isUncertain, field, 'uncertainLabel') })
    }
  }
}

function assignDates(
  entries: readonly VaccineEntry[],
  page: ScanPage,
  isOnlyVaccine: boolean,
): void {
  const dates = filterByRole(page.dates, ...DOSE_DATE_ROLES)
  const dateSpans = dates.map(({ span }) => span)
  const hasPrices = containsText([page], AMOUNT_PATTERN)
  for (const date of dates) {
    const namesVaccination = date.position !== 'column' && VACCINATION_WORD.test(date.labelText)
    const candidates = namesVaccination
      ? entries.filter(isVaccine)
      : listCandidates(date.span, entries, isOnlyVaccine)
    // A due date ends its block, whatever the gaps around it.
    const earlier = candidates.filter(({ span }) => span.top < date.span.bottom)
    const endsBlock =
      date.role === 'due' &&
      date.position !== 'column' &&
      earlier.some(({ kind }) => kind === 'vaccine')
    const owners = findOwners(date.span, dateSpans, endsBlock ? earlier : candidates, page).filter(
      (owner) => isVaccine(owner) && (namesVaccination || canOwnDate(owner, date, hasPrices)),
    )
    for (const owner of owners) {
      const isInRow = owner.span.row === date.span.row
      const isCertain = isInRow || (isOnlyVaccine && date.role === 'given' && namesVaccination)
      owner.dates.push({ ...date, field: flagIf(!isCertain, date.field, 'uncertainLabel') })

      // Names in several cells with one date and no lots may be a preprinted list of options.
      const isShared = owners.some(({ span }) => span.cell !== owner.span.cell)
      if (isShared && owner.lots.length === 0) owner.isDoubtful = true
    }
  }
}

/** Joins a row's disease and product columns into one entry. */
function createEntries(subjects: readonly Subject[]): VaccineEntry[] {
  const entries: VaccineEntry[] = []
  for (const subject of subjects) {
    const entry = entries.find((other) => nameSameDose(other, subject))
    if (entry) {
      entry.names.push(subject.span)
      entry.families = [...new Set([...entry.families, ...subject.families])]
    } else {
      entries.push({ ...subject, names: [subject.span], dates: [], lots: [] })
    }
  }
  return entries
}

function nameSameDose(first: Subject, second: Subject): boolean {
  if (first.span.row !== second.span.row || first.span.text === second.span.text) return false
  const subjects = [first, second]
  return (
    subjects.every(({ kind }) => kind === 'vaccine') &&
    !subjects.every(({ span }) => VACCINE_PRODUCT.test(span.foldedText)) &&
    getSection(first.span) === getSection(second.span) &&
    canBeSameVaccine(first, second)
  )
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

function canOwnDate({ span, kind }: Subject, date: LabelledDate, hasPrices: boolean): boolean {
  if (span.row === date.span.row) return true
  if (date.position === 'column') {
    const isInSection = span.row.headings === date.span.row.headings
    return ['given', 'due'].includes(date.role) || (isInSection && date.role !== 'visit')
  }
  if (date.role === 'given') return true
  // On an invoice, a due date that is apart from the vaccine is the payment's.
  if (date.role === 'due' || date.role === 'expiry') {
    return !hasPrices || followsClosely(date.span, span)
  }
  const isNear =
    date.role === 'unlabelled'
      ? Math.abs(date.span.row.index - span.row.index) === 1
      : followsClosely(date.span, span) || followsClosely(span, date.span)
  return isNear && kind !== 'title' && date.role !== 'visit'
}

function followsClosely(later: Span, earlier: Span): boolean {
  const rowDistance = later.row.index - earlier.row.index
  return rowDistance >= 0 && rowDistance <= MAX_ROW_DISTANCE
}
