import type { DocumentRoutes } from '@/presentation/documents/document_routes'
import type { ScreenRegistry } from '../screen_registry'

export const DOCUMENT_SCREENS: Partial<ScreenRegistry<DocumentRoutes>> = {}
