import type { Ports } from '@/ports/ports'
import { createBackupService, type BackupService } from './backup/backup_service'
import { createBillingService, type BillingService } from './billing/billing_service'
import type { BackgroundService } from './common/background_service'
import { createCoreServices, type CoreServices } from './core_services'
import { createDocumentService, type DocumentService } from './documents/document_service'
import { createExportService, type ExportService } from './export/export_service'
import { createInsightsService, type InsightsService } from './insights/insights_service'
import { createLauncher, type Launcher } from './launcher'
import { createScanService, type ScanService } from './scan/scan_service'
import { createSyncService, type SyncService } from './sync/sync_service'
import { createWalletService, type WalletService } from './wallet/wallet_service'
import { createWidgetService, type WidgetService } from './widget/widget_service'

interface FeatureServices {
  billing: BillingService
  widget: WidgetService
  documents: DocumentService
  scan: ScanService
  exports: ExportService
  wallet: WalletService
  sync: SyncService
  insights: InsightsService
  backup: BackupService
}

export interface Services extends CoreServices, FeatureServices {
  launcher: Launcher
}

export function createServices(ports: Ports): Services {
  const core = createCoreServices(ports)
  const features: FeatureServices = {
    billing: createBillingService(ports, core),
    widget: createWidgetService(ports, core),
    documents: createDocumentService(ports, core),
    scan: createScanService(ports, core),
    exports: createExportService(ports, core),
    wallet: createWalletService(ports, core),
    sync: createSyncService(ports, core),
    insights: createInsightsService(ports, core),
    backup: createBackupService(ports, core),
  }
  const backgroundServices: BackgroundService[] = [
    ...core.backgroundServices,
    ...Object.values(features),
  ]
  return { ...core, ...features, launcher: createLauncher(core, backgroundServices) }
}
