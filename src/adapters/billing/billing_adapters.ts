import { Platform } from 'react-native'
import type { BillingPorts } from '@/ports/billing/billing'
import type { DevicePorts } from '@/ports/device/device_ports'
import { requireStoreKitModule } from '../../../modules/store_kit'
import type { BuildConfig } from '../build_config'
import { createFixedTierBilling } from './fixed_tier_billing'
import { createStoreKitBilling } from './store_kit_billing'

/** Google Play sells nothing in an app that lacks its billing library. */
export function createBillingAdapters(
  { clock }: DevicePorts,
  { includedTier }: BuildConfig,
): BillingPorts {
  const hasStore = Platform.OS === 'ios' && includedTier === 'free'
  return {
    billing: hasStore
      ? createStoreKitBilling(requireStoreKitModule(), clock)
      : createFixedTierBilling(includedTier, clock),
  }
}
