export type ScanRoutes = {
  /**
   * Capture, reading and review. With `pickedUris` it skips the camera. `petId` is the pet that the
   * user came from; only the document itself preselects a pet for review.
   */
  ScanFlow: { petId?: string; pickedUris?: string[] }
}
