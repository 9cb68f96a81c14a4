import { normalizeNumerals } from '../../common/decimal'
import { memoizeByKey } from '../../common/memoize'
import { normalizeText } from '../../common/text'

/** Letters that Unicode does not decompose, as people type them on an English keyboard. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
}

/** Soft hyphen, Hebrew and Arabic vowel marks, tatweel, and invisible formatting characters. */
const IGNORED_PATTERN = /[\u0591-\u05bd\u064b-\u065f\ufe0f\u00ad\u0640\u200b-\u200f\u2060\ufeff]/
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g
const HIRAGANA_OFFSET = -0x60

/**
 * Folds the case, accents, width and numerals of one code point. The result can be empty or
 * several characters long.
 */
export const foldCharacter = memoizeByKey((character: string): string => {
  if (IGNORED_PATTERN.test(character)) return ''
  if (/\s/.test(character)) return ' '
  const folded = normalizeText(normalizeNumerals(character)).replace(KATAKANA_PATTERN, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_OFFSET),
  )
  return LETTER_REPLACEMENTS[folded] ?? folded
})

export function foldText(text: string): string {
  return Array.from(text, foldCharacter).join('')
}
