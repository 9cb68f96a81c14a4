import { useStore } from 'zustand'
import { usePorts, useServices } from './app_context'

/** Returns the URI of a record's file, or undefined until sync has downloaded the file. */
export function useVaultFileUri(path: string | undefined): string | undefined {
  const { documentFiles } = usePorts()
  return useStore(useServices().sync.missingFilesStore, () =>
    path && documentFiles.exists(path) ? documentFiles.getUri(path) : undefined,
  )
}
