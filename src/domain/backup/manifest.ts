import { array, number, object, string, type InferType } from 'yup'
import { isVaultFilePath } from '../vault/vault_files'
import { BackupError } from './backup_error'

const BACKUP_FORMAT_VERSION = 1
const BATCH_NAME_PATTERN = /^records\/\d+\.json$/

export const MANIFEST_NAME = 'tailkeep-backup.json'
/** Applies to the records and files, after decompression. */
export const MAX_BACKUP_BYTES = 2_000_000_000

const entrySchema = object({
  name: string()
    .required()
    .test((name) => isBatchName(name) || isVaultFilePath(name)),
  size: number().required().integer().min(0),
  digest: string().required(),
})

const manifestSchema = object({
  formatVersion: number().required().oneOf([BACKUP_FORMAT_VERSION]),
  createdAt: number()
    .required()
    .min(0)
    .max(Date.UTC(9999, 0, 1)),
  entries: array(entrySchema.required()).required(),
})

export type ManifestEntry = InferType<typeof entrySchema>
export type Manifest = InferType<typeof manifestSchema>

export function getBatchName(index: number): string {
  return `records/${index + 1}.json`
}

export function isBatchName(name: string): boolean {
  return BATCH_NAME_PATTERN.test(name)
}

export function getTotalSize(entries: readonly { size: number }[]): number {
  return entries.reduce((total, { size }) => total + size, 0)
}

export function assertWithinSizeLimit(size: number): void {
  if (size <= MAX_BACKUP_BYTES) return
  throw new BackupError('tooLarge', `Backup has ${size} bytes; the limit is ${MAX_BACKUP_BYTES}`)
}

export function serializeManifest(content: Omit<Manifest, 'formatVersion'>): string {
  return JSON.stringify({ formatVersion: BACKUP_FORMAT_VERSION, ...content })
}

export function parseManifest(json: string): Manifest {
  try {
    const value: Partial<Manifest> | null = JSON.parse(json)
    assertSupportedVersion(value?.formatVersion)
    return manifestSchema.validateSync(value, { strict: true })
  } catch (error) {
    if (error instanceof BackupError) throw error
    throw new BackupError('corrupt', `Manifest is invalid: ${String(error)}`)
  }
}

/** Runs before validation, because a newer manifest can have any shape. */
function assertSupportedVersion(formatVersion: unknown): void {
  if (typeof formatVersion !== 'number' || formatVersion <= BACKUP_FORMAT_VERSION) return
  throw new BackupError(
    'newerFormat',
    `Manifest has formatVersion ${formatVersion}; expected ${BACKUP_FORMAT_VERSION}`,
  )
}
