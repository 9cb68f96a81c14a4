import type { FileStore } from '@/ports/device/file_store'

/** Returns a stored JPEG as a data URI, or undefined when it is not on this device. */
export async function readImageDataUri(
  documentFiles: FileStore,
  path: string | undefined,
): Promise<string | undefined> {
  if (!path || !documentFiles.exists(path)) return undefined
  return `data:image/jpeg;base64,${await documentFiles.readBase64(path)}`
}
