import type { DevicePorts } from '@/ports/device/device_ports'
import type { Ports } from '@/ports/ports'
import { createBillingAdapters } from './billing/billing_adapters'
import { readBuildConfig } from './build_config'
import { createDeviceAdapters } from './device/device_adapters'
import { createDocumentAdapters } from './documents/document_adapters'
import { createExportAdapters } from './export/export_adapters'
import { createInsightsAdapters } from './insights/insights_adapters'
import { createScanAdapters } from './scan/scan_adapters'
import { createSyncAdapters } from './sync/sync_adapters'
import { createWalletAdapters } from './wallet/wallet_adapters'
import { createWidgetAdapters } from './widget/widget_adapters'

export function createProductionPorts(device: DevicePorts = createDeviceAdapters()): Ports {
  const config = readBuildConfig()
  return {
    ...device,
    ...createBillingAdapters(device, config),
    ...createWidgetAdapters(device, config),
    ...createDocumentAdapters(),
    ...createScanAdapters(),
    ...createExportAdapters(),
    ...createWalletAdapters(device, config),
    ...createSyncAdapters(device, config),
    ...createInsightsAdapters(device),
  }
}
