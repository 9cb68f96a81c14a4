import type { CalendarDate } from '../calendar/calendar_date'
import { formatCompactDate } from '../calendar/date_format'
import type { DisplayContext } from '../common/display_context'
import type { Pet } from '../pets/pet'
import { expiresBeforePickUp, type DoseSummary } from './dose_summary'
import type { PetHistory } from './pet_history'

const CARE_FIELD_NAMES: BoardingGap['fieldName'][] = [
  'allergies',
  'conditions',
  'feedingNotes',
  'careNotes',
]

/** A field that the boarding kit would print as "Not recorded". */
export interface BoardingGap {
  label: string
  /** The type of the record that holds the field. */
  recordType: 'pet' | 'vaccine' | 'weight' | 'ownerContact' | 'vet'
  /** Set when `recordType` is 'pet'. */
  fieldName?: keyof Pet
}

interface VaccineWarning {
  dose: DoseSummary
  message: string
}

/** Returns the gaps, the ones that matter most to a kennel first. */
export function findBoardingGaps(history: PetHistory): BoardingGap[] {
  const { pet, owner, vaccines, weights, emergencyVets } = history
  const fields: (BoardingGap & { value: unknown })[] = [
    { label: 'Vaccines', recordType: 'vaccine', value: vaccines[0] },
    { label: 'Your contact', recordType: 'ownerContact', value: owner?.name && owner.phone },
    { label: 'Emergency vet', recordType: 'vet', value: emergencyVets[0] },
    { label: 'Backup contact', recordType: 'ownerContact', value: owner?.backupPhone },
    { label: 'Allergies', recordType: 'pet', fieldName: 'allergies', value: pet.allergies },
    { label: 'Conditions', recordType: 'pet', fieldName: 'conditions', value: pet.conditions },
    { label: 'Feeding', recordType: 'pet', fieldName: 'feedingNotes', value: pet.feedingNotes },
    { label: 'Care notes', recordType: 'pet', fieldName: 'careNotes', value: pet.careNotes },
    { label: 'Microchip', recordType: 'pet', fieldName: 'microchipNo', value: pet.microchipNo },
    {
      label: 'Insurance',
      recordType: 'pet',
      fieldName: 'insurer',
      value: pet.insurer && pet.policyNo,
    },
    { label: 'Photo', recordType: 'pet', fieldName: 'photoPath', value: pet.photoPath },
    { label: 'Breed', recordType: 'pet', fieldName: 'breed', value: pet.breed },
    { label: 'Sex', recordType: 'pet', fieldName: 'sex', value: pet.sex },
    { label: 'Birth date', recordType: 'pet', fieldName: 'birthDate', value: pet.birthDate },
    { label: 'Weight', recordType: 'weight', value: weights[0] },
  ]
  return fields
    .filter(({ value }) => !value)
    .map(({ label, recordType, fieldName }) => ({ label, recordType, fieldName }))
}

/** Returns the gaps that matter to a sitter: the contacts and the daily care. */
export function findSitterGaps(history: PetHistory): BoardingGap[] {
  return findBoardingGaps(history).filter(
    ({ recordType, fieldName }) =>
      recordType === 'ownerContact' || recordType === 'vet' || CARE_FIELD_NAMES.includes(fieldName),
  )
}

/** Returns the doses that a kennel could refuse. A deceased pet has none. */
export function findVaccineWarnings(
  { pet, latestDoses }: PetHistory,
  context: DisplayContext,
  pickUpOn?: CalendarDate,
): VaccineWarning[] {
  if (pet.deceasedOn) return []
  return latestDoses
    .filter((dose) => dose.validity !== 'current' || expiresBeforePickUp(dose, pickUpOn))
    .map((dose) => ({ dose, message: describeWarning(dose, context) }))
}

function describeWarning(
  { title, vaccine, validity }: DoseSummary,
  { today, locale }: DisplayContext,
): string {
  if (!vaccine.expiresOn) return `${title} has no expiry date`
  const date = formatCompactDate(vaccine.expiresOn, today, locale)
  return validity === 'expired'
    ? `${title} expired on ${date}`
    : `${title} expires on ${date}, before pick-up`
}
