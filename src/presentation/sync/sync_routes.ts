export type SyncRoutes = {
  Cloud: undefined
  ConnectForm: undefined
  Family: undefined
  InviteForm: undefined
}
