import type { Billing } from '@/ports/billing/billing'
import type { Clock } from '@/ports/device/clock'
import type { StoreKitModule } from '../../../modules/store_kit'

const PLUS_PRODUCT_ID = 'app.tailkeep.plus'

export function createStoreKitBilling(storeKit: StoreKitModule, clock: Clock): Billing {
  return {
    products: () => storeKit.getProducts([PLUS_PRODUCT_ID]),
    purchase: (id) => storeKit.purchaseProduct(id),
    restore: () => storeKit.syncPurchases(),
    async entitlement() {
      const productIds = await storeKit.getEntitledProductIds()
      return {
        tier: productIds.includes(PLUS_PRODUCT_ID) ? 'paid' : 'free',
        verifiedAt: clock.now(),
      }
    },
    onEntitlementChange(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener)
      return () => subscription.remove()
    },
  }
}
