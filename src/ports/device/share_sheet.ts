export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, mimeType: string): Promise<void>
}
