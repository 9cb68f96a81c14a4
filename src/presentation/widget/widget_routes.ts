export type WidgetRoutes = {
  Widget: undefined
}
