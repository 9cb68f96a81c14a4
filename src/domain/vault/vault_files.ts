import type { PetDocument } from '../documents/document'
import type { Pet } from '../pets/pet'
import type { StoredRecord } from './vault_record'

const FILE_PATH_PATTERN = /^files\/[\w-]{1,100}\.[a-z0-9]{1,8}$/

/**
 * Returns a path relative to the documents directory, whose absolute location changes when iOS
 * updates the app. A vault file is immutable: new content gets a new `fileId`.
 */
export function createVaultFilePath(fileId: string, extension: string): string {
  return `files/${fileId}.${extension}`
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1)
}

export function isVaultFilePath(value: unknown): value is string {
  return typeof value === 'string' && FILE_PATH_PATTERN.test(value)
}

/** Returns the paths of the files that `record` owns. */
export function getFilePaths(record: StoredRecord): string[] {
  if (record.type === 'pet') return [(record as Partial<Pet>).photoPath].filter(isVaultFilePath)
  if (record.type !== 'document') return []
  const { filePath, extraPagePaths = [], ocrTextPath } = record as Partial<PetDocument>
  return [filePath, ...extraPagePaths, ocrTextPath].filter(isVaultFilePath)
}
