export interface DriveEntry {
  name: string
  /** In bytes. Undefined when the server does not report it. */
  size?: number
}

/** The files of one account. Paths are relative to its root. A failed write can leave a prefix. */
export interface CloudDrive {
  /** Returns the files in `path`. Rejects when the directory is absent. */
  listDirectory(path: string): Promise<DriveEntry[]>
  /** Returns undefined when the file is absent. `expectedSize` extends the timeout. */
  readFile(path: string, expectedSize?: number): Promise<Uint8Array | undefined>
  /** Rejects when the parent directory is absent. */
  writeFile(path: string, content: Uint8Array): Promise<void>
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>
  /** Does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>
}
