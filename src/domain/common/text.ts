/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Returns the trimmed `text`, or undefined when it is blank. */
export function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined
}

/** Folds case, accents, typographic apostrophes and spacing, so that typed text compares equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .toLowerCase()
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(' ')
  return (normalizedText) => words.every((word) => normalizedText.includes(word))
}
