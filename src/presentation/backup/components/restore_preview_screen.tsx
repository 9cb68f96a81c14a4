import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactElement } from 'react'
import { hasChanges, type RestorePreview } from '@/domain/backup/backup_summary'
import type { TaskControl } from '@/domain/backup/progress'
import type { RestoreOptions } from '@/domain/backup/restore_plan'
import { getMembers } from '@/domain/family/membership'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { RESTORE_FAILURE_TEXT } from '../failure_texts'
import { useCancellableTask } from '../use_cancellable_task'
import { BackupContentsSection } from './backup_contents_section'
import { BackupFileCard, type BackupFile } from './backup_file_card'
import { FailureState } from './failure_state'
import { MissingFilesNotice } from './missing_files_notice'
import { ProgressScreen } from './progress_screen'
import { RestoreChangesSection } from './restore_changes_section'
import { RestoreDoneScreen } from './restore_done_screen'

interface RestorePreviewScreenProps {
  file: BackupFile
  preview: RestorePreview
  onRestore(options: RestoreOptions, control: TaskControl): Promise<void>
  onClose(): void
}

/** Shows a verified backup, then each state of restoring it. */
export function RestorePreviewScreen({
  file,
  preview,
  onRestore,
  onClose,
}: RestorePreviewScreenProps): ReactElement {
  const [includesDeleted, setIncludesDeleted] = useState(false)
  const { state, startTask, resetTask } = useCancellableTask(onRestore)
  const isShared = useVault(getMembers).length > 1
  const startRestore = (): void => startTask({ includesDeleted })

  if (state.status === 'finished') return <RestoreDoneScreen />
  if (state.status === 'running') {
    return (
      <ProgressScreen
        screenTitle="Restore"
        title="Restoring your records"
        icon={ArchiveRestore}
        progress={state.progress}
        onCancel={resetTask}
      />
    )
  }
  if (state.status === 'failed') {
    return (
      <Screen title="Restore" footer={<Button label="Try again" onPress={startRestore} />}>
        <FailureState {...RESTORE_FAILURE_TEXT} />
      </Screen>
    )
  }
  return (
    <Screen
      title="Restore"
      footer={
        <>
          <Button
            icon={ArchiveRestore}
            label="Restore this backup"
            isDisabled={!hasChanges(preview) && !includesDeleted}
            onPress={startRestore}
          />
          <Button isCompact variant="text" label="Use a different file" onPress={onClose} />
        </>
      }
    >
      <BackupFileCard {...file} />
      <MissingFilesNotice
        labels={file.summary.missingFileLabels}
        advice="The phone that made this backup hadn't downloaded everything. The rest can be restored."
      />
      {isShared && <Notice icon={Users} message="Your family will see what you restore." />}
      <RestoreChangesSection
        preview={preview}
        includesDeleted={includesDeleted}
        onChangeIncludesDeleted={setIncludesDeleted}
      />
      <BackupContentsSection summary={file.summary} />
    </Screen>
  )
}
