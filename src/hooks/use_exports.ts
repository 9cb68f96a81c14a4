import { useMemo } from 'react'
import { useStore } from 'zustand'
import { memoizeByKey } from '@/domain/common/memoize'
import type { ExportJob } from '@/domain/export/export_job'
import type { ExportRequest } from '@/domain/export/export_request'
import { getPetHistory, type PetHistory } from '@/domain/export/pet_history'
import { findPet } from '@/domain/vault/household'
import type { CardStatus } from '@/domain/wallet/card_status'
import { createExportJob } from '@/services/export/export_job'
import { usePorts, useServices } from './app_context'
import { useDisplayContext } from './use_display_context'
import { useVaultIndex } from './use_vault'

export function usePetHistory(petId: string): PetHistory | undefined {
  const index = useVaultIndex()
  const { today } = useDisplayContext()
  return useMemo(() => {
    const pet = findPet(index, petId)
    return pet && getPetHistory(index, pet, today)
  }, [index, petId, today])
}

/** `request` must keep its identity between renders. */
export function useExportJob(request: ExportRequest): ExportJob | undefined {
  const { documentFiles } = usePorts()
  const history = usePetHistory(request.petId)
  const context = useDisplayContext()
  const getJob = useMemo(
    () =>
      memoizeByKey(() => history && createExportJob(documentFiles, { request, history, context })),
    [documentFiles, request, history, context],
  )
  // A job lists the files that are not downloaded, so it is created again when one arrives.
  return useStore(useServices().sync.missingFilesStore, (paths) => getJob(String(paths.length)))
}

export function useWalletCardStatus(petId: string): CardStatus | undefined {
  return useStore(useServices().wallet.store, (statusesByPetId) => statusesByPetId[petId])
}
