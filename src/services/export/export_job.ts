import { planAttachments } from '@/domain/export/attachments'
import type { ExportJob } from '@/domain/export/export_job'
import type { FileStore } from '@/ports/device/file_store'

export function createExportJob(
  documentFiles: FileStore,
  inputs: Omit<ExportJob, 'attachments'>,
): ExportJob {
  const attachments = planAttachments(inputs.history, inputs.request, (path) =>
    documentFiles.exists(path) ? documentFiles.getSize(path) : undefined,
  )
  return { ...inputs, attachments }
}
