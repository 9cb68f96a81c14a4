import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import type { Ports } from '@/ports/ports'
import { createBillingStandIns } from '../billing/billing_stand_ins'
import { createDocumentBrowserStandIns } from '../documents/document_browser_stand_ins'
import { createExportBrowserStandIns } from '../export/export_browser_stand_ins'
import { createInsightsStandIns } from '../insights/insights_stand_ins'
import { createScanBrowserStandIns } from '../scan/scan_browser_stand_ins'
import { createSyncStandIns } from '../sync/sync_stand_ins'
import { createWalletBrowserStandIns } from '../wallet/wallet_browser_stand_ins'
import { createWidgetBrowserStandIns } from '../widget/widget_browser_stand_ins'
import { collectControls, type StandIns } from '../panel/dev_controls'
import { createBrowserDevice } from './browser_device'

export async function createBrowserStandIns(): Promise<StandIns<Ports>> {
  const [device] = await Promise.all([
    createBrowserDevice(),
    LoadSkiaWeb({ locateFile: (name) => `/${name}` }),
  ])
  const billing = createBillingStandIns(device.ports)
  const widget = createWidgetBrowserStandIns(device.ports)
  const documents = createDocumentBrowserStandIns(device.ports)
  const scan = createScanBrowserStandIns(device.ports)
  const printing = createExportBrowserStandIns(device.ports)
  const wallet = createWalletBrowserStandIns(device.ports)
  const sync = createSyncStandIns(device.ports)
  const insights = createInsightsStandIns()
  return {
    ports: {
      ...device.ports,
      ...billing.ports,
      ...widget.ports,
      ...documents.ports,
      ...scan.ports,
      ...printing.ports,
      ...wallet.ports,
      ...sync.ports,
      ...insights.ports,
    },
    ...collectControls({
      Device: device,
      Store: billing,
      Widget: widget,
      Documents: documents,
      Scan: scan,
      Exports: printing,
      Wallet: wallet,
      'Cloud and family': sync,
      'AI service': insights,
    }),
  }
}
