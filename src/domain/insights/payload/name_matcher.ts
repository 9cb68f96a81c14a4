import type { Identifier } from './identifiers'
import { foldText } from './text_folding'
import {
  findMatches,
  findOccurrences,
  LETTER,
  removeSeparators,
  toSeparatedSource,
  UNSPACED_SCRIPTS,
  type Matcher,
} from './text_patterns'

const TITLES = ['dr', 'mr', 'mrs', 'ms', 'prof']
const CONNECTORS = new Set([...TITLES, 'and', 'at', 'for', 'in', 'of', 'on', 'the'])
/** These identify no clinic on their own, and a visit reason needs them. */
const GENERIC_ORGANIZATION_WORDS = new Set(
  `animal animals bird care cat center centre clinic dental dog emergency eye health home hospital
  insurance medical pet pets practice referral skin surgery urgent vet veterinary vets
  wellness`.split(/\s+/),
)

/** A shorter name matches only as a word, so that "Tom" leaves "stomach" alone. */
const MIN_EMBEDDED_NAME_LENGTH = 5
const POSSESSIVE = "(?:'?s)?"
const WORD_PATTERN = new RegExp(`${LETTER}+`, 'g')
const POSSESSIVE_WORD_PATTERN = new RegExp(`${LETTER}+(?:'s(?!${LETTER}))?`, 'g')
/** A name beside a title is removed whether or not the vault knows it. */
const TITLED_NAME_PATTERN = new RegExp(
  `\\b(?:(?:${TITLES.join('|')})[. ]+)+${LETTER}+(?:['-]${LETTER}+)*|[\\u3400-\\u9fff](?:医生|醫生|先生)`,
  'g',
)

/** Returns a matcher for each of `names` and for its parts. */
export function createNameMatcher(names: readonly Identifier[]): Matcher {
  const spellings = names.flatMap(getSpellings)
  const matchers = [
    createWordMatcher(spellings.flatMap(getNameWords)),
    ...spellings.map(({ value }) => createFullNameMatcher(foldText(value).trim())),
  ]
  const fragments = spellings.flatMap(({ value }) => getUnspacedFragments(value))
  return (text) => [
    ...matchers.flatMap((matcher) => matcher(text)),
    ...fragments.flatMap((fragment) => findOccurrences(text, fragment)),
    ...findMatches(text, TITLED_NAME_PATTERN),
  ]
}

/** "Müller" is also typed as "Mueller". */
function getSpellings({ kind, value }: Identifier): Identifier[] {
  const composed = value.normalize('NFKC')
  const expanded = composed.replace(/[äöüø]/gi, '$&e').replace(/å/gi, 'aa')
  return [...new Set([composed, expanded])].map((spelling) => ({ kind, value: spelling }))
}

function createFullNameMatcher(foldedName: string): Matcher {
  const characters = removeSeparators(foldedName)
  // The name is an emoji, or is in a script that `text_patterns` does not list.
  if (!characters) return (text) => (foldedName ? findOccurrences(text, foldedName) : [])

  const source = `(?<!${LETTER})${toSeparatedSource(characters)}${POSSESSIVE}(?!${LETTER})`
  const pattern = new RegExp(source, 'g')
  return (text) => findMatches(text, pattern)
}

function getNameWords({ kind, value }: Identifier): string[] {
  const foldedName = foldText(value)
  // "O'Neil" gives both "neil" and "oneil".
  return findMatches(`${foldedName} ${foldedName.replace(/['-]/g, '')}`, WORD_PATTERN)
    .map(({ text }) => text)
    .filter((word) => word.length > 1 && !CONNECTORS.has(word))
    .filter((word) => kind !== 'organization' || !GENERIC_ORGANIZATION_WORDS.has(word))
}

/** Matches a word that contains a long name word, or that joins short ones, as "DrLee" does. */
function createWordMatcher(nameWords: readonly string[]): Matcher {
  const words = [...new Set(nameWords)]
  if (words.length === 0) return () => []
  const longWords = words.filter((word) => word.length >= MIN_EMBEDDED_NAME_LENGTH)
  const joinedWords = `^(?:${TITLES.join('|')})?(?:${words.join('|')}){1,3}${POSSESSIVE}$`
  // A Cyrillic name changes its ending with its grammatical case: "Пушок" becomes "Пушка".
  const stems = words
    .filter((word) => /^[а-я]{4}/.test(word))
    .map((word) => word.slice(0, Math.max(3, word.length - 2)))
  const inflectedWords = stems.map((stem) => `^${stem}${LETTER}{1,4}$`)
  const pattern = new RegExp([joinedWords, ...longWords, ...inflectedWords].join('|'))
  return (text) =>
    findMatches(text, POSSESSIVE_WORD_PATTERN).filter((word) => pattern.test(word.text))
}

/** Nothing marks the parts of "山田太郎", so every short fragment of it counts as one. */
function getUnspacedFragments(name: string): string[] {
  return UNSPACED_SCRIPTS.flatMap(({ ranges, fragmentLength }) =>
    findMatches(name, new RegExp(`[${ranges}]+`, 'g')).flatMap(({ text }) =>
      Array.from({ length: Math.max(1, text.length - fragmentLength + 1) }, (_, start) =>
        foldText(text.slice(start, start + fragmentLength)),
      ),
    ),
  ).filter(Boolean)
}
