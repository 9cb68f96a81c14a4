export type DocumentRoutes = {
  Document: { petId: string; recordId: string }
}
