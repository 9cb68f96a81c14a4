import type { BillingPorts } from './billing/billing'
import type { DevicePorts } from './device/device_ports'
import type { DocumentPorts } from './documents/document_ports'
import type { ExportPorts } from './export/export_ports'
import type { InsightsPorts } from './insights/insights_ports'
import type { ScanPorts } from './scan/scan_ports'
import type { SyncPorts } from './sync/sync_ports'
import type { WalletPorts } from './wallet/wallet_ports'
import type { WidgetPorts } from './widget/widget_ports'

/** Everything outside the app. An entry point builds these and passes them to `App`. */
export type Ports = DevicePorts &
  BillingPorts &
  WidgetPorts &
  DocumentPorts &
  ScanPorts &
  ExportPorts &
  WalletPorts &
  SyncPorts &
  InsightsPorts
