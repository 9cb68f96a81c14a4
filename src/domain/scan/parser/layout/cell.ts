import { normalizeText } from '../../../common/text'
import type { FieldSource } from '../../parsed_scan'

interface HorizontalRange {
  left: number
  right: number
}

export interface Bounds extends HorizontalRange {
  top: number
  bottom: number
}

export interface Word extends Bounds {
  text: string
  /** Whether the OCR confidence of the word's line needs no flag. */
  isClear: boolean
  source: FieldSource
}

/** Words that read as a unit: a table cell, a label with its value, or a sentence. */
export interface Cell extends Bounds {
  words: readonly Word[]
  text: string
  /** `text` in lower case and without accents. An index means the same in both. */
  foldedText: string
}

export function createCell(words: readonly Word[]): Cell {
  const text = words.map((word) => word.text).join(' ')
  return { ...getBounds(words), words, text, foldedText: foldText(text) }
}

/** Like `normalizeText`, but keeps the index of every character. */
export function foldText(text: string): string {
  return text
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[“”„]/g, '"')
    .replace(/[^ -~]/g, (character) => normalizeText(character)[0] ?? ' ')
    .toLowerCase()
}

export function getBounds(parts: readonly Bounds[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity }
  for (const { left, right, top, bottom } of parts) {
    bounds.left = Math.min(bounds.left, left)
    bounds.right = Math.max(bounds.right, right)
    bounds.top = Math.min(bounds.top, top)
    bounds.bottom = Math.max(bounds.bottom, bottom)
  }
  return bounds
}

/** Returns the shared width. A negative result is the width of the gap between the ranges. */
export function getOverlap(first: HorizontalRange, second: HorizontalRange): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left)
}

export function getCharacterWidth({ left, right, text }: Word | Cell): number {
  return (right - left) / text.length
}
