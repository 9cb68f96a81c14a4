import type { DisplayContext } from '../common/display_context'
import type { Attachment } from './attachments'
import type { ExportRequest } from './export_request'
import type { PetHistory } from './pet_history'

/** A request with its records. One job is previewed and then shared, so the two cannot differ. */
export interface ExportJob {
  request: ExportRequest
  history: PetHistory
  context: DisplayContext
  attachments: readonly Attachment[]
}
