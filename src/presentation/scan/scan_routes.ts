export type ScanRoutes = {
  ScanCapture: undefined
}
