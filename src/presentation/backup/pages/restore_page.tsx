import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Lock from 'lucide-react-native/icons/lock'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { useEditDenial } from '@/hooks/use_access'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { StepList } from '../../components/step_list'
import type { PageProps } from '../../navigation/routes'
import { ChooseBackupButton } from '../components/choose_backup_button'
import { FailureState } from '../components/failure_state'
import { ProgressScreen } from '../components/progress_screen'
import { RestorePreviewScreen } from '../components/restore_preview_screen'
import { getOpenFailureText } from '../failure_texts'
import { useCancellableTask } from '../use_cancellable_task'

const STEPS = [
  'Choose your “Tailkeep backup” file.',
  "Check what's in it.",
  'Restore. Your newer edits are kept.',
]

export function RestorePage({ navigation }: PageProps<'RestoreBackup'>): ReactElement {
  const { state, startTask, resetTask } = useCancellableTask(useServices().backup.openBackup)
  const isVaultReadOnly = useEditDenial() === 'readOnlyVault'

  if (isVaultReadOnly) {
    return (
      <Screen title="Restore">
        <EmptyState
          artwork={<IconArtwork icon={Lock} tone="info" />}
          title="These records are read-only"
          message="You are no longer in this family. Go back to your own records to restore a backup."
          action={{ label: 'See options', onPress: () => navigation.navigate('Family') }}
        />
      </Screen>
    )
  }

  switch (state.status) {
    case 'idle':
      return (
        <Screen
          title="Restore"
          footer={<ChooseBackupButton label="Choose file" onChoose={startTask} />}
        >
          <EmptyState
            artwork={<IconArtwork icon={ArchiveRestore} tone="weight" />}
            title="Bring your records back"
            message="Nothing changes until you confirm."
          />
          <StepList steps={STEPS} />
        </Screen>
      )
    case 'running':
      return (
        <ProgressScreen
          screenTitle="Restore"
          title="Checking your backup"
          icon={ShieldCheck}
          progress={state.progress}
          onCancel={resetTask}
        />
      )
    case 'finished':
      return (
        <RestorePreviewScreen
          file={state.result}
          preview={state.result.preview}
          onRestore={state.result.restore}
          onClose={resetTask}
        />
      )
    case 'failed':
      return (
        <Screen
          title="Restore"
          footer={<ChooseBackupButton label="Choose another file" onChoose={startTask} />}
        >
          <FailureState {...getOpenFailureText(state.error)} />
          <Notice icon={ShieldCheck} message="Nothing on this phone was changed." />
        </Screen>
      )
  }
}
