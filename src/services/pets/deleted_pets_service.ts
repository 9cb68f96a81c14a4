import { findEditDenial } from '@/domain/access/access'
import type { Timestamp } from '@/domain/calendar/calendar_date'
import { getRemainingRetentionDays } from '@/domain/pets/deleted_pets'
import type { Pet } from '@/domain/pets/pet'
import { getDeletedPets } from '@/domain/vault/household'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { BackgroundService } from '../common/background_service'
import { createDeviceStore } from '../common/device_store'
import { assertAllowed } from '../records/record_service'
import type { StorageServices } from '../storage_services'

export interface DeletedPetsService extends BackgroundService {
  getRemainingDays(pet: Pet): number
  restorePet(pet: Pet): Promise<void>
  /** Replaces the pet and its records with empty tombstones, and erases their files. */
  purgePet(pet: Pet): Promise<void>
  /** A connected device must call this only right after a successful pull. */
  purgeExpiredPets(): Promise<void>
}

interface DeletionLog {
  /** Keyed by the tombstone's `revisionId`, so deleting a restored pet starts a new period. */
  firstSeenAtByRevisionId: Record<string, Timestamp>
}

export function createDeletedPetsService(
  { clock, storage }: DevicePorts,
  { vault, settings, reportError }: StorageServices,
): DeletedPetsService {
  const log = createDeviceStore<DeletionLog>(storage, 'deletions', { firstSeenAtByRevisionId: {} })

  function findFirstSeenAt(pet: Pet): Timestamp | undefined {
    return log.getState().firstSeenAtByRevisionId[pet.revisionId]
  }

  function getRemainingDays(pet: Pet): number {
    return getRemainingRetentionDays(findFirstSeenAt(pet) ?? clock.now(), clock.now())
  }

  function logNewDeletions(): void {
    const newPets = getDeletedPets(vault.index).filter((pet) => findFirstSeenAt(pet) === undefined)
    if (newPets.length === 0) return
    const newEntries = Object.fromEntries(newPets.map((pet) => [pet.revisionId, clock.now()]))
    log
      .update((state) => ({
        firstSeenAtByRevisionId: { ...newEntries, ...state.firstSeenAtByRevisionId },
      }))
      .catch(reportError)
  }

  async function purgePet(pet: Pet): Promise<void> {
    if (!getDeletedPets(vault.index).some(({ id }) => id === pet.id)) return
    // The pet comes last, so an interrupted purge leaves it listed and is repeated.
    const records = [...vault.getAllRecords().filter(({ petId }) => petId === pet.id), pet]
    const tombstones = records.map(({ id, type }) =>
      vault.stampEdit({ id, type, deletedAt: clock.now() }),
    )
    await vault.merge(tombstones, { isPendingSync: true })
    await vault.compact()
    await vault.writeSnapshot()
  }

  return {
    getRemainingDays,
    purgePet,
    load: log.load,
    start() {
      logNewDeletions()
      return vault.store.subscribe(logNewDeletions)
    },
    async restorePet({ id }) {
      assertAllowed(findEditDenial(vault.index, settings.getState()))
      await vault.commit(() =>
        getDeletedPets(vault.index)
          .filter((pet) => pet.id === id)
          .map((pet) => ({ ...pet, deletedAt: undefined })),
      )
    },
    async purgeExpiredPets() {
      if (!vault.isReady) return
      const expiredPets = getDeletedPets(vault.index).filter((pet) => getRemainingDays(pet) === 0)
      for (const pet of expiredPets) await purgePet(pet)
    },
  }
}
