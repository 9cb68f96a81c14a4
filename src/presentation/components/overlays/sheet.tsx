import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { IconButton } from '../icon_button'
import { Column, Row } from '../stack'
import { Text } from '../text'

export interface SheetProps {
  title: string
  subtitle?: string
  onClose(): void
}

/** Open for as long as it is mounted. Its children render in a portal, outside the screen's contexts. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const modalRef = useRef<BottomSheetModal>(null)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the dismissal that follows an unmount, when another sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={windowHeight - insets.top - SPACING.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="sm"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row style={styles.header}>
            <Column isFlexible>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </Column>
            <IconButton icon={X} color="muted" label="Dismiss" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
}

// The library's default background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    margin: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  // Aligns the dismiss icon, not its touch target, with the gutter.
  header: { marginRight: -SPACING.sm, marginBottom: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg },
}))
