import { compareStrings } from '../../../common/collections'
import type { OcrLine, OcrPage } from '../../ocr_line'
import { buildCellGrid } from './cell_grid'
import { deskewLines } from './deskew'
import { buildRows, type Row } from './rows'
import { reflowSentences } from './sentences'
import { getMedian } from './statistics'

export interface PageLayout {
  rows: readonly Row[]
  /** The median height of the text, which is the unit of vertical distances. */
  lineHeight: number
}

/** Vision's lowest confidence for real text. Below it are logos and signatures. */
const MIN_TEXT_CONFIDENCE = 0.3
/** No printed line is longer. The limit bounds the work on each row. */
const MAX_LINE_LENGTH = 250

/** `page` must be upright within about 10 degrees, as `toUprightPage` returns it. */
export function buildPageLayout(page: OcrPage, pageIndex: number): PageLayout {
  const textLines = page.lines.filter(isText).sort(compareLines)
  const lines = deskewLines(textLines)
  const lineHeight = getMedian(lines.map(({ box }) => box.height))
  const grid = reflowSentences(buildCellGrid(lines, lineHeight, pageIndex), lineHeight)
  return { rows: buildRows(grid, lineHeight), lineHeight }
}

function isText({ text, confidence, box }: OcrLine): boolean {
  const { x, y, width, height } = box
  if (!Number.isFinite(x + y + width + height) || width <= 0 || height <= 0) return false
  if (text.length > MAX_LINE_LENGTH || !/[^\s!-/:-@[-`{-~\u2010-\u2027]/.test(text)) return false
  return confidence >= MIN_TEXT_CONFIDENCE || /\d{3}|\d\/\d/.test(text)
}

/** A total order, so that the engine's order of lines cannot break a tie in a later stage. */
function compareLines(first: OcrLine, second: OcrLine): number {
  return (
    compareStrings(first.text, second.text) ||
    first.box.y - second.box.y ||
    first.box.x - second.box.x
  )
}
