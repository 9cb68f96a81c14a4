import type { CalendarDate } from '../calendar/calendar_date'
import { formatCompactDate } from '../calendar/date_format'
import type { DisplayContext } from '../common/display_context'
import { expiresBeforePickUp, type DoseSummary } from './dose_summary'
import type { PetHistory } from './pet_history'

/** A field that the boarding kit would print as "Not recorded". */
export interface BoardingGap {
  label: string
  /** The type of the record that holds the field. */
  recordType: 'pet' | 'vaccine' | 'weight' | 'ownerContact' | 'vet'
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
    { label: 'Allergies', recordType: 'pet', value: pet.allergies },
    { label: 'Conditions', recordType: 'pet', value: pet.conditions },
    { label: 'Feeding', recordType: 'pet', value: pet.feedingNotes },
    { label: 'Care notes', recordType: 'pet', value: pet.careNotes },
    { label: 'Microchip', recordType: 'pet', value: pet.microchipNo },
    { label: 'Insurance', recordType: 'pet', value: pet.insurer && pet.policyNo },
    { label: 'Photo', recordType: 'pet', value: pet.photoPath },
    { label: 'Breed', recordType: 'pet', value: pet.breed },
    { label: 'Sex', recordType: 'pet', value: pet.sex },
    { label: 'Birth date', recordType: 'pet', value: pet.birthDate },
    { label: 'Weight', recordType: 'weight', value: weights[0] },
  ]
  return fields
    .filter(({ value }) => !value)
    .map(({ label, recordType }) => ({ label, recordType }))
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
