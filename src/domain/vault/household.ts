import { compareStrings, sortAscending } from '../common/collections'
import { memoizeByReference } from '../common/memoize'
import { normalizeText } from '../common/text'
import type { OwnerContact } from '../contacts/owner_contact'
import type { Vet } from '../contacts/vet'
import type { Pet } from '../pets/pet'
import { DEFAULT_LEAD_TIMES, type LeadTimes } from '../reminders/lead_times'
import { getHouseholdRecords, type VaultIndex } from './vault_index'

const partitionPets = memoizeByReference((pets: readonly Pet[]) => {
  const sortedPets = [...pets].sort(
    (left, right) => left.createdAt - right.createdAt || compareStrings(left.id, right.id),
  )
  return {
    visible: sortedPets.filter((pet) => pet.deletedAt === undefined),
    deleted: sortedPets.filter((pet) => pet.deletedAt !== undefined),
    living: sortedPets.filter((pet) => pet.deletedAt === undefined && !pet.deceasedOn),
  }
})

const sortVets = memoizeByReference((vets: readonly Vet[]) =>
  sortAscending(vets, (vet) => normalizeText(vet.name)),
)

/** Returns living and deceased pets in creation order. */
export function getPets(index: VaultIndex): readonly Pet[] {
  return partitionPets(getHouseholdRecords(index, 'pet')).visible
}

export function getLivingPets(index: VaultIndex): readonly Pet[] {
  return partitionPets(getHouseholdRecords(index, 'pet')).living
}

export function getDeletedPets(index: VaultIndex): readonly Pet[] {
  return partitionPets(getHouseholdRecords(index, 'pet')).deleted
}

export function findPet(index: VaultIndex, petId: string | undefined): Pet | undefined {
  return getPets(index).find((pet) => pet.id === petId)
}

export function getVets(index: VaultIndex): readonly Vet[] {
  return sortVets(getHouseholdRecords(index, 'vet'))
}

export function findVet(index: VaultIndex, vetId: string | undefined): Vet | undefined {
  return getVets(index).find((vet) => vet.id === vetId)
}

export function findOwnerContact(index: VaultIndex): OwnerContact | undefined {
  return getHouseholdRecords(index, 'ownerContact')[0]
}

export function getLeadTimes(index: VaultIndex): LeadTimes {
  return getHouseholdRecords(index, 'leadTimes')[0] ?? DEFAULT_LEAD_TIMES
}
