import type { DocumentRoutes } from '@/presentation/documents/document_routes'
import { DocumentFormPage } from '@/presentation/documents/pages/document_form_page'
import { DocumentPage } from '@/presentation/documents/pages/document_page'
import { PhotoPreviewPage } from '@/presentation/documents/pages/photo_preview_page'
import type { ScreenRegistry } from '../screen_registry'

export const DOCUMENT_SCREENS: ScreenRegistry<DocumentRoutes> = {
  Document: { page: DocumentPage },
  DocumentForm: { page: DocumentFormPage, slidesUp: true },
  PhotoPreview: { page: PhotoPreviewPage, slidesUp: true },
}
