import X from 'lucide-react-native/icons/x'
import { useRef, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { isStagedImage } from '@/domain/documents/staged_file'
import type { Staging } from '@/hooks/use_staging_area'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Spinner } from '../../components/spinner'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { PhotoThumbnail, THUMBNAIL_ASPECT_RATIO } from './thumbnail'

interface PageStripProps {
  staging: Staging
  pageWidth: number
}

/** The staged photos in page order. Each opens a preview, and can be removed. */
export function PageStrip({ staging, pageWidth }: PageStripProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const scrollRef = useRef<ScrollView>(null)
  const pages = staging.files.filter(isStagedImage)
  const uris = pages.map(({ uri }) => uri)

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.strip}
    >
      {pages.map(({ path, uri }, index) => (
        <View key={path} style={styles.page}>
          <Touchable
            aria-label={`View page ${index + 1}`}
            onPress={() => navigation.navigate('PhotoPreview', { uris, initialIndex: index })}
          >
            <PhotoThumbnail uri={uri} width={pageWidth} />
          </Touchable>
          <Touchable
            aria-label={`Remove page ${index + 1}`}
            onPress={() => runTask(() => staging.area.removeFile(path))}
            style={styles.removeButton}
          >
            <View style={styles.removeCircle}>
              <X size={14} color={colors.onBar} />
            </View>
          </Touchable>
        </View>
      ))}
      {staging.pendingCount > 0 && (
        <Spinner label="Adding" style={[styles.pending, { width: pageWidth }]} />
      )}
    </ScrollView>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  // The padding keeps the remove button inside its parent, outside which it would get no touches.
  page: { paddingTop: SPACING.lg, paddingRight: SPACING.lg },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    alignItems: 'center',
  },
  removeCircle: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.pill,
    backgroundColor: colors.toast,
  },
  pending: {
    marginTop: SPACING.lg,
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    borderRadius: RADII.input,
    backgroundColor: colors.tint,
  },
}))
