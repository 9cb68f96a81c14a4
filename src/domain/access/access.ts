import type { Pet } from '../pets/pet'
import type { DeviceSettings } from '../settings/device_settings'
import { findPet, getLivingPets } from '../vault/household'
import { getHouseholdRecords, type VaultIndex } from '../vault/vault_index'
import type { RecordDraft, StoredRecord } from '../vault/vault_record'
import type { Tier } from './entitlement'

export type AccessDenial = 'petLimit' | 'paidFeature' | 'readOnlyPet' | 'readOnlyVault'

export class AccessError extends Error {
  constructor(readonly denial: AccessDenial) {
    super(`Change denied: ${denial}`)
  }
}

/** The owner's paid tier covers members while they use the owner's vault. */
export function getTier(index: VaultIndex, settings: DeviceSettings): Tier {
  const isCoveredByOwner =
    settings.openVault.role === 'member' &&
    getHouseholdRecords(index, 'member').some(
      ({ role, tier }) => role === 'owner' && tier === 'paid',
    )
  return isCoveredByOwner ? 'paid' : settings.entitlement.tier
}

/** Returns the living pet that was chosen to stay editable on the free tier. */
export function findChosenPet(index: VaultIndex, settings: DeviceSettings): Pet | undefined {
  return getLivingPets(index).find((pet) => pet.id === settings.editablePetId)
}

/** Returns why the user cannot add a pet, or undefined when they can. */
export function findAddPetDenial(
  index: VaultIndex,
  settings: DeviceSettings,
): AccessDenial | undefined {
  if (settings.openVault.role === 'removedMember') return 'readOnlyVault'
  const isAtLimit = getTier(index, settings) === 'free' && getLivingPets(index).length > 0
  return isAtLimit ? 'petLimit' : undefined
}

/** Returns why the records of `petId` are read-only. Without `petId`, checks household records. */
export function findEditDenial(
  index: VaultIndex,
  settings: DeviceSettings,
  petId?: string,
): AccessDenial | undefined {
  if (settings.openVault.role === 'removedMember') return 'readOnlyVault'
  const pet = findPet(index, petId)
  if (!pet || pet.deceasedOn || getTier(index, settings) === 'paid') return undefined
  const editablePet = findChosenPet(index, settings) ?? getLivingPets(index)[0]
  return pet === editablePet ? undefined : 'readOnlyPet'
}

export function findSaveDenial(
  index: VaultIndex,
  settings: DeviceSettings,
  draft: RecordDraft,
): AccessDenial | undefined {
  if (isReminderAction(draft.type)) return undefined
  if (draft.type === 'pet') {
    const isNewPet = !findPet(index, draft.id)
    return isNewPet ? findAddPetDenial(index, settings) : findEditDenial(index, settings, draft.id)
  }
  const editDenial = findEditDenial(index, settings, 'petId' in draft ? draft.petId : undefined)
  const isLocked = draft.type === 'document' && getTier(index, settings) === 'free'
  return editDenial ?? (isLocked ? 'paidFeature' : undefined)
}

/** A read-only pet can be deleted as a whole, but its records cannot be deleted one by one. */
export function findDeleteDenial(
  index: VaultIndex,
  settings: DeviceSettings,
  record: StoredRecord,
): AccessDenial | undefined {
  return isReminderAction(record.type) ? undefined : findEditDenial(index, settings, record.petId)
}

/** Reminders keep firing for read-only pets, so Done and Snooze are always allowed. */
function isReminderAction(type: string): boolean {
  return type === 'reminderCompletion' || type === 'reminderSnooze'
}
