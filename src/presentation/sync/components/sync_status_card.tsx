import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import type { SyncState } from '@/domain/sync/sync_status'
import { useServices } from '@/hooks/app_context'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useBusyTask } from '../../components/feedback/use_busy_task'
import { IconCircle } from '../../components/icon_circle'
import { Notice } from '../../components/notice'
import { Column } from '../../components/stack'
import { TitledMessage } from '../../components/titled_message'
import { getCloudErrorMessage } from '../cloud_error_messages'
import { SYNC_STATES } from '../sync_states'
import { SignInButtons } from './sign_in_buttons'

const UPLOAD_LABELS: Partial<Record<SyncState, string>> = {
  differentVault: 'Combine records',
  vaultMissing: 'Upload everything again',
}

export function SyncStatusCard(): ReactElement {
  const { state, hasRejectedRecords } = useSyncStatus()
  const { title, message, ...iconStyle } = SYNC_STATES[state]
  return (
    <Card>
      <Column gap="sm" align="center" aria-live="polite" style={{ paddingVertical: SPACING.sm }}>
        <IconCircle {...iconStyle} size={64} />
        <TitledMessage title={title} message={message} />
      </Column>
      {hasRejectedRecords && (
        <Notice message="Some records in your cloud couldn't be read and were left as they are. Updating Tailkeep may help." />
      )}
      <StatusAction />
    </Card>
  )
}

function StatusAction(): ReactElement | null {
  const { sync } = useServices()
  const { state, isSyncing } = useSyncStatus()
  const { role } = useDeviceSettings().openVault
  const { isBusy, runTask } = useBusyTask(getCloudErrorMessage)
  if (state === 'removed') return null
  if (state === 'signedOut') return <SignInButtons />

  const uploadLabel = UPLOAD_LABELS[state]
  if (uploadLabel && role === 'owner') {
    return (
      <Button label={uploadLabel} isBusy={isBusy} onPress={() => runTask(sync.confirmUpload)} />
    )
  }
  return (
    <Button
      variant="tinted"
      icon={RefreshCw}
      label="Sync now"
      isBusy={isSyncing}
      onPress={sync.syncNow}
    />
  )
}
