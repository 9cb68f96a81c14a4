import { FakeBilling } from '../../dev/billing/fake_billing'
import { createDeviceFakes } from './device_fakes'
import { createDocumentFakes } from './document_fakes'
import { createExportFakes } from './export_fakes'
import { createInsightsFakes } from './insights_fakes'
import { createScanFakes } from './scan_fakes'
import { createSyncFakes } from './sync_fakes'
import { createWalletFakes } from './wallet_fakes'
import { createWidgetFakes } from './widget_fakes'

/** `options` may hold `today`, `hour`, a partial `locale` and the store's `tier`. */
export function createFakePorts(options = {}) {
  const device = createDeviceFakes(options)
  return {
    ...device,
    billing: new FakeBilling(device.clock, options.tier),
    ...createWidgetFakes(device, options),
    ...createDocumentFakes(device, options),
    ...createScanFakes(device, options),
    ...createExportFakes(device, options),
    ...createWalletFakes(device, options),
    ...createSyncFakes(device, options),
    ...createInsightsFakes(device, options),
  }
}
