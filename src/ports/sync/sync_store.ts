import type { Share } from '@/domain/family/share'
import type { StoredRecord } from '@/domain/vault/vault_record'

/** What a device has already read. Only the store that returned it interprets it. */
export type SyncCursor = string

export interface PullResult {
  /** Well-formed revisions in no particular order, possibly several for one id. */
  records: StoredRecord[]
  cursor: SyncCursor
  /** True when `records` is everything that the server holds. */
  isComplete: boolean
  hasNewerFormat: boolean
  hasRejectedRecords: boolean
  needsCompaction: boolean
}

export interface RemoteFile {
  /** The vault file path that records refer to. */
  path: string
  sha256: string
  /** In bytes. Undefined when the server does not report sizes. */
  size?: number
}

export interface RemoteRecords {
  /** Returns what was pushed after `since`. Returns everything if the server has lost any of `since`. */
  pull(since?: SyncCursor): Promise<PullResult>
  /** Returns `since` advanced past the pushed records. */
  push(records: readonly StoredRecord[], since?: SyncCursor): Promise<SyncCursor>
  /** Rewrites what `cursor` covers without superseded revisions, and returns the cursor for that. */
  compact(cursor: SyncCursor): Promise<SyncCursor>
}

export interface RemoteFiles {
  listFiles(): Promise<RemoteFile[]>
  uploadFile(path: string, content: Uint8Array): Promise<void>
  /** Returns undefined when the file is absent or does not match its hash. */
  downloadFile(file: RemoteFile): Promise<Uint8Array | undefined>
  deleteFile(file: RemoteFile): Promise<void>
}

/** One vault in the user's cloud. Methods reject with `SyncError`; sharing also with `SetupError`. */
export interface SyncStore extends RemoteRecords, RemoteFiles {
  /** Returns undefined when the directory holds no vault. */
  readVaultId(): Promise<string | undefined>
  /** The only method that creates directories. It keeps any records and files that exist. */
  createVault(vaultId: string): Promise<void>
  invite(email: string): Promise<Share>
  /** Only the owner sees the shares; a member gets an empty list. */
  listShares(): Promise<Share[]>
  /** Does nothing when the share is absent. A member can remove their own. */
  removeShare(shareId: string): Promise<void>
}
