import type { Tier } from '@/domain/access/entitlement'
import type { Billing } from '@/ports/billing/billing'
import type { Clock } from '@/ports/device/clock'

/** Billing for a build that sells nothing in the app: its tier is decided when it is built. */
export function createFixedTierBilling(tier: Tier, clock: Clock): Billing {
  function rejectAsUnavailable(): Promise<never> {
    return Promise.reject(new Error(`This build has no store; its tier is fixed to ${tier}`))
  }

  return {
    products: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    entitlement: async () => ({ tier, verifiedAt: clock.now() }),
    onEntitlementChange: () => () => undefined,
  }
}
