import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import Images from 'lucide-react-native/icons/images'
import { useRef, useState, type ComponentRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { usePorts } from '@/hooks/app_context'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { DARK_THEME, DISABLED_OPACITY } from '@/theme/colors'
import { RADII, SPACING } from '@/theme/geometry'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { FrameCorners } from './frame_corners'

interface ViewfinderProps {
  /** Disables the shutter. */
  isBusy: boolean
  /** Called when the shutter is pressed, with the photo that is being taken. */
  onCapture(photoUri: Promise<string>): void
  onChoosePhotos(): void
  onError(): void
}

export function Viewfinder({
  isBusy,
  onCapture,
  onChoosePhotos,
  onError,
}: ViewfinderProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const { CameraPreview } = usePorts()
  const cameraRef = useRef<ComponentRef<typeof CameraPreview>>(null)
  const [isReady, setIsReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const TorchIcon = isTorchOn ? Flashlight : FlashlightOff
  const isShutterDisabled = !isReady || isBusy

  return (
    <View style={styles.viewfinder}>
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <View style={styles.guide}>
        <FrameCorners color={colors.onBar} />
        <View style={styles.hint}>
          <Text variant="label" color="onBar" align="center">
            Fit one page in the frame
          </Text>
        </View>
      </View>
      <Row justify="space-evenly" style={styles.controls}>
        <Touchable aria-label="Choose photos" onPress={onChoosePhotos} style={styles.sideButton}>
          <Images size={22} color={colors.onBar} />
        </Touchable>
        <Touchable
          aria-label="Take photo"
          disabled={isShutterDisabled}
          onPress={() => cameraRef.current && onCapture(cameraRef.current.takePhoto())}
          style={styles.shutterRing}
        >
          <View style={[styles.shutter, isShutterDisabled && styles.disabled]} />
        </Touchable>
        <Touchable
          role="switch"
          aria-label="Flashlight"
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.sideButton, isTorchOn && styles.activeButton]}
        >
          <TorchIcon size={22} color={isTorchOn ? colors.barControl : colors.onBar} />
        </Touchable>
      </Row>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: DARK_THEME.colors.page },
  guide: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', margin: SPACING.lg },
  hint: {
    marginHorizontal: SPACING.xxl,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: DARK_THEME.colors.backdrop,
  },
  controls: { paddingVertical: SPACING.md, backgroundColor: DARK_THEME.colors.backdrop },
  sideButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.bar,
  },
  activeButton: { backgroundColor: colors.onBar },
  shutterRing: { padding: 3, borderWidth: 4, borderColor: colors.onBar, borderRadius: RADII.pill },
  shutter: { width: 54, height: 54, borderRadius: RADII.pill, backgroundColor: colors.onBar },
  disabled: { opacity: DISABLED_OPACITY },
}))
