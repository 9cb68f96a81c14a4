export type BackupFailure =
  | 'notBackup'
  | 'unzipped'
  | 'nested'
  | 'severalBackups'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'tooLarge'
  | 'newerFormat'

/** A backup that was refused, when it was created or opened, before anything changed. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    message: string,
  ) {
    super(message)
  }
}
