import { useState } from 'react'
import { useStore } from 'zustand'
import type { Pet } from '@/domain/pets/pet'
import { findPet } from '@/domain/vault/household'
import { getPetRecords, type PetRecordType, type VaultIndex } from '@/domain/vault/vault_index'
import { isLiveRecordOfType, type RecordOfType, type RecordType } from '@/domain/vault/vault_record'
import { useServices } from './app_context'

/** `select` must return the same reference for the same index. */
export function useVault<Selection>(select: (index: VaultIndex) => Selection): Selection {
  return useStore(useServices().vault.store, ({ index }) => select(index))
}

/** Renders again on every change. Prefer `useVault` when a memoized selector exists. */
export function useVaultIndex(): VaultIndex {
  return useVault((index) => index)
}

export function usePet(petId: string | undefined): Pet | undefined {
  return useVault((index) => findPet(index, petId))
}

export function usePetRecords<Type extends PetRecordType>(
  petId: string,
  type: Type,
): readonly RecordOfType<Type>[] {
  return useVault((index) => getPetRecords(index, petId, type))
}

/** Returns the record as it was on mount, so that a form does not change while it is open. */
export function useInitialRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): RecordOfType<Type> | undefined {
  const { vault } = useServices()
  const [record] = useState(() => (id === undefined ? undefined : vault.getRecord(id)))
  return isLiveRecordOfType(record, type) ? record : undefined
}
