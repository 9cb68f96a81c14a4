import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudSync from 'lucide-react-native/icons/cloud-sync'
import type { SyncState } from '@/domain/sync/sync_status'
import type { IconStyle } from '../components/icon_circle'

interface StateDescription extends IconStyle {
  title: string
  message: string
}

const DISCONNECTED: IconStyle = { icon: CloudOff, tone: 'warning' }
const BLOCKED: IconStyle = { icon: CloudAlert, tone: 'warning' }

/** A state with the warning tone is also shown above the Pets list. */
export const SYNC_STATES: Record<SyncState, StateDescription> = {
  notConnected: {
    icon: CloudOff,
    tone: 'visit',
    title: 'Not connected',
    message: 'Your records are on this phone only.',
  },
  syncing: {
    icon: CloudSync,
    tone: 'visit',
    title: 'Syncing…',
    message: 'You can keep using Tailkeep.',
  },
  synced: {
    icon: CloudCheck,
    tone: 'success',
    title: 'Up to date',
    message: 'Your cloud has all your records.',
  },
  offline: {
    ...DISCONNECTED,
    title: "You're offline",
    message: "Changes are saved on this phone, and will sync when you're back online.",
  },
  unreachable: {
    ...DISCONNECTED,
    title: "Can't reach your cloud",
    message: 'Changes are saved on this phone. Tailkeep will keep trying.',
  },
  signedOut: {
    ...DISCONNECTED,
    title: 'Signed out of your cloud',
    message: 'Changes stay on this phone until you sign in again.',
  },
  removed: {
    ...DISCONNECTED,
    title: "You're no longer in this family",
    message: 'Syncing has stopped. You can still read and export these records.',
  },
  refused: {
    ...BLOCKED,
    title: 'Your cloud refused the sync',
    message:
      'Changes are saved on this phone. Check that your account can edit the Tailkeep folder.',
  },
  storageFull: {
    ...BLOCKED,
    title: 'Cloud storage is full',
    message: 'Changes are saved on this phone. Free up space in the cloud to sync them.',
  },
  fileTooLarge: {
    ...BLOCKED,
    title: 'A file is too large for your cloud',
    message: 'It is saved on this phone. Ask whoever runs your cloud to allow larger uploads.',
  },
  needsUpdate: {
    ...BLOCKED,
    title: 'Update Tailkeep',
    message: 'Another phone uses a newer version. Update this one to see the latest changes.',
  },
  vaultMissing: {
    ...BLOCKED,
    title: 'The Tailkeep folder is missing',
    message: 'It was moved or deleted in the cloud. Every record is still on this phone.',
  },
  differentVault: {
    ...BLOCKED,
    title: 'This cloud already has records',
    message: 'Nothing on this phone is uploaded until you choose to combine them.',
  },
  deviceError: {
    ...BLOCKED,
    title: "Couldn't finish syncing",
    message: 'Check that this phone has free space. Tailkeep will keep trying.',
  },
}
