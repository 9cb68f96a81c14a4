import { useCallback } from 'react'
import type { PetDocument } from '@/domain/documents/document'
import type { SearchableText } from '@/domain/documents/document_search'
import { useServices } from './app_context'
import { useAsyncValue } from './use_async_value'

type TextsById = ReadonlyMap<string, SearchableText>

const NO_TEXTS: TextsById = new Map()

interface DocumentTextsResult {
  status: 'loading' | 'loaded' | 'failed'
  /** Empty unless `status` is `loaded`. */
  textsById: TextsById
}

/** Reads the OCR text files of `documents`, but only once `isEnabled` is true. */
export function useDocumentTexts(
  documents: readonly PetDocument[],
  isEnabled: boolean,
): DocumentTextsResult {
  const { readTexts } = useServices().documents
  const texts = useAsyncValue(
    useCallback(
      async () => (isEnabled ? readTexts(documents) : NO_TEXTS),
      [readTexts, documents, isEnabled],
    ),
  )
  return { status: texts.status, textsById: texts.status === 'loaded' ? texts.value : NO_TEXTS }
}
