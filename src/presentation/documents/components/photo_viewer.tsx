import { Image } from 'expo-image'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { IconButton } from '../../components/icon_button'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useZoom } from '../use_zoom'

interface PhotoViewerProps {
  uris: readonly string[]
  initialIndex?: number
  /** The safe area below the viewer's controls. */
  bottomInset?: number
}

/** Shows one page at a time. Each gesture has a button too. */
export function PhotoViewer({
  uris,
  initialIndex = 0,
  bottomInset = 0,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles()
  const [pageIndex, setPageIndex] = useState(initialIndex)
  const { gesture, animatedStyle, measureViewport, toggleZoom, resetZoom } = useZoom(turnPage)
  const pageLabel = `Page ${pageIndex + 1} of ${uris.length}`

  function turnPage(step: number): void {
    setPageIndex((index) => (index + step + uris.length) % uris.length)
  }

  function resetZoomAndTurnPage(step: number): void {
    resetZoom()
    turnPage(step)
  }

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measureViewport} style={styles.fill}>
          <Animated.View testID="zoomed-page" style={[styles.page, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={pageLabel}
              source={{ uri: uris[pageIndex] }}
              contentFit="contain"
              // Downscaling to the view's size would blur the page when it is zoomed.
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={[styles.controls, { bottom: bottomInset + SPACING.md }]}>
        {uris.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              onPress={() => resetZoomAndTurnPage(-1)}
            />
            <Text
              variant="label"
              aria-live="polite"
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {pageLabel}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next page"
              onPress={() => resetZoomAndTurnPage(1)}
            />
          </>
        )}
        <IconButton icon={ZoomIn} label="Zoom in or out" onPress={toggleZoom} />
      </Row>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.tint },
  fill: { flex: 1 },
  page: { flex: 1, padding: SPACING.sm },
  image: { flex: 1, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px 2px ${colors.shadow}`,
  },
}))
