import { isSyncError, SetupError, SyncError, type SetupProblem } from '@/domain/sync/sync_error'
import { getErrorMessage } from '../components/feedback/error_messages'
import { SYNC_STATES } from './sync_states'

const SETUP_MESSAGES: Record<SetupProblem, string> = {
  notWebDav:
    "No cloud drive was found at that address. Copy the WebDAV address from your cloud's settings.",
  differentAccount: 'Sign in with the account that joined this family, or leave the family first.',
  directoryNotOwned:
    'Someone shared a folder with you that has the name of your own Tailkeep folder. Rename it in your cloud, then try again.',
  sharingUnsupported:
    'Your own phones still sync. Invites need a cloud with sharing turned on, such as Nextcloud.',
  unknownInvitee:
    'Nobody on your cloud has that email address. They need an account on the same cloud first.',
  selfInvite: "That's your own address. Your other phones only need to connect to your cloud.",
}

/** Describes the failure of a request that the user is waiting for. */
export function getCloudErrorMessage(error: unknown): string {
  if (error instanceof SetupError) return SETUP_MESSAGES[error.problem]
  if (!(error instanceof SyncError)) return getErrorMessage(error)
  if (error.problem === 'unreachable') {
    return "Can't reach your cloud. Check your connection and try again."
  }
  if (error.problem === 'refused') return "Your cloud doesn't allow this for your account."
  return `${SYNC_STATES[error.problem].title}.`
}

export function getConnectErrorMessage(error: unknown): string {
  if (isSyncError(error, 'signedOut')) {
    return "That username or password wasn't accepted. With two-step sign-in, only an app password works."
  }
  if (isSyncError(error, 'unreachable')) {
    return "Can't reach that server. Check the address, your connection and the server's certificate."
  }
  return getCloudErrorMessage(error)
}
