import type { ReactElement } from 'react'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { Button } from '../../components/button'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { useRootNavigation } from '../../navigation/routes'
import { SYNC_STATES } from '../sync_states'
import { CloudSettingsRow } from './cloud_settings_row'

export function CloudOnboardingRow(): ReactElement {
  const navigation = useRootNavigation()
  const { state } = useSyncStatus()
  if (state !== 'notConnected') return <CloudSettingsRow />
  return (
    <ListRow
      leading={<IconCircle {...SYNC_STATES.notConnected} />}
      title="Your own cloud"
      subtitle="Not connected. Optional."
      trailing={
        <Button
          isCompact
          variant="outline"
          label="Connect"
          onPress={() => navigation.navigate('Cloud')}
        />
      }
    />
  )
}
