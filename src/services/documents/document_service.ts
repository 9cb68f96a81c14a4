import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type DocumentService = BackgroundService

export const createDocumentService: (
  ports: Ports,
  core: CoreServices,
) => DocumentService = () => ({})
