import { useStore } from 'zustand'
import { getContentPaths, type PetDocument } from '@/domain/documents/document'
import { usePorts, useServices } from './app_context'

/** Returns the URI of each of the document's pages, or none until all are on this device. */
export function useDocumentUris(document: PetDocument): string[] {
  const { documentFiles } = usePorts()
  const paths = getContentPaths(document)
  const isDownloaded = useStore(useServices().sync.missingFilesStore, () =>
    paths.every((path) => documentFiles.exists(path)),
  )
  return isDownloaded ? paths.map((path) => documentFiles.getUri(path)) : []
}
