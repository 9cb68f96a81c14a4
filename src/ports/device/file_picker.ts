export interface PickedFile {
  /** A copy in the cache directory. */
  uri: string
  name: string
  size?: number
  mimeType?: string
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>
}
