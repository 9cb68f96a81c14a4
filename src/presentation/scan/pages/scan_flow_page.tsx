import { useState, type ReactElement } from 'react'
import { useScanReading } from '@/hooks/use_scan_reading'
import { useStagingArea, type Staging } from '@/hooks/use_staging_area'
import { useRunTask } from '../../components/feedback/use_run_task'
import { getFileErrorMessage } from '../../documents/rejection_messages'
import { useRootNavigation, type PageProps } from '../../navigation/routes'
import { CaptureStep } from '../components/capture_step'
import { FailureStep } from '../components/failure_step'
import { ReadingStep } from '../components/reading_step'
import { ReviewStep } from '../components/review_step'

type Stage = { name: 'capture' } | { name: 'read'; pickedUris?: readonly string[] }

/** Every step is on this one route, so leaving it by any way erases the photos. */
export function ScanFlowPage({ route }: PageProps<'ScanFlow'>): ReactElement {
  const { petId, pickedUris } = route.params
  const staging = useStagingArea()
  const [stage, setStage] = useState<Stage>(
    pickedUris ? { name: 'read', pickedUris } : { name: 'capture' },
  )

  if (stage.name === 'capture') {
    return <CaptureStep petId={petId} staging={staging} onDone={() => setStage({ name: 'read' })} />
  }
  return (
    <ReadStage
      petId={petId}
      staging={staging}
      pickedUris={stage.pickedUris}
      onOpenCamera={() => setStage({ name: 'capture' })}
    />
  )
}

interface ReadStageProps {
  petId: string | undefined
  staging: Staging
  pickedUris: readonly string[] | undefined
  onOpenCamera(): void
}

function ReadStage({ petId, staging, pickedUris, onOpenCamera }: ReadStageProps): ReactElement {
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const reading = useScanReading(staging.area, pickedUris)

  if (reading.status === 'reading') {
    return (
      <ReadingStep
        petId={petId}
        staging={staging}
        readPageCount={reading.readPageCount}
        isFromCamera={!pickedUris}
        onCancel={pickedUris ? navigation.goBack : onOpenCamera}
      />
    )
  }
  if (reading.status === 'failed') {
    return (
      <FailureStep
        petId={petId}
        message={getFileErrorMessage(
          reading.error,
          'Something went wrong while reading it, and nothing was saved.',
        )}
        retryAction={{ label: 'Try again', onPress: onOpenCamera }}
      />
    )
  }
  if (!reading.result.parsedScan.readable) {
    return (
      <FailureStep
        petId={petId}
        message="Nothing was saved. Lay the page flat in good light, and let it fill the frame."
        retryAction={{
          label: 'Take a new photo',
          onPress: () => runTask(() => staging.area.clear().then(onOpenCamera)),
        }}
      />
    )
  }
  return <ReviewStep staging={staging} result={reading.result} />
}
