import type { ReactElement } from 'react'
import { getEmergencyVets } from '@/domain/contacts/emergency_vets'
import { getVets } from '@/domain/vault/household'
import { useVaultIndex } from '@/hooks/use_vault'
import { EmergencyVetCard } from './emergency_vet_card'

/** Keeps the emergency call available on screens that render without navigation. */
export function EmergencyVetList(): ReactElement[] {
  const index = useVaultIndex()
  const emergencyVets = getEmergencyVets(index)
  const vets = emergencyVets.length > 0 ? emergencyVets : getVets(index)
  return vets.map((vet) => <EmergencyVetCard key={vet.id} vet={vet} showsPets={vets.length > 1} />)
}
