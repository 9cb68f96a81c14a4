import { StatusBar } from 'expo-status-bar'
import DatabaseBackup from 'lucide-react-native/icons/database-backup'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import type { LoadFailure } from '@/domain/vault/load_failure'
import { useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { useShowToast } from '../../components/feedback/toast'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconArtwork } from '../../components/icon_artwork'
import { ConfirmDialog } from '../../components/overlays/confirm_dialog'
import { Screen } from '../../components/screen/screen'
import { EmergencyVetList } from '../../emergency/components/emergency_vet_list'

const FAILURE_TEXTS: Record<LoadFailure['reason'], { title: string; message: string }> = {
  storageError: {
    title: "Couldn't open your records",
    message:
      'Nothing has been changed. Check that your phone has free space, or restart it, then try again.',
  },
  newerFormat: {
    title: 'Update Tailkeep',
    message:
      'Your records were saved by a newer version of the app. They are safe, and will open after you update.',
  },
  unreadableBatch: {
    title: "Some records couldn't be read",
    message:
      'Part of what is stored on this phone is damaged. Nothing has been changed or deleted.',
  },
  emptyStore: {
    title: 'Your records need restoring',
    message:
      "Your phone cleared Tailkeep's storage, but a safety copy of your records is still here.",
  },
}

export function RecoveryPage({ failure }: { failure: LoadFailure }): ReactElement {
  const { launcher, vault } = useServices()
  const runTask = useRunTask()
  const showToast = useShowToast()
  const [isConfirming, setIsConfirming] = useState(false)
  const canContinue = failure.reason === 'unreadableBatch' || failure.reason === 'emptyStore'

  async function retryLaunch(): Promise<void> {
    await launcher.launch()
    if (!vault.isReady) showToast("That didn't help. Nothing has been changed.")
  }

  function continueWithoutSnapshot(): Promise<void> {
    setIsConfirming(false)
    return vault.recover('readableRecords')
  }

  const footer = (
    <>
      {failure.hasSnapshot && (
        <Button
          label="Restore safety copy"
          onPress={() =>
            runTask(() => vault.recover('snapshot'), "Couldn't restore the safety copy.")
          }
        />
      )}
      <Button
        variant={failure.hasSnapshot ? 'tinted' : 'primary'}
        label="Try again"
        onPress={() => runTask(retryLaunch)}
      />
      {canContinue && (
        <Button
          isCompact
          variant="text"
          label="Continue without these records"
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  )

  return (
    <Screen footer={footer}>
      <StatusBar style="auto" />
      <EmptyState
        artwork={<IconArtwork icon={DatabaseBackup} tone="warning" />}
        {...FAILURE_TEXTS[failure.reason]}
      />
      <EmergencyVetList />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon={TriangleAlert}
          title="Continue without them?"
          message="You'll see only the records that can still be read. A backup or your cloud can bring back the rest."
          confirmLabel="Continue"
          onConfirm={() => runTask(continueWithoutSnapshot)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  )
}
