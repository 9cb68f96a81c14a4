import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View, type DimensionValue, type ViewStyle } from 'react-native'
import type { OcrBox } from '@/domain/scan/ocr_line'
import type { FieldSource } from '@/domain/scan/parsed_scan'
import { CROP_ASPECT_RATIO, getCropRegion } from '@/domain/scan/review/crop_region'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { createStylesHook } from '@/hooks/use_theme'
import { Touchable } from '../../components/touchable'
import { useOpenPhoto } from '../use_open_photo'

const WHOLE_PAGE: OcrBox = { x: 0, y: 0, width: 1, height: 1 }

interface PhotoCropProps {
  label: string
  pages: readonly ScannedPage[]
  source: FieldSource
}

/** The upright part of the photo that a value came from. Pressing it opens the whole page. */
export function PhotoCrop({ label, pages, source }: PhotoCropProps): ReactElement | null {
  const styles = useStyles()
  const openPhoto = useOpenPhoto(pages)
  const page = pages[source.pageIndex]
  if (!page) return null

  const { uri, width, height } = page.image
  const isSideways = page.rotation % 180 !== 0
  const pageAspectRatio = isSideways ? height / width : width / height
  const region = getCropRegion(source.box, pageAspectRatio)
  // A sideways image is laid out with the upright page's sides swapped, and then turned.
  const imageStyle = {
    width: toPercent(isSideways ? 1 / pageAspectRatio : 1),
    height: toPercent(isSideways ? pageAspectRatio : 1),
    transform: [{ rotate: `${-page.rotation}deg` }],
  }

  return (
    <Touchable
      aria-label={`Show ${label} in the photo`}
      onPress={() => openPhoto(source.pageIndex)}
      style={styles.frame}
    >
      <View aria-hidden style={styles.region}>
        <View style={[styles.page, getPositionStyle(WHOLE_PAGE, region)]}>
          <Image
            alt=""
            // With a fixed source size and no downscaling, all crops of a page share one bitmap.
            source={{ uri, width, height }}
            allowDownscaling={false}
            cachePolicy="memory"
            style={imageStyle}
          />
        </View>
        <View style={[styles.highlight, getPositionStyle(source.box, region)]} />
      </View>
    </Touchable>
  )
}

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`
}

/** Positions `box` in a parent that shows `region` of the page. */
function getPositionStyle(box: OcrBox, region: OcrBox): ViewStyle {
  return {
    position: 'absolute',
    left: toPercent((box.x - region.x) / region.width),
    top: toPercent((box.y - region.y) / region.height),
    width: toPercent(box.width / region.width),
    height: toPercent(box.height / region.height),
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 8,
    backgroundColor: colors.card,
  },
  region: { width: '100%', aspectRatio: CROP_ASPECT_RATIO },
  page: { alignItems: 'center', justifyContent: 'center' },
  highlight: {
    borderRadius: 2,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 3,
    outlineColor: colors.warningFill,
  },
}))
