import { flagIf } from '../fields'
import { filterByRole, type LabelledDate } from '../labels/labelled_dates'
import { areInSameSection } from '../layout/rows'
import { getTextBefore, isInHeader, type Span } from '../layout/span'
import type { ScanPage } from '../scan_document'
import { DOSE_WORDING, hasOnlyWording } from '../vocabulary/expected_wording'
import { VACCINATION_WORD, VACCINE_FIELD_WORD } from '../vocabulary/vaccines'
import { identifiesVaccine } from './exclusions'
import { findLotNumbers } from './lot_numbers'
import type { Subject } from './subjects'
import { canBeSameVaccine, createEntries, type VaccineEntry } from './vaccine_entries'
import { findOwners, isTableTitle } from './value_owners'

/** A value further from its vaccine is flagged, or ignored if it has no specific label. */
const MAX_ROW_DISTANCE = 4

/** Returns the vaccines among `subjects`, each with its lot numbers and dates from `page`. */
export function assignValues(subjects: readonly Subject[], page: ScanPage): VaccineEntry[] {
  const entries = createEntries(subjects)
  const vaccines = entries.filter(isVaccine)
  if (vaccines.length === 0) return []

  assignLots(entries, page)
  assignDates(entries, page)
  return vaccines.map((entry) =>
    hasOwnLot(entry) || entry.names.some((name) => identifiesVaccine(name, page))
      ? entry
      : { ...entry, isDoubtful: true },
  )
}

function assignLots(entries: readonly VaccineEntry[], page: ScanPage): void {
  const lots = findLotNumbers(page)
  const lotSpans = lots.map(({ span }) => span)
  for (const { span, field } of lots) {
    const nearest = findOwners(span, lotSpans, entries, page)
    const owners = findOwners(span, lotSpans, listCandidates(span, entries), page).filter(isVaccine)
    for (const owner of owners) {
      const isCertain =
        owners.length === 1 && nearest.includes(owner) && followsClosely(span, owner.span)
      owner.lots.push({ span, field: flagIf(!isCertain, field, 'uncertainLabel') })
    }
  }
}

function assignDates(entries: readonly VaccineEntry[], page: ScanPage): void {
  const dates = filterByRole(page.dates, 'given', 'due', 'expiry', 'generic', 'unlabelled', 'visit')
  const dateSpans = dates.map(({ span }) => span)
  for (const date of dates) {
    const owners = findOwners(date.span, dateSpans, listDateCandidates(date, entries), page).filter(
      (owner) => isVaccine(owner) && canOwnDate(owner, date, page),
    )
    const isOnlyVaccinationDate =
      date.role === 'given' && namesVaccination(date) && hasOneVaccine(entries)
    for (const owner of owners) {
      const isCertain =
        (owner.span.row === date.span.row || isOnlyVaccinationDate) &&
        hasOnlyWording(`${date.labelText} | ${owner.span.row.foldedText}`, DOSE_WORDING)
      owner.dates.push({ ...date, field: flagIf(!isCertain, date.field, 'uncertainLabel') })
      if (mayNotOwnDate(owner, date, owners.length)) owner.isDoubtful = true
    }
  }
}

/**
 * Names that share a date can be preprinted options, or the diseases of one product. An unexpected
 * word beside a date in another row can be the name of another item.
 */
function mayNotOwnDate(owner: VaccineEntry, { span }: LabelledDate, ownerCount: number): boolean {
  if (ownerCount > 1 && !hasOwnLot(owner)) return true
  return span.row !== owner.span.row && !hasOnlyWording(getTextBefore(span), DOSE_WORDING)
}

function hasOwnLot({ lots }: VaccineEntry): boolean {
  return lots.some(({ field }) => field.flagReason !== 'uncertainLabel')
}

/** On a certificate for one vaccine, only an item next to `value` can take it from the vaccine. */
function listCandidates(value: Span, entries: readonly VaccineEntry[]): readonly VaccineEntry[] {
  if (!hasOneVaccine(entries)) return entries
  const adjacentIndexes = [value.row.index - 1, value.row.index]
  return entries.filter(
    (entry) => isVaccine(entry) || adjacentIndexes.includes(entry.span.row.index),
  )
}

function listDateCandidates(
  date: LabelledDate,
  entries: readonly VaccineEntry[],
): readonly VaccineEntry[] {
  const candidates = namesVaccination(date)
    ? entries.filter(isVaccine)
    : listCandidates(date.span, entries)
  if (date.position === 'column') {
    const columnNames = entries.filter(({ span }) => isNamedByHeader(span, date))
    return columnNames.length > 0 ? columnNames : candidates
  }
  if (date.role !== 'due') return candidates

  // A due date ends its block, whatever the gaps around it.
  const earlier = candidates.filter(({ span }) => span.top < date.span.bottom)
  return earlier.some(({ kind }) => kind === 'vaccine') ? earlier : candidates
}

function canOwnDate({ span, kind }: Subject, date: LabelledDate, page: ScanPage): boolean {
  const { role, position } = date
  if (isNamedByHeader(span, date)) return true
  // A header such as "Rabies due" owns only its column.
  if (isInHeader(span) && VACCINE_FIELD_WORD.test(span.cell.foldedText)) {
    return VACCINATION_WORD.test(date.labelText) || date.span.row.index === span.row.index + 1
  }
  if (span.row === date.span.row || role === 'given' || namesVaccination(date)) return true
  if (role === 'visit' || page.isEstimate) return false
  if (position === 'column') {
    return role === 'due' || isTableTitle(span, page) || areInSameSection(span.row, date.span.row)
  }
  // On an invoice, a due date that is apart from the vaccine is the payment's.
  const mayBePaymentDate = role === 'due' && page.hasPrices && !date.labelText.includes('next')
  if (role === 'due' || role === 'expiry') {
    return !mayBePaymentDate || followsClosely(date.span, span)
  }

  const maxDistance = role === 'unlabelled' ? 1 : MAX_ROW_DISTANCE
  return kind !== 'title' && Math.abs(date.span.row.index - span.row.index) <= maxDistance
}

function isNamedByHeader(name: Span, { labelText }: LabelledDate): boolean {
  return isInHeader(name) && labelText.includes(name.foldedText)
}

function isVaccine({ kind }: Subject): boolean {
  return kind !== 'other'
}

function hasOneVaccine(entries: readonly VaccineEntry[]): boolean {
  const [first, ...others] = entries.filter(isVaccine)
  return first !== undefined && others.every((other) => canBeSameVaccine(first, other))
}

function namesVaccination({ position, labelText }: LabelledDate): boolean {
  return position !== 'column' && VACCINATION_WORD.test(labelText)
}

function followsClosely(value: Span, name: Span): boolean {
  return value.bottom > name.top && value.row.index - name.row.index <= MAX_ROW_DISTANCE
}
