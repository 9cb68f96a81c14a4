import { memoizeByReference } from '../../../common/memoize'
import { DATE_PATTERN } from '../values/value_patterns'
import { ABBREVIATION, CONNECTIVE_ENDING, SENTENCE_WORD } from '../vocabulary/grammar'
import { concatPatterns, findMatches } from '../vocabulary/term_pattern'
import { createCell, getOverlap, type Cell, type Word } from './cell'
import type { CellGrid } from './cell_grid'

const STARTS_WITH_WHOLE_DATE = concatPatterns(/^(?=\d)/, DATE_PATTERN)
const MIN_SENTENCE_WORD_COUNT = 4
const MAX_PARAGRAPH_WORD_COUNT = 200
/** Each name and value searches its whole cell, so the work grows with the square of its length. */
const MAX_SENTENCE_WORD_COUNT = 60
const MAX_LINE_GAP_IN_LINE_HEIGHTS = 2.5

/** Rejoins text that wraps or has fill-in gaps, then gives each sentence a row of its own. */
export function reflowSentences(grid: CellGrid, lineHeight: number): CellGrid {
  const rows = grid.map(joinFillIns)
  rows.forEach((cells, rowIndex) => {
    rows[rowIndex] = cells.map((cell) => takeParagraph(cell, rows, rowIndex + 1, lineHeight))
  })
  return rows.filter((cells) => cells.length > 0).flatMap(splitRow)
}

export const isSentence = memoizeByReference(
  ({ words, foldedText }: Cell): boolean =>
    words.length >= MIN_SENTENCE_WORD_COUNT && SENTENCE_WORD.test(foldedText),
)

/** Joins "was vaccinated against", "Rabies", "on" and "4 May 2026". */
function joinFillIns(cells: readonly Cell[]): Cell[] {
  const joinedRow = createCell(cells.flatMap((cell) => cell.words))
  const hasFillIn = cells
    .slice(0, -1)
    .some(
      (cell) => CONNECTIVE_ENDING.test(cell.text) && (isSentence(cell) || startsLowerCase(cell)),
    )
  return hasFillIn ? [joinedRow] : [...cells]
}

/** Returns `cell` with the lines that continue it, which are removed from `rows`. */
function takeParagraph(cell: Cell, rows: Cell[][], startIndex: number, lineHeight: number): Cell {
  let paragraph = cell
  for (let index = startIndex; paragraph.words.length < MAX_PARAGRAPH_WORD_COUNT; index++) {
    const cells = rows[index]
    const maxTop = paragraph.bottom + lineHeight * MAX_LINE_GAP_IN_LINE_HEIGHTS
    if (!cells || cells.some(({ top }) => top > maxTop)) break

    const [next, ...others] = cells.filter((candidate) => getOverlap(candidate, cell) > 0)
    if (!next) continue
    if (others.length > 0 || !isContinuation(paragraph, next, cells.length)) break
    paragraph = createCell([...paragraph.words, ...next.words])
    cells.splice(cells.indexOf(next), 1)
  }
  return paragraph
}

function isContinuation(paragraph: Cell, next: Cell, nextRowCellCount: number): boolean {
  if (isDateWrapped(paragraph, next)) return true
  if (paragraph.words.length < MIN_SENTENCE_WORD_COUNT) return false
  if (endsSentence(paragraph.text) || paragraph.text.endsWith(':')) return false
  if (!isSentence(paragraph) && nextRowCellCount > 1) return false
  if (CONNECTIVE_ENDING.test(paragraph.foldedText) || startsLowerCase(next)) return true

  const isField = /^[^:]{1,25}:/.test(next.text)
  const fillsLine = paragraph.right - paragraph.left > (next.right - next.left) * 0.8
  const isProse = isSentence(next) || /\.( |$)/.test(next.text)
  return isSentence(paragraph) && fillsLine && isProse && !isField
}

function isDateWrapped({ foldedText }: Cell, next: Cell): boolean {
  if (!/\d/.test(next.foldedText) || STARTS_WITH_WHOLE_DATE.test(next.foldedText)) return false
  return findMatches(`${foldedText} ${next.foldedText}`, DATE_PATTERN).some(
    (match) => match.index < foldedText.length && match.index + match[0].length > foldedText.length,
  )
}

/** One letter is not enough: OCR reads a bullet as "e" or "o". */
function startsLowerCase({ text }: Cell): boolean {
  return /^\(?[a-z]{2}/.test(text)
}

function endsSentence(text: string): boolean {
  return /[.!?]$/.test(text) && !ABBREVIATION.test(text.toLowerCase())
}

/** The first sentence of each cell stays in the row. */
function splitRow(cells: readonly Cell[]): Cell[][] {
  const sentencesByCell = cells.map(splitSentences)
  const laterSentences = sentencesByCell.flatMap((sentences) => sentences.slice(1))
  return [
    sentencesByCell.flatMap((sentences) => sentences.slice(0, 1)),
    ...laterSentences.map((sentence) => [sentence]),
  ]
}

function splitSentences(cell: Cell): Cell[] {
  if (cell.words.length <= MIN_SENTENCE_WORD_COUNT) return [cell]
  const sentences: Word[][] = []
  cell.words.forEach((word, index) => {
    const previous = cell.words[index - 1]?.text ?? ''
    const followsListNumber = index === 1 && /^[\dIVXil.]+$/.test(previous)
    const startsSentence = endsSentence(previous) && /^[A-Z]/.test(word.text) && !followsListNumber
    const isFull = sentences[sentences.length - 1]?.length === MAX_SENTENCE_WORD_COUNT
    if (index === 0 || startsSentence || isFull) sentences.push([])
    sentences[sentences.length - 1]?.push(word)
  })
  return sentences.map((words) => ({ ...createCell(words), left: cell.left }))
}
