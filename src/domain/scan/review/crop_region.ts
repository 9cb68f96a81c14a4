import type { OcrBox } from '../ocr_line'

/** Width over height of the crop on screen. */
export const CROP_ASPECT_RATIO = 3.6

/** In heights of the line, so that a label above or below the value is in view. */
const MIN_CROP_HEIGHT = 7
const MIN_CROP_WIDTH = 0.45
const HORIZONTAL_MARGIN = 0.03

/** Returns the part of a page to show for `box`. `pageAspectRatio` is width over height. */
export function getCropRegion(box: OcrBox, pageAspectRatio: number): OcrBox {
  const heightPerWidth = pageAspectRatio / CROP_ASPECT_RATIO
  const preferredWidth = Math.max(
    MIN_CROP_WIDTH,
    box.width + 2 * HORIZONTAL_MARGIN,
    (box.height * MIN_CROP_HEIGHT) / heightPerWidth,
  )
  const width = Math.max(Math.min(preferredWidth, 1), box.height / heightPerWidth)
  const height = width * heightPerWidth
  return {
    // The spare width goes to the left, where the value's label or the start of its row is.
    x: clampToPage(box.x + box.width + HORIZONTAL_MARGIN - width, width),
    y: clampToPage(box.y + (box.height - height) / 2, height),
    width,
    height,
  }
}

function clampToPage(start: number, length: number): number {
  return Math.max(0, Math.min(start, 1 - length))
}
