import { findPet, getLivingPets, getVets } from '../vault/household'
import type { VaultIndex } from '../vault/vault_index'
import type { Vet } from './vet'

/**
 * Returns the vets that apply in an emergency: the one that `petId` names, or else every vet that
 * is marked for emergencies or named by a pet.
 */
export function getEmergencyVets(index: VaultIndex, petId?: string): Vet[] {
  const vets = getVets(index)
  const petVet = vets.find((vet) => vet.id === findPet(index, petId)?.emergencyVetId)
  if (petVet) return [petVet]

  const assignedVetIds = getLivingPets(index).map((pet) => pet.emergencyVetId)
  return vets.filter((vet) => vet.isEmergency || assignedVetIds.includes(vet.id))
}
