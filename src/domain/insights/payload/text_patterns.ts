// Regular expression sources over folded text. They list code point ranges because older
// releases of Hermes lack Unicode property escapes.

/** Latin, Greek, Cyrillic, Armenian, Indic, Georgian and Ethiopic letters. */
const SPACED_RANGES =
  'a-z\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u0587\\u0900-\\u0963\\u0970-\\u0dff\\u10a0-\\u10ff\\u1200-\\u135f'

/**
 * Scripts in which a name touches the words around it, each with the length of the shortest
 * fragment that can be part of a name.
 */
export const UNSPACED_SCRIPTS = [
  { name: 'Han', ranges: '\\u3005\\u3400-\\u9fff', fragmentLength: 2 },
  { name: 'Hangul', ranges: '\\u1100-\\u11ff\\uac00-\\ud7a3', fragmentLength: 2 },
  { name: 'Kana', ranges: '\\u3041-\\u30fa\\u30fc', fragmentLength: 3 },
  { name: 'Hebrew and Arabic', ranges: '\\u05d0-\\u05ea\\u0620-\\u06d3', fragmentLength: 4 },
  { name: 'Southeast Asian', ranges: '\\u0e01-\\u109f\\u1780-\\u17d3', fragmentLength: 4 },
]

const UNSPACED_RANGES = UNSPACED_SCRIPTS.map(({ ranges }) => ranges).join('')

/** A letter of a script that puts spaces between words. */
export const LETTER = `[${SPACED_RANGES}]`
export const SEPARATOR = `[^\\d${SPACED_RANGES}${UNSPACED_RANGES}]`

const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g')

interface TextRange {
  start: number
  text: string
}

export type Matcher = (foldedText: string) => TextRange[]

export function findMatches(text: string, globalPattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(globalPattern), (match) => ({
    start: match.index,
    text: match[0],
  }))
}

export function findOccurrences(text: string, fragment: string): TextRange[] {
  const ranges: TextRange[] = []
  for (let start = text.indexOf(fragment); start >= 0; start = text.indexOf(fragment, start + 1)) {
    ranges.push({ start, text: fragment })
  }
  return ranges
}

export function removeSeparators(foldedText: string): string {
  return foldedText.replace(SEPARATOR_PATTERN, '')
}

/** Returns a source that matches `characters` with any separators, or none, between them. */
export function toSeparatedSource(characters: string): string {
  return [...characters].join(`${SEPARATOR}*`)
}
