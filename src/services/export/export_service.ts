import type { ExportJob } from '@/domain/export/export_job'
import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'
import { EXPORT_DIRECTORY, renderExportHtml, writeExportFile } from './export_files'

/** The boarding kit and the share packs. They are free, also for a read-only pet. */
export interface ExportService extends BackgroundService {
  /** Returns the HTML that `shareExport` prints. */
  renderPreview(job: ExportJob): Promise<string>
  /** Resolves when the share sheet closes. A call made before then joins the one in progress. */
  shareExport(job: ExportJob): Promise<void>
}

export function createExportService(ports: Ports, { reportError }: CoreServices): ExportService {
  const { cacheFiles, shareSheet } = ports
  let pendingShare: Promise<void> | undefined

  async function shareFile(job: ExportJob): Promise<void> {
    const { path, mimeType } = await writeExportFile(ports, job)
    await shareSheet.shareFile(cacheFiles.getUri(path), mimeType)
  }

  return {
    start() {
      // The receiving app can read a file after the share sheet closes, so it stays until a launch.
      cacheFiles.removeDirectory(EXPORT_DIRECTORY).catch(reportError)
      return () => undefined
    },
    renderPreview: (job) => renderExportHtml(ports, job),
    shareExport(job) {
      pendingShare ??= shareFile(job).finally(() => {
        pendingShare = undefined
      })
      return pendingShare
    },
  }
}
