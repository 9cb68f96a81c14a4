export type DocumentRoutes = {
  Document: { petId: string; recordId: string }
  /** Without `recordId` the form adds a document. */
  DocumentForm: { petId: string; recordId?: string }
  /** Shows pages that are not saved yet. */
  PhotoPreview: { uris: string[]; initialIndex: number }
}
