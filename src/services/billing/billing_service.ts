import { findChosenPet, getTier } from '@/domain/access/access'
import type { PurchaseResult } from '@/domain/access/product'
import { getLivingPets } from '@/domain/vault/household'
import type { Ports } from '@/ports/ports'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import { coalesceRuns } from '../common/task_queue'
import type { CoreServices } from '../core_services'

export interface BillingService extends BackgroundService {
  purchaseProduct(productId: string): Promise<PurchaseResult>
  restorePurchase(): Promise<'restored' | 'notFound' | 'cancelled'>
  /** Does nothing once a pet has been chosen, because switching would lift the one-pet limit. */
  chooseEditablePet(petId: string): Promise<void>
}

export function createBillingService(
  { billing, lifecycle, network }: Ports,
  { settings, vault, reportError }: CoreServices,
): BillingService {
  const refreshEntitlement = coalesceRuns(async () => {
    const entitlement = await billing.entitlement()
    if (entitlement.tier === 'paid') {
      return settings.update({ entitlement, editablePetId: undefined })
    }
    // Offline, the system's cache can lack a renewal that has happened.
    if (await network.isOnline()) await settings.update({ entitlement })
  })

  function refreshInBackground(): void {
    refreshEntitlement().catch(reportError)
  }

  async function chooseEditablePet(editablePetId: string): Promise<void> {
    if (!findChosenPet(vault.index, settings.getState())) await settings.update({ editablePetId })
  }

  /** Otherwise an older pet that arrives by sync, restore or undelete would take the free slot. */
  function reserveSlotForOnlyPet(): void {
    if (!vault.isReady || getTier(vault.index, settings.getState()) === 'paid') return
    const [pet, secondPet] = getLivingPets(vault.index)
    if (pet && !secondPet) chooseEditablePet(pet.id).catch(reportError)
  }

  return {
    chooseEditablePet,
    start() {
      refreshInBackground()
      return combineSubscriptions(
        billing.onEntitlementChange(refreshInBackground),
        lifecycle.onForeground(refreshInBackground),
        vault.store.subscribe(reserveSlotForOnlyPet),
        settings.subscribe(reserveSlotForOnlyPet),
      )
    },
    async purchaseProduct(productId) {
      const result = await billing.purchase(productId)
      if (result === 'purchased') await refreshEntitlement()
      return result
    },
    async restorePurchase() {
      if ((await billing.restore()) === 'cancelled') return 'cancelled'
      await refreshEntitlement()
      return settings.getState().entitlement.tier === 'paid' ? 'restored' : 'notFound'
    },
  }
}
