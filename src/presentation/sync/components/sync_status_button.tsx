import type { ReactElement } from 'react'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { IconButton } from '../../components/icon_button'
import { useRootNavigation } from '../../navigation/routes'
import { SYNC_STATES } from '../sync_states'

export function SyncStatusButton(): ReactElement {
  const navigation = useRootNavigation()
  const { icon, title } = SYNC_STATES[useSyncStatus().state]
  return (
    <IconButton
      icon={icon}
      size={24}
      color="onBar"
      label={`Cloud sync: ${title}`}
      onPress={() => navigation.navigate('Cloud')}
    />
  )
}
