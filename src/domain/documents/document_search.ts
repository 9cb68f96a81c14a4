import { createSearchPredicate, normalizeText } from '../common/text'
import { DOCUMENT_TAG_LABELS, type DocumentTag, type PetDocument } from './document'

export interface DocumentFilter {
  tag: DocumentTag | 'all'
  query: string
}

/** A document's OCR text, normalized once so that a keystroke only compares strings. */
export interface SearchableText {
  original: string
  normalized: string
}

export function createSearchableText(original: string): SearchableText {
  return { original, normalized: normalizeText(original) }
}

/** Keeps the documents of `tag` whose title, tag and OCR text contain every word of `query`. */
export function filterDocuments(
  documents: readonly PetDocument[],
  { tag, query }: DocumentFilter,
  textsById: ReadonlyMap<string, SearchableText>,
): PetDocument[] {
  const taggedDocuments = documents.filter((document) => tag === 'all' || document.tag === tag)
  if (query.trim() === '') return taggedDocuments

  const matchesQuery = createSearchPredicate(query)
  return taggedDocuments.filter((document) => {
    const heading = normalizeText(`${document.title} ${DOCUMENT_TAG_LABELS[document.tag]}`)
    return matchesQuery(`${heading} ${textsById.get(document.id)?.normalized ?? ''}`)
  })
}

/** Returns the first line of `text` with a word of `query` that `title` lacks. */
export function findMatchingLine(text: string, title: string, query: string): string | undefined {
  const word = normalizeText(query)
    .split(' ')
    .find((candidate) => !normalizeText(title).includes(candidate))
  if (!word) return undefined
  return text.split('\n').find((line) => normalizeText(line).includes(word))
}
