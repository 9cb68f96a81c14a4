import Archive from 'lucide-react-native/icons/archive'
import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { Screen } from '../../components/screen/screen'
import { BackupIntroScreen } from '../components/backup_intro_screen'
import { BackupReadyScreen } from '../components/backup_ready_screen'
import { FailureState } from '../components/failure_state'
import { ProgressScreen } from '../components/progress_screen'
import { getCreateFailureText } from '../failure_texts'
import { useCancellableTask } from '../use_cancellable_task'

export function BackupPage(): ReactElement {
  const { backup } = useServices()
  const { state, startTask, resetTask } = useCancellableTask((_, control) =>
    backup.createBackup(control),
  )

  switch (state.status) {
    case 'idle':
      return <BackupIntroScreen onCreate={startTask} />
    case 'running':
      return (
        <ProgressScreen
          screenTitle="Backup"
          title="Creating your backup"
          icon={Archive}
          progress={state.progress}
          onCancel={resetTask}
        />
      )
    case 'finished':
      return (
        <BackupReadyScreen file={state.result} onShare={state.result.share} onDone={resetTask} />
      )
    case 'failed':
      return (
        <Screen title="Backup" footer={<Button label="Try again" onPress={startTask} />}>
          <FailureState {...getCreateFailureText(state.error)} />
        </Screen>
      )
  }
}
