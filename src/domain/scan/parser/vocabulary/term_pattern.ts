import { memoizeByReference } from '../../../common/memoize'

/** The first rule whose pattern matches decides. */
export type ClassificationRules<Kind> = readonly (readonly [Kind, RegExp])[]

function splitTerms(termList: string): string[] {
  return termList.split(',').flatMap((term) => term.trim() || [])
}

/**
 * Compiles comma-separated terms into a pattern that finds one as whole words in folded text,
 * longest first. In a term, `*` is any ending, `?` makes the previous letter optional, and a space
 * is up to three separators or none, so that `d o b` matches "dob" and "d.o.b".
 */
export function compileTerms(...termLists: string[]): RegExp {
  const alternatives = termLists
    .flatMap(splitTerms)
    .sort((left, right) => right.length - left.length)
    .map((term) =>
      term.replace(/\d$/, '$&(?!\\d)').replace(/\*/g, '[a-z]*').replace(/\s+/g, '[^a-z\\d|]{0,3}'),
    )
  return new RegExp(`\\b(?:${alternatives.join('|')})(?![a-z])`)
}

/** Returns a pattern that matches each of `parts` in turn. */
export function concatPatterns(...parts: RegExp[]): RegExp {
  return new RegExp(parts.map(({ source }) => `(?:${source})`).join(''))
}

/** Returns a pattern that matches any of `alternatives`, preferring the earlier. */
export function unionPatterns(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'))
}

const getGlobalPattern = memoizeByReference((pattern: RegExp) => new RegExp(pattern.source, 'g'))

/** `matchAll` compiles its pattern again on each call in Hermes. `pattern` must be a constant. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const globalPattern = getGlobalPattern(pattern)
  const matches: RegExpExecArray[] = []
  globalPattern.lastIndex = 0
  for (let match = globalPattern.exec(text); match?.[0]; match = globalPattern.exec(text)) {
    matches.push(match)
  }
  return matches
}

export function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(getGlobalPattern(pattern), ' ')
}

export function classifyText<Kind>(
  text: string,
  rules: ClassificationRules<Kind>,
): Kind | undefined {
  return rules.find(([, pattern]) => pattern.test(text))?.[0]
}
