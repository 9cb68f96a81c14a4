export interface FileWriter {
  write(bytes: Uint8Array): void
  close(): void
}

export interface FileReader {
  /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, length: number): Uint8Array
  close(): void
}

/** The files under one root directory. Paths are relative, and writes create parent directories. */
export interface FileStore {
  /** The URI is valid for this launch only and must not be stored. */
  getUri(path: string): string
  exists(path: string): boolean
  getSize(path: string): number
  readBytes(path: string): Promise<Uint8Array>
  readText(path: string): Promise<string>
  readBase64(path: string): Promise<string>
  /** A reader never sees partial content. A string is written as UTF-8. */
  write(path: string, content: Uint8Array | string): Promise<void>
  /** Moves the file at `sourceUri`, such as a picker's result, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>
  /** Does nothing when the file is absent. */
  removeFile(path: string): Promise<void>
  /** Does nothing when the directory is absent. */
  removeDirectory(path: string): Promise<void>
  openReader(path: string): FileReader
  /** Truncates the file. Unlike `write`, it exposes partial content. */
  openWriter(path: string): FileWriter
}
