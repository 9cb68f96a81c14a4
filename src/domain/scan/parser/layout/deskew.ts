import type { OcrBox, OcrLine } from '../../ocr_line'
import { findBest, getMedian } from './statistics'

/** An OCR line with its box in corrected page coordinates. `line.box` stays in the image's. */
export interface PositionedLine {
  line: OcrLine
  box: OcrBox
}

/** A row at `y` has the slope `slope + perspective * (y - originY)`. */
interface Skew {
  slope: number
  perspective: number
  originX: number
  originY: number
}

const SLOPE_STEP = 0.003
const SLOPE_SEARCH_RADIUS = 0.06
/** A long line is also taller because it is more likely to have both ascenders and descenders. */
const SLOPE_MAGNITUDE_BIAS = 0.015
const PERSPECTIVE_STEP = 0.01
const MAX_PERSPECTIVE = 0.04
const SHEAR_STEP = 0.006
const MAX_SHEAR = 0.24
const MIN_TEXT_HEIGHT_RATIO = 0.15

/** Returns `lines` with the boxes that they would have in a straight photo. */
export function deskewLines(lines: readonly OcrLine[]): PositionedLine[] {
  const boxes = lines.map(({ box }) => box)
  const characterWidth = getMedian(lines.map(({ text, box }) => box.width / text.length))
  const shear = estimateShear(boxes, characterWidth / 2)
  const skew = estimateSkew(boxes, estimateSlopeMagnitude(lines), shear)

  return lines.map((line) => {
    const { box } = line
    const height = getTextHeight(box, skew.slope)
    const middle = getLevelMiddle(box, skew)
    const x = box.x - shear * (middle - skew.originY)
    return { line, box: { x, y: middle - height / 2, width: box.width, height } }
  })
}

/** Returns the horizontal drift per unit of `y` that best aligns the left edges. */
function estimateShear(boxes: readonly OcrBox[], tolerance: number): number {
  const scoreShear = (shear: number): number =>
    scoreAlignment(
      boxes,
      (box) => box.x - shear * (box.y + box.height / 2),
      () => 1,
      tolerance,
    )
  return findBest(listOffsets(MAX_SHEAR, SHEAR_STEP), scoreShear) ?? 0
}

/** A tilted line's box grows taller with each character, by the slope in character widths. */
function estimateSlopeMagnitude(lines: readonly OcrLine[]): number {
  const samples = lines
    .map(({ text, box }) => ({
      length: text.length,
      height: (box.height * text.length) / box.width,
    }))
    .sort((left, right) => left.length - right.length)
  const longSamples = samples.slice(-Math.min(Math.ceil(samples.length / 4), 8))
  const slopes = longSamples.flatMap((long) =>
    samples
      .filter((short) => short.length < long.length * 0.7)
      .map((short) => (long.height - short.height) / (long.length - short.length)),
  )
  return Math.max(getMedian(slopes) - SLOPE_MAGNITUDE_BIAS, 0)
}

/**
 * A table also aligns when each column is off by one row. `magnitude` breaks that tie, as does
 * `shear`, whose sign is opposite to the slope's in a rotation.
 */
function estimateSkew(boxes: readonly OcrBox[], magnitude: number, shear: number): Skew {
  const tolerance = getMedian(boxes.map((box) => getTextHeight(box, magnitude))) / 2
  const level: Skew = {
    slope: 0,
    perspective: 0,
    originX: getMedian(boxes.map((box) => box.x + box.width / 2)),
    originY: getMedian(boxes.map((box) => box.y)),
  }
  const scoreSkew = (skew: Skew): number => {
    const getMiddle = (box: OcrBox): number => getLevelMiddle(box, skew)
    const alignment = scoreAlignment(boxes, getMiddle, getRowPairWeight, tolerance)
    const deviation = (Math.abs(skew.slope) - magnitude) / SLOPE_SEARCH_RADIUS
    const rotationBonus = Math.sign(skew.slope) === -Math.sign(shear) ? 1 : 0
    const perspectivePenalty = Math.abs(skew.perspective) / MAX_PERSPECTIVE
    return alignment + rotationBonus - 3 * deviation ** 2 - perspectivePenalty
  }

  const slopes = listOffsets(SLOPE_SEARCH_RADIUS, SLOPE_STEP)
    .map((offset) => magnitude + offset)
    .flatMap((slope) => (slope > 0 ? [slope, -slope] : []))
  const rotations = [level, ...slopes.map((slope) => ({ ...level, slope }))]
  const rotation = findBest(rotations, scoreSkew) ?? level
  const perspectives = listOffsets(MAX_PERSPECTIVE, PERSPECTIVE_STEP)
  const skews = perspectives.map((perspective) => ({ ...rotation, perspective }))
  return findBest(skews, scoreSkew) ?? rotation
}

/** Boxes that overlap horizontally cannot be in one row. */
function getRowPairWeight(first: OcrBox, second: OcrBox): number {
  return first.x < second.x + second.width && second.x < first.x + first.width ? -1 : 1
}

/** Sums the weights of the pairs of boxes whose positions are within `tolerance`, by closeness. */
function scoreAlignment(
  boxes: readonly OcrBox[],
  getPosition: (box: OcrBox) => number,
  getWeight: (first: OcrBox, second: OcrBox) => number,
  tolerance: number,
): number {
  const points = boxes
    .map((box) => ({ box, position: getPosition(box) }))
    .sort((left, right) => left.position - right.position)
  let score = 0
  points.forEach((point, index) => {
    for (let otherIndex = index + 1; ; otherIndex++) {
      const other = points[otherIndex]
      if (!other || other.position - point.position >= tolerance) break
      score += getWeight(point.box, other.box) * (1 - (other.position - point.position) / tolerance)
    }
  })
  return score
}

function getLevelMiddle(box: OcrBox, { slope, perspective, originX, originY }: Skew): number {
  const middle = box.y + box.height / 2
  return middle - (slope + perspective * (middle - originY)) * (box.x + box.width / 2 - originX)
}

function getTextHeight({ width, height }: OcrBox, slope: number): number {
  return Math.max(height - Math.abs(slope) * width, height * MIN_TEXT_HEIGHT_RATIO)
}

/** Returns 0, `step`, `-step`, `2 * step` and so on up to `radius`. */
function listOffsets(radius: number, step: number): number[] {
  const offsets = Array.from(
    { length: Math.round(radius / step) },
    (_, index) => (index + 1) * step,
  )
  return [0, ...offsets.flatMap((offset) => [offset, -offset])]
}
