import { usePorts } from './app_context'

/** Returns the URI of a record's file, or undefined when the file is not on this device. */
export function useVaultFileUri(path: string | undefined): string | undefined {
  const { documentFiles } = usePorts()
  return path && documentFiles.exists(path) ? documentFiles.getUri(path) : undefined
}
