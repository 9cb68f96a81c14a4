import CircleCheck from 'lucide-react-native/icons/circle-check'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { Button } from '../../components/button'
import { useBusyTask } from '../../components/feedback/use_busy_task'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { useAnnouncement } from '../use_announcement'
import { BackupContentsSection } from './backup_contents_section'
import { BackupFileCard, type BackupFile } from './backup_file_card'
import { MissingFilesNotice } from './missing_files_notice'

const TITLE = 'Your backup is ready to save'

interface BackupReadyScreenProps {
  file: BackupFile
  onShare(): Promise<void>
  onDone(): void
}

export function BackupReadyScreen({ file, onShare, onDone }: BackupReadyScreenProps): ReactElement {
  const { isBusy, runTask } = useBusyTask("Couldn't open the share sheet.")
  const [hasOpenedShareSheet, setHasOpenedShareSheet] = useState(false)
  useAnnouncement(TITLE)

  async function shareBackup(): Promise<void> {
    await onShare()
    setHasOpenedShareSheet(true)
  }

  return (
    <Screen
      title="Backup"
      footer={
        <>
          <Button
            icon={Share}
            label="Save or share"
            isBusy={isBusy}
            onPress={() => runTask(shareBackup)}
          />
          {hasOpenedShareSheet && <Button isCompact variant="text" label="Done" onPress={onDone} />}
        </>
      }
    >
      <Notice
        tone="success"
        icon={CircleCheck}
        title={TITLE}
        message="Put it somewhere other than this phone, like your cloud drive or a computer. Tailkeep doesn't keep it."
      />
      <MissingFilesNotice
        labels={file.summary.missingFileLabels}
        advice="A backup holds only the files on this phone. Let cloud sync finish downloading, then create a new one."
      />
      <BackupFileCard {...file} />
      <BackupContentsSection summary={file.summary} />
    </Screen>
  )
}
