import Archive from 'lucide-react-native/icons/archive'
import History from 'lucide-react-native/icons/history'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { getVets } from '@/domain/vault/household'
import { getHouseholdRecords } from '@/domain/vault/vault_index'
import { useServices } from '@/hooks/app_context'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { RowCard } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { HouseholdArtwork } from '../../components/household_artwork'
import { IconArtwork } from '../../components/icon_artwork'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { useRootNavigation } from '../../navigation/routes'
import { RestoreBackupButton } from './restore_backup_button'

export function BackupIntroScreen({ onCreate }: { onCreate(): void }): ReactElement {
  const navigation = useRootNavigation()
  const { locale } = useDisplayContext()
  const { lastSharedAt } = useStore(useServices().backup.store)
  const { role } = useDeviceSettings().openVault
  const isEmpty = useVault(
    (index) => getHouseholdRecords(index, 'pet').length === 0 && getVets(index).length === 0,
  )

  if (isEmpty) {
    return (
      <Screen title="Backup">
        <EmptyState
          artwork={<IconArtwork icon={Archive} tone="weight" />}
          title="Nothing to back up yet"
          message="Add a pet first, or bring your records over from another phone."
          action={{
            label: 'Restore a backup',
            onPress: () => navigation.navigate('RestoreBackup'),
          }}
        />
      </Screen>
    )
  }
  return (
    <Screen
      title="Backup"
      footer={
        <>
          <Button icon={Archive} label="Create backup" onPress={onCreate} />
          <RestoreBackupButton />
        </>
      }
    >
      {role !== 'owner' && (
        <Notice message="This backs up the family's records. Pets you kept private aren't included." />
      )}
      <EmptyState
        artwork={<HouseholdArtwork />}
        title="Everything in one file"
        message="Every pet, record, photo and document, ready for a new phone."
      />
      <RowCard>
        <ListRow
          leading={<IconCircle icon={History} tone="info" />}
          title="Last created"
          trailing={lastSharedAt ? formatDate(toCalendarDate(lastSharedAt), locale) : 'Never'}
        />
        <ListRow
          leading={<IconCircle icon={LockOpen} tone="document" />}
          title="Keep it private"
          subtitle="Anyone with the file can read your records. Your passwords are never in it."
        />
      </RowCard>
    </Screen>
  )
}
