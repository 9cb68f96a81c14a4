import type { OcrBox, OcrLine } from '../../ocr_line'
import { getMedian } from './statistics'

/** An OCR line with its box in corrected page coordinates. `line.box` stays in the image's. */
export interface PositionedLine {
  line: OcrLine
  box: OcrBox
}

/** A line with fewer characters can be taller than wide on an upright page. */
const MIN_WIDE_LINE_LENGTH = 6
const DECISIVE_RATIO = 2
const DECISIVE_MARGIN = 3

/** Undoes quarter turns: phone OCR reads a sideways page, and reports its boxes sideways. */
export function orientLines(lines: readonly OcrLine[]): PositionedLine[] {
  const original = lines.map((line) => ({ line, box: line.box }))
  const wasSideways = isSideways(lines)
  const horizontal = wasSideways ? original.map(rotateQuarterTurn) : original
  const inverted = horizontal.map(rotateQuarterTurn).map(rotateQuarterTurn)

  // Text aligns on its left edge. Without that evidence, a horizontal page is presumed upright.
  const counts = [countLeftAligned(horizontal), countLeftAligned(inverted)] as const
  const likely = counts[0] < counts[1] ? inverted : horizontal
  if (Math.max(...counts) >= Math.min(...counts) * DECISIVE_RATIO + DECISIVE_MARGIN) return likely
  return wasSideways ? likely.map(removeConfidence) : horizontal
}

/** Causes every field that is read from the line to be flagged. */
function removeConfidence({ line, box }: PositionedLine): PositionedLine {
  return { line: { ...line, confidence: 0 }, box }
}

function isSideways(lines: readonly OcrLine[]): boolean {
  const longLines = lines.filter(({ text }) => text.length >= MIN_WIDE_LINE_LENGTH)
  return getMedian(longLines.map(({ box }) => box.height / box.width)) > 1
}

function rotateQuarterTurn({ line, box }: PositionedLine): PositionedLine {
  const { x, y, width, height } = box
  return { line, box: { x: 1 - y - height, y: x, width: height, height: width } }
}

/** Counts the lines that share their left edge, but not their right edge, with the line below. */
function countLeftAligned(lines: readonly PositionedLine[]): number {
  const tolerance = getMedian(lines.map(({ line, box }) => box.width / line.text.length))
  const boxes = lines.map(({ box }) => box).sort((upper, lower) => upper.y - lower.y)
  return boxes.filter(({ x, y, width }) => {
    const below = boxes.find((box) => box.y > y && box.x < x + width && x < box.x + box.width)
    if (!below) return false
    const rightOffset = below.x + below.width - x - width
    return Math.abs(below.x - x) < tolerance && Math.abs(rightOffset) > tolerance
  }).length
}
