type ZipFailure = 'notZip' | 'truncated' | 'corrupt' | 'encrypted' | 'unsupportedCompression'

/** A fault in an archive's content, as opposed to a failure to read the file. */
export class ZipError extends Error {
  constructor(
    readonly reason: ZipFailure,
    message: string,
  ) {
    super(message)
  }
}
