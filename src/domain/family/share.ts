import * as yup from 'yup'
import { lineSchema } from '../common/field_schemas'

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

/** Also reads "Sam <sam@example.com>" and "mailto:" links. Returns null unless there is one address. */
export function parseEmailAddress(text: string): string | null {
  const addresses = text.split(/[\s<>,;:"]+/).filter((word) => word.includes('@'))
  const address = addresses.length === 1 ? addresses[0]?.replace(/\.$/, '') : undefined
  return address && /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(address) ? address.toLowerCase() : null
}

export const inviteSchema = yup.object({
  email: lineSchema
    .required('Enter their email address.')
    .test(
      'email',
      'Enter one email address, such as sam@example.com.',
      (text) => !text || parseEmailAddress(text) !== null,
    ),
})
