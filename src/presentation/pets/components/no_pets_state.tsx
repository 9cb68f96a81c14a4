import type { ReactElement } from 'react'
import { useCloudConnection, useSyncStatus } from '@/hooks/use_sync_status'
import { EmptyState } from '../../components/empty_state'
import { HouseholdArtwork } from '../../components/household_artwork'

const FIRST_PET_TEXTS = {
  title: 'Add your first pet',
  message: 'A name is all you need to start.\nThe rest can come later.',
}
const FIRST_SYNC_TEXTS = {
  title: 'Checking your cloud',
  message: 'Any pets that are saved there will appear in a moment.',
}

/** During a new phone's first sync, asking for a first pet would invite a duplicate. */
export function NoPetsState(): ReactElement {
  const { lastSyncedAt } = useCloudConnection()
  const isFirstSync = useSyncStatus().state === 'syncing' && lastSyncedAt === undefined
  return (
    <EmptyState
      artwork={<HouseholdArtwork />}
      {...(isFirstSync ? FIRST_SYNC_TEXTS : FIRST_PET_TEXTS)}
    />
  )
}
