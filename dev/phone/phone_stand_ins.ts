import { createDeviceAdapters } from '@/adapters/device/device_adapters'
import { createProductionPorts } from '@/adapters/production_ports'
import type { Ports } from '@/ports/ports'
import { createBillingStandIns } from '../billing/billing_stand_ins'
import { createInsightsStandIns } from '../insights/insights_stand_ins'
import { createSyncStandIns } from '../sync/sync_stand_ins'
import { createWalletPhoneStandIns } from '../wallet/wallet_phone_stand_ins'
import { createClockStandIn } from '../fakes/adjustable_clock'
import { collectControls, type StandIns } from '../panel/dev_controls'

/** Keeps the phone's real adapters, and replaces only the clock and the outside services. */
export async function createPhoneStandIns(): Promise<StandIns<Ports>> {
  const deviceAdapters = createDeviceAdapters()
  const clock = await createClockStandIn(deviceAdapters.storage)
  const device = { ...deviceAdapters, ...clock.ports }
  const billing = createBillingStandIns(device)
  const wallet = createWalletPhoneStandIns(device)
  const sync = createSyncStandIns(device)
  const insights = createInsightsStandIns()
  return {
    ports: {
      ...createProductionPorts(device),
      ...billing.ports,
      ...wallet.ports,
      ...sync.ports,
      ...insights.ports,
    },
    ...collectControls({
      Clock: clock,
      Store: billing,
      Wallet: wallet,
      'Cloud and family': sync,
      'AI service': insights,
    }),
  }
}
