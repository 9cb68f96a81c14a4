import { countDays } from '../../../calendar/calendar_date'
import { sortDescending } from '../../../common/collections'
import type { ParsedField } from '../../parsed_scan'
import { mergeFields } from '../fields'
import { areInSameSection } from '../layout/rows'
import { DATE_PATTERN } from '../values/value_patterns'
import { SINGLE_DISEASE } from '../vocabulary/vaccines'
import type { Dose } from './doses'
import { shareFamily } from './vaccine_names'

const MIN_DAYS_BETWEEN_DOSES = 10

/** Joins the printings of each dose, such as its invoice line, its reminder and its lot. */
export function mergeDoses(doses: readonly Dose[]): Dose[] {
  const merged: Dose[] = []
  const givenDoses = doses.filter(({ givenOn }) => givenOn.source)
  const otherDoses = doses.filter(({ givenOn }) => !givenOn.source)
  for (const dose of [...givenDoses, ...otherDoses]) {
    const match = findSameDose(dose, merged)
    if (!match || areSeparateDiseases(match, dose)) merged.push(dose)
    else merged[merged.indexOf(match)] = joinDoses(match, dose)
  }
  return merged.map((dose) =>
    merged.some((other) => other !== dose && mayBeDuplicate(dose, other))
      ? { ...dose, isDoubtful: true }
      : dose,
  )
}

/** Finds doses that are too close to be two, and a reminder that contradicts its dose. */
function mayBeDuplicate(dose: Dose, other: Dose): boolean {
  const shareLot = dose.lotNo.value !== null && dose.lotNo.value === other.lotNo.value
  if (!(shareFamily(dose, other) || shareLot) || !other.givenOn.value) return false
  if (!dose.givenOn.value) return dose.givenOn.source === null
  return Math.abs(countDays(dose.givenOn.value, other.givenOn.value)) < MIN_DAYS_BETWEEN_DOSES
}

function findSameDose(dose: Dose, others: readonly Dose[]): Dose | undefined {
  const relatives = others.filter((other) => isSameVaccine(dose, other))
  if (dose.givenOn.source) {
    return relatives.find(
      (other) =>
        dose.givenOn.value !== null &&
        other.givenOn.value === dose.givenOn.value &&
        (areCompatible(other.lotNo, dose.lotNo) || shareName(other, dose)),
    )
  }

  // A reminder is about the latest dose.
  const sameDueDose = relatives.find(
    ({ expiresOn }) => expiresOn.value && expiresOn.value === dose.expiresOn.value,
  )
  const [latest] = sortDescending(relatives, ({ givenOn }) => givenOn.value ?? '')
  if (sameDueDose || !latest) return sameDueDose
  return areCompatible(latest.expiresOn, dose.expiresOn) || shareName(latest, dose)
    ? latest
    : undefined
}

/** "Distemper" and "Parvovirus" in one table may be two doses or one combination product. */
function areSeparateDiseases(first: Dose, second: Dose): boolean {
  const areDiseases = [first, second].every(({ names }) =>
    SINGLE_DISEASE.test(names[0]?.foldedText ?? ''),
  )
  return areDiseases && areRowsOfOneList(first, second) && !shareName(first, second)
}

function areRowsOfOneList({ names: [upper] }: Dose, { names: [lower] }: Dose): boolean {
  if (!upper || !lower || upper.row === lower.row) return false
  const haveOwnDates = [upper, lower].every(({ row }) => DATE_PATTERN.test(row.foldedText))
  return haveOwnDates && areInSameSection(upper.row, lower.row)
}

function isSameVaccine(first: Dose, second: Dose): boolean {
  return shareFamily(first, second) || shareName(first, second)
}

function shareName(first: Dose, second: Dose): boolean {
  return first.names[0]?.foldedText === second.names[0]?.foldedText
}

function areCompatible(first: ParsedField<string>, second: ParsedField<string>): boolean {
  return first.value === null || second.value === null || first.value === second.value
}

function joinDoses(first: Dose, second: Dose): Dose {
  const datedDoses = [first, second].filter(isDated)
  return {
    names: [...first.names, ...second.names],
    families: first.families.length >= second.families.length ? first.families : second.families,
    isDoubtful: datedDoses.length > 0 && datedDoses.every(({ isDoubtful }) => isDoubtful),
    // In one list, a due-only row can be a record of its own.
    isExpiryDoubtful:
      first.isExpiryDoubtful && (second.isExpiryDoubtful || areRowsOfOneList(first, second)),
    givenOn: mergeFields([first.givenOn, second.givenOn]),
    expiresOn: mergeFields([first.expiresOn, second.expiresOn]),
    lotNo: mergeFields([first.lotNo, second.lotNo]),
  }
}

/** A vaccine that is named without any date is not a record. */
export function isDated({ givenOn, expiresOn }: Dose): boolean {
  return givenOn.source !== null || expiresOn.source !== null
}
