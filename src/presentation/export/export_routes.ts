export type ExportRoutes = {
  Export: { petId: string }
}
