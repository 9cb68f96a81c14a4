import { useIsFocused } from '@react-navigation/native'
import CameraOff from 'lucide-react-native/icons/camera-off'
import { useState, type ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { useCameraPermission } from '@/hooks/use_camera_permission'
import type { Staging } from '@/hooks/use_staging_area'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { useDiscardGuard } from '../../components/form/use_discard_guard'
import { IconArtwork } from '../../components/icon_artwork'
import { Notice } from '../../components/notice'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useOpenAppSettings } from '../../components/use_open_app_settings'
import { PageStrip } from '../../documents/components/page_strip'
import { useFileSources } from '../../documents/use_file_sources'
import { Viewfinder } from './viewfinder'

const CAMERA_PROBLEMS = {
  denied: {
    title: 'Camera access is off',
    message: 'Use photos that you already have, or allow the camera in Settings.',
  },
  unavailable: {
    title: "Couldn't start the camera",
    message: 'Another app may be using it. You can choose photos of the document instead.',
  },
}

/** The footer keeps this height with and without pages, so that the shutter does not move. */
const FOOTER_ROW_HEIGHT = 80
const MIN_STRIP_WIDTH = 80

interface CaptureStepProps {
  petId: string | undefined
  staging: Staging
  onDone(): void
}

export function CaptureStep({ petId, staging, onDone }: CaptureStepProps): ReactElement {
  const permission = useCameraPermission()
  const isFocused = useIsFocused()
  const settingsAction = useOpenAppSettings()
  const { library, errorMessage, runAddition } = useFileSources(staging)
  const { discardDialog } = useDiscardGuard(!staging.isEmpty)
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const [isTakingPhoto, setIsTakingPhoto] = useState(false)
  const problem = permission === 'denied' ? 'denied' : hasCameraFailed && 'unavailable'
  const pageCount = staging.files.length + staging.pendingCount

  function addPhoto(photoUri: Promise<string>): void {
    setIsTakingPhoto(true)
    runAddition(() => staging.area.addPhoto(photoUri.finally(() => setIsTakingPhoto(false))))
  }

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Row
        gap="sm"
        justify="center"
        style={{ minHeight: FOOTER_ROW_HEIGHT, marginVertical: -SPACING.sm }}
      >
        {staging.isEmpty ? (
          <Text variant="caption" align="center">
            Your pages will line up here.
          </Text>
        ) : (
          <>
            <Column isFlexible style={{ minWidth: MIN_STRIP_WIDTH, marginTop: -SPACING.sm }}>
              <PageStrip staging={staging} pageWidth={48} />
            </Column>
            <Button
              label={`Read ${formatCount(pageCount, 'page')}`}
              onPress={onDone}
              style={{ flexShrink: 1 }}
            />
          </>
        )}
      </Row>
    </>
  )

  return (
    <Screen
      title="Scan"
      leading={<CloseButton />}
      petId={petId}
      isScrollable={Boolean(problem)}
      footer={(!problem || !staging.isEmpty || errorMessage) && footer}
    >
      {problem && (
        <EmptyState
          {...CAMERA_PROBLEMS[problem]}
          artwork={<IconArtwork icon={CameraOff} tone="info" />}
          action={library}
          secondaryAction={problem === 'denied' ? settingsAction : undefined}
        />
      )}
      {/* Unmounting releases the camera and turns off the torch while another screen is on top. */}
      {!problem && permission === 'granted' && isFocused && (
        <Viewfinder
          isBusy={isTakingPhoto}
          onCapture={addPhoto}
          onChoosePhotos={library.onPress}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      {discardDialog}
    </Screen>
  )
}
