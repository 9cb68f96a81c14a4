import type { ReactElement } from 'react'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { LinkRow } from '../../components/link_row'
import { SYNC_STATES } from '../sync_states'

export function CloudSettingsRow(): ReactElement {
  const { icon, tone, title } = SYNC_STATES[useSyncStatus().state]
  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title="Your own cloud"
      subtitle={title}
      destination={['Cloud', undefined]}
    />
  )
}
