/** One user's access to the owner's vault directory. */
export interface Share {
  shareId: string
  userId: string
  displayName: string
}

/** A directory that another user has shared with this account. */
export interface ReceivedShare {
  shareId: string
  /** Relative to the recipient's root, where the server or the recipient may have renamed it. */
  path: string
  ownerName: string
}

/** A received share that holds a vault. */
export interface Invitation extends ReceivedShare {
  vaultId: string
}

/** Returns the name under which this device stores the vault of `invitation`. */
export function getFamilyVaultName(invitation: Invitation): string {
  return `family-${invitation.vaultId}`
}

/** Renaming a share changes its `path`, and a second invitation changes its `shareId`. */
export function findCurrentShare(
  shares: readonly ReceivedShare[],
  { shareId, path }: Invitation,
): ReceivedShare | undefined {
  return (
    shares.find((share) => share.shareId === shareId) ?? shares.find((share) => share.path === path)
  )
}
