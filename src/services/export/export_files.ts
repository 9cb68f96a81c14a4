import { PDF_MIME } from '@/domain/documents/document'
import type { ExportJob } from '@/domain/export/export_job'
import { getExportBaseName, nameAttachmentFiles } from '@/domain/export/file_names'
import { getPaperSize } from '@/domain/export/paper_size'
import type { Ports } from '@/ports/ports'
import { writeZip, ZIP_MIME_TYPE } from '../archive/zip_writer'
import { renderReportPage } from './html/report_page'
import { readImageDataUri } from './image_data_uri'

export const EXPORT_DIRECTORY = 'exports'

export type ExportFilePorts = Pick<
  Ports,
  'cacheFiles' | 'clock' | 'documentFiles' | 'loadPrintFonts' | 'pdfPrinter'
>

interface ExportFile {
  /** Relative to `cacheFiles`. Recipients see its last segment. */
  path: string
  mimeType: string
}

export async function renderExportHtml(ports: ExportFilePorts, job: ExportJob): Promise<string> {
  const certificates = job.request.sections.includes('certificates') ? job.attachments : []
  const imagePaths = [
    job.history.pet.photoPath,
    ...certificates.flatMap(({ omission, filePaths }) => (omission ? [] : filePaths)),
  ]
  const dataUrisByPath = new Map<string | undefined, string | undefined>()
  for (const path of imagePaths) {
    dataUrisByPath.set(path, await readImageDataUri(ports.documentFiles, path))
  }
  return renderReportPage({ ...job, dataUrisByPath, fonts: await ports.loadPrintFonts() })
}

export async function writeExportFile(ports: ExportFilePorts, job: ExportJob): Promise<ExportFile> {
  const { cacheFiles, clock, documentFiles, pdfPrinter } = ports
  const { request, history, context, attachments } = job
  const baseName = getExportBaseName(history.pet, request.kind, context.today)

  const pdfPath = `${EXPORT_DIRECTORY}/${baseName}.pdf`
  const html = await renderExportHtml(ports, job)
  const pdfUri = await pdfPrinter.printToFile(html, getPaperSize(context.regionCode))
  await cacheFiles.importFile(pdfUri, pdfPath)
  if (request.kind !== 'clinicPack') return { path: pdfPath, mimeType: PDF_MIME }

  const zipPath = `${EXPORT_DIRECTORY}/${baseName}.zip`
  await writeZip(clock, { store: cacheFiles, path: zipPath }, async (zip) => {
    await zip.addFile(`${baseName}.pdf`, { store: cacheFiles, path: pdfPath })
    for (const { fileName, path } of nameAttachmentFiles(attachments)) {
      await zip.addFile(`Documents/${fileName}`, { store: documentFiles, path })
    }
  })
  return { path: zipPath, mimeType: ZIP_MIME_TYPE }
}
