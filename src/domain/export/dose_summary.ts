import type { CalendarDate } from '../calendar/calendar_date'
import { sortDescending } from '../common/collections'
import type { Species } from '../pets/pet'
import { getLatestDoses, type LatestDose } from '../vaccines/latest_doses'
import { getVaccineStatus, type Vaccine } from '../vaccines/vaccine'

/** What a recipient can rely on: a dose that is due soon is current; one with no expiry is unknown. */
export type DoseValidity = 'current' | 'expired' | 'unknown'

export interface DoseSummary extends LatestDose {
  validity: DoseValidity
}

/** Returns the latest dose of each vaccine, the one that expires last first. */
export function getDoseSummaries(
  vaccines: readonly Vaccine[],
  species: Species,
  today: CalendarDate,
): DoseSummary[] {
  const summaries = getLatestDoses(vaccines, species).map((dose) => ({
    ...dose,
    validity: getDoseValidity(dose.vaccine, today),
  }))
  return sortDescending(summaries, ({ vaccine }) => vaccine.expiresOn ?? '')
}

export function expiresBeforePickUp(
  { vaccine, validity }: DoseSummary,
  pickUpOn: CalendarDate | undefined,
): boolean {
  if (!pickUpOn) return false
  return validity === 'current' && getDoseValidity(vaccine, pickUpOn) === 'expired'
}

function getDoseValidity(vaccine: Vaccine, date: CalendarDate): DoseValidity {
  if (!vaccine.expiresOn) return 'unknown'
  return getVaccineStatus(vaccine, date, 0) === 'expired' ? 'expired' : 'current'
}
