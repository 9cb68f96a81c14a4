import type { BillingPorts } from '@/ports/billing/billing'
import type { DevicePorts } from '@/ports/device/device_ports'
import { createStorageServices } from '@/services/storage_services'
import type { StandIns } from '../panel/dev_controls'
import { FakeBilling } from './fake_billing'

export function createBillingStandIns(device: DevicePorts): StandIns<BillingPorts> {
  const billing = new FakeBilling(device.clock)
  return {
    ports: { billing },
    // The fake store keeps nothing across launches, so it adopts the tier that the app last stored.
    async prepareLaunch() {
      const { settings } = createStorageServices(device)
      await settings.load()
      billing.tier = settings.getState().entitlement.tier
    },
    actions: [
      { label: 'Grant Plus', run: () => billing.setTier('paid') },
      { label: 'Let Plus lapse', run: () => billing.setTier('free') },
    ],
    switches: [
      ...(['unavailable', 'unresponsive'] as const).map((availability) => ({
        label: `Store ${availability}`,
        onChange(isOn: boolean) {
          billing.availability = isOn ? availability : 'available'
        },
      })),
      ...(['pending', 'cancelled', 'refused'] as const).map((result) => ({
        label: `Purchase ${result}`,
        onChange(isOn: boolean) {
          billing.purchaseResult = isOn ? result : 'purchased'
        },
      })),
    ],
  }
}
