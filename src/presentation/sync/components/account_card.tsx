import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { getHostName, getOwnVaultPath, type CloudAccount } from '@/domain/sync/cloud_account'
import { formatSyncTime } from '@/domain/sync/sync_status'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useCloudConnection, useMissingFileCount, useSyncStatus } from '@/hooks/use_sync_status'
import { Card } from '../../components/card'
import { DetailRow } from '../../components/detail_row'

export function AccountCard({ account }: { account: CloudAccount }): ReactElement {
  const context = useDisplayContext()
  const { lastSyncedAt, family } = useCloudConnection()
  const { role } = useDeviceSettings().openVault
  const { pendingRecordCount } = useSyncStatus()
  const missingFileCount = useMissingFileCount()
  return (
    <Card>
      {account.displayName ? <DetailRow label="Account" value={account.displayName} /> : null}
      <DetailRow label="Server" value={getHostName(account.filesUrl)} />
      <DetailRow
        label="Folder"
        value={role === 'owner' ? getOwnVaultPath(account) : family?.path}
      />
      <DetailRow
        label="Last synced"
        value={lastSyncedAt === undefined ? 'Not yet' : formatSyncTime(lastSyncedAt, context)}
      />
      {pendingRecordCount > 0 && (
        <DetailRow label="To upload" value={formatCount(pendingRecordCount, 'change')} />
      )}
      {missingFileCount > 0 && (
        <DetailRow label="To download" value={formatCount(missingFileCount, 'file')} />
      )}
    </Card>
  )
}
