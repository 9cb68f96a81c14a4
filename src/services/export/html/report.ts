import type { ExportJob } from '@/domain/export/export_job'
import type { PrintFonts } from '@/ports/export/export_ports'

/** A job with its fonts and images, which are inlined because iOS prints without local files. */
export interface Report extends ExportJob {
  fonts: PrintFonts
  dataUrisByPath: ReadonlyMap<string | undefined, string | undefined>
}
