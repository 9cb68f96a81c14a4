import {
  findAddPetDenial,
  findEditDenial,
  getTier,
  type AccessDenial,
} from '@/domain/access/access'
import type { Tier } from '@/domain/access/entitlement'
import type { Pet } from '@/domain/pets/pet'
import { getLivingPets } from '@/domain/vault/household'
import { useDeviceSettings } from './use_device_settings'
import { useVault, useVaultIndex } from './use_vault'

export function useTier(): Tier {
  const settings = useDeviceSettings()
  return useVault((index) => getTier(index, settings))
}

export function useEditDenial(petId?: string): AccessDenial | undefined {
  const settings = useDeviceSettings()
  return useVault((index) => findEditDenial(index, settings, petId))
}

export function useAddPetDenial(): AccessDenial | undefined {
  const settings = useDeviceSettings()
  return useVault((index) => findAddPetDenial(index, settings))
}

/** Returns the living pets that the user can add records to. */
export function useEditablePets(): Pet[] {
  const settings = useDeviceSettings()
  const index = useVaultIndex()
  return getLivingPets(index).filter((pet) => !findEditDenial(index, settings, pet.id))
}
