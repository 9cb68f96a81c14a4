import type { Identifier } from './identifiers'
import { createNameMatcher } from './name_matcher'
import { createNumberMatcher } from './number_matcher'
import { foldCharacter, foldText } from './text_folding'
import { findMatches, LETTER, type Matcher } from './text_patterns'

export const REDACTION_MARKER = '[removed]'

/** The upper bound keeps matching linear in a long word that has no "@". */
const ADDRESS_PART = `(?:${LETTER}|[\\d._%+'-]){1,64}`
const EMAIL_OR_LINK_PATTERN = new RegExp(
  [
    `(?:${ADDRESS_PART})?@${ADDRESS_PART}`,
    `${ADDRESS_PART} ?(?:@|[([]at[)\\]]) ?${ADDRESS_PART}\\.${LETTER}{2,}`,
    // Only a common top-level domain marks an address, because "at home.vomited" is none.
    `(?:${ADDRESS_PART} at )?${ADDRESS_PART}(?:\\.| dot )(?:com|net|org|co\\.[a-z]{2})\\b\\S*`,
    '(?:https?://|www\\.)\\S+',
  ].join('|'),
  'g',
)

/**
 * Returns a function that replaces `identifiers`, emails, links and long numbers with a marker.
 * The rest of the text stays as it was typed.
 */
export function createRedactor(identifiers: readonly Identifier[]): (text: string) => string {
  const matchers: Matcher[] = [
    createNameMatcher(identifiers.filter(({ kind }) => kind !== 'number')),
    createNumberMatcher(identifiers.flatMap(getNumbers)),
    (text) => findMatches(text, EMAIL_OR_LINK_PATTERN),
  ]
  return (text) => redactMatches(text, matchers)
}

/** An address has a street number and a postal code. A shorter number could be an age or a dose. */
function getNumbers({ kind, value }: Identifier): string[] {
  return kind === 'number' ? [value] : (value.match(/\d{4,}/g) ?? [])
}

function redactMatches(text: string, matchers: readonly Matcher[]): string {
  const foldedText = foldText(text)
  const isMatched = new Array<boolean>(foldedText.length).fill(false)
  for (const range of matchers.flatMap((matcher) => matcher(foldedText))) {
    isMatched.fill(true, range.start, range.start + range.text.length)
  }

  let result = ''
  let offset = 0
  let isRedacting = false
  for (const character of text) {
    const end = offset + foldCharacter(character).length
    const wasRedacting: boolean = isRedacting
    // A character that folds to nothing, such as an accent, belongs to the one before it.
    if (end > offset) isRedacting = isMatched.slice(offset, end).includes(true)
    if (!isRedacting) result += character
    else if (!wasRedacting) result += REDACTION_MARKER
    offset = end
  }
  return result
}
