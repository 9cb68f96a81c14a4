import type { ReactElement } from 'react'
import { useSyncStatus } from '@/hooks/use_sync_status'
import { Notice } from '../../components/notice'
import { useRootNavigation } from '../../navigation/routes'
import { SYNC_STATES } from '../sync_states'

/** Warns while a connected cloud is not syncing. A device that never connected shows nothing. */
export function SyncNotice(): ReactElement | null {
  const navigation = useRootNavigation()
  const { state } = useSyncStatus()
  const { tone, ...description } = SYNC_STATES[state]
  if (tone !== 'warning') return null

  const action = {
    label: state === 'signedOut' ? 'Sign in' : 'See options',
    onPress: () => navigation.navigate(state === 'removed' ? 'Family' : 'Cloud'),
  }
  const resolvesItself = state === 'offline' || state === 'unreachable'
  return <Notice {...description} tone={tone} actions={resolvesItself ? [] : [action]} />
}
