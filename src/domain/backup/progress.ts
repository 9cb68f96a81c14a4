export interface Progress {
  completedBytes: number
  totalBytes: number
}

export interface TaskControl {
  /** Aborting it stops the task and removes its temporary files, also after it has finished. */
  signal: AbortSignal
  onProgress?(progress: Progress): void
}
