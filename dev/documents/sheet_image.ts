import { AVATAR_BACKGROUNDS, LIGHT_THEME } from '@/theme/colors'
import { layOutSheet, PAGE, type Sheet } from './sheet_layout'

const PIXELS_PER_POINT = 2.5
const LETTERHEAD_HEIGHT = 118

/** Returns a JPEG as a data URI. */
export function drawSheet(sheet: Sheet): string {
  const { colors } = LIGHT_THEME
  const canvas = document.createElement('canvas')
  canvas.width = PAGE.width * PIXELS_PER_POINT
  canvas.height = PAGE.height * PIXELS_PER_POINT
  const context = canvas.getContext('2d') as CanvasRenderingContext2D
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT)

  function fillBand(color: string, top: number, height: number): void {
    context.fillStyle = color
    context.fillRect(0, top, PAGE.width, height)
  }
  fillBand(colors.card, 0, PAGE.height)
  fillBand(AVATAR_BACKGROUNDS.mint, 0, LETTERHEAD_HEIGHT)
  fillBand(colors.successFill, LETTERHEAD_HEIGHT, 5)

  for (const { text, x, y, size, isBold } of layOutSheet(sheet)) {
    context.font = `${isBold ? 'bold' : 'normal'} ${size}px Helvetica, Arial, sans-serif`
    context.fillStyle = isBold ? colors.heading : colors.text
    context.fillText(text, x, y)
  }
  return canvas.toDataURL('image/jpeg', 0.9)
}
