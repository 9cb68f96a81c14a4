import { JPEG_MIME } from '@/domain/documents/document'
import type { FileStore } from '@/ports/device/file_store'

/** Returns a stored JPEG as a data URI, or undefined when it is not on this device. */
export async function readImageDataUri(
  documentFiles: FileStore,
  path: string | undefined,
): Promise<string | undefined> {
  if (!path || !documentFiles.exists(path)) return undefined
  return `data:${JPEG_MIME};base64,${await documentFiles.readBase64(path)}`
}
