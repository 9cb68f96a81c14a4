import type { CalendarDate } from '../calendar/calendar_date'
import { sortDescending } from '../common/collections'
import { getEmergencyVets } from '../contacts/emergency_vets'
import type { OwnerContact } from '../contacts/owner_contact'
import type { Vet } from '../contacts/vet'
import { sortNewestFirst, type PetDocument } from '../documents/document'
import { isMedicationActive, type Medication } from '../medications/medication'
import type { Pet } from '../pets/pet'
import type { Vaccine } from '../vaccines/vaccine'
import { findOwnerContact, getVets } from '../vault/household'
import { getPetRecords, type VaultIndex } from '../vault/vault_index'
import type { Visit } from '../visits/visit'
import type { WeightEntry } from '../weight/weight_entry'
import { sortWeightEntries } from '../weight/weight_history'
import { getDoseSummaries, type DoseSummary } from './dose_summary'

/**
 * One pet's records and the household's contacts. Exports are built from this and never from the
 * vault, so they cannot hold another pet's records. Lists are newest first, except `weights`.
 */
export interface PetHistory {
  pet: Pet
  latestDoses: readonly DoseSummary[]
  vaccines: readonly Vaccine[]
  activeMedications: readonly Medication[]
  pastMedications: readonly Medication[]
  visits: readonly Visit[]
  weights: readonly WeightEntry[]
  documents: readonly PetDocument[]
  owner?: OwnerContact
  emergencyVets: readonly Vet[]
  /** The vet of the latest exam, or else of the latest vaccine. */
  regularVet?: Vet
  vetsById: ReadonlyMap<string | undefined, Vet>
}

export function getPetHistory(index: VaultIndex, pet: Pet, today: CalendarDate): PetHistory {
  const vaccines = sortDescending(getPetRecords(index, pet.id, 'vaccine'), ({ givenOn }) => givenOn)
  const visits = sortDescending(getPetRecords(index, pet.id, 'visit'), ({ date }) => date)
  const medications = sortDescending(
    getPetRecords(index, pet.id, 'medication'),
    ({ startOn }) => startOn,
  )
  const vetsById: PetHistory['vetsById'] = new Map(getVets(index).map((vet) => [vet.id, vet]))
  const routineRecords = [...visits.filter(({ isExam }) => isExam), ...vaccines]
  return {
    pet,
    latestDoses: getDoseSummaries(vaccines, pet.species, today),
    vaccines,
    activeMedications: medications.filter((medication) => isMedicationActive(medication, today)),
    pastMedications: medications.filter((medication) => !isMedicationActive(medication, today)),
    visits,
    weights: sortWeightEntries(getPetRecords(index, pet.id, 'weight')),
    documents: sortNewestFirst(getPetRecords(index, pet.id, 'document')),
    owner: findOwnerContact(index),
    emergencyVets: getEmergencyVets(index, pet.id),
    regularVet: routineRecords.map(({ vetId }) => vetsById.get(vetId)).find(Boolean),
    vetsById,
  }
}
