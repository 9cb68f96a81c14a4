/** Why the open vault is not syncing. Every problem leaves local records and the queue intact. */
export type SyncProblem =
  | 'signedOut'
  | 'offline'
  | 'unreachable'
  | 'refused'
  | 'storageFull'
  | 'fileTooLarge'
  | 'needsUpdate'
  | 'vaultMissing'
  | 'differentVault'
  | 'deviceError'

export class SyncError extends Error {
  constructor(
    readonly problem: SyncProblem,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`Sync failed with ${problem}: ${detail}`, options)
  }
}

export function isSyncError(error: unknown, ...problems: SyncProblem[]): error is SyncError {
  return error instanceof SyncError && problems.includes(error.problem)
}

/** Returns whether the server refused one request and may still accept others. */
export function isRefusal(error: unknown): error is SyncError {
  return isSyncError(error, 'refused', 'storageFull', 'fileTooLarge')
}

/** Why connecting or inviting failed although the server answered. */
export type SetupProblem =
  | 'notWebDav'
  | 'differentAccount'
  | 'directoryNotOwned'
  | 'sharingUnsupported'
  | 'unknownInvitee'
  | 'selfInvite'

export class SetupError extends Error {
  constructor(readonly problem: SetupProblem) {
    super(`Cloud setup failed with ${problem}`)
  }
}
