export type SyncRoutes = {
  Cloud: undefined
}
