import { findMaximum } from '../common/collections'
import type { OcrBox, OcrLine, OcrPage } from './ocr_line'

const ROTATIONS = [0, 90, 180, 270] as const

/** Clockwise degrees from upright. */
export type Rotation = (typeof ROTATIONS)[number]

interface AngledOcrLine extends OcrLine {
  /** The direction of reading, in clockwise degrees from left-to-right. */
  angle: number
}

/** The boxes of `lines` refer to the image after a counterclockwise rotation by `rotation`. */
export interface UprightOcrPage extends OcrPage {
  rotation: Rotation
}

/** Rotates the boxes of `lines` so that most of the text is upright. */
export function toUprightPage(lines: readonly AngledOcrLine[]): UprightOcrPage {
  function countCharacters(rotation: Rotation): number {
    return lines
      .filter(({ angle }) => (Math.round(angle / 90) * 90 + 360) % 360 === rotation)
      .reduce((sum, { text }) => sum + text.length, 0)
  }

  const rotation =
    findMaximum(ROTATIONS, (left, right) => countCharacters(left) - countCharacters(right)) ?? 0
  return {
    rotation,
    lines: lines.map(({ text, confidence, box }) => ({
      text,
      confidence,
      box: rotateCounterclockwise(box, rotation),
    })),
  }
}

function rotateCounterclockwise(box: OcrBox, degrees: number): OcrBox {
  if (degrees === 0) return box
  const rotatedBox = { x: box.y, y: 1 - box.x - box.width, width: box.height, height: box.width }
  return rotateCounterclockwise(rotatedBox, degrees - 90)
}
