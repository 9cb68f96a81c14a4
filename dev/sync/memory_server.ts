import type { CloudDrive } from '@/adapters/sync/cloud_drive'
import type { ShareApi } from '@/adapters/sync/ocs_share_api'
import type { Share } from '@/domain/family/share'
import { SetupError, SyncError } from '@/domain/sync/sync_error'
import { findTestUser, getDisplayName } from './test_logins'

interface StoredShare {
  shareId: string
  ownerId: string
  userId: string
  /** The key of the shared directory. */
  key: string
  /** Where the directory appears for `userId`. */
  mountPath: string
}

/** A cloud server's files and shares. Keys have the form `<userId>/<path>`. */
export class MemoryServer {
  files = new Map<string, Uint8Array>()
  directories = new Set<string>()
  shares: StoredShare[] = []
  nextShareId = 1

  openDrive(userId: string): CloudDrive {
    const getKey = (path: string): string => this.resolvePath(userId, path)
    return {
      listDirectory: async (path) => {
        const directory = getKey(path)
        this.assertDirectoryExists(directory)
        return [...this.files]
          .filter(([key]) => getParent(key) === directory)
          .map(([key, { length }]) => ({ name: key.slice(directory.length + 1), size: length }))
      },
      readFile: async (path) => this.files.get(getKey(path)),
      writeFile: async (path, content) => {
        this.assertDirectoryExists(getParent(getKey(path)))
        this.files.set(getKey(path), content)
      },
      deleteFile: async (path) => {
        this.files.delete(getKey(path))
      },
      createDirectory: async (path) => {
        this.assertDirectoryExists(getParent(getKey(path)))
        this.directories.add(getKey(path))
      },
    }
  }

  openShareApi(userId: string): ShareApi {
    return {
      createShare: async (path, email) => toShare(this.addShare(userId, path, email)),
      listShares: async (path) =>
        this.shares.filter(({ key }) => key === `${userId}/${path}`).map(toShare),
      listReceivedShares: async () =>
        this.shares
          .filter((share) => share.userId === userId)
          .map(({ shareId, mountPath, ownerId }) => ({
            shareId,
            path: mountPath,
            ownerName: getDisplayName(ownerId),
          })),
      deleteShare: async (shareId) => {
        this.shares = this.shares.filter((share) => share.shareId !== shareId)
      },
    }
  }

  eraseFiles(): void {
    this.files.clear()
    this.directories.clear()
  }

  private addShare(ownerId: string, path: string, email: string): StoredShare {
    const userId = findTestUser(email)?.userId
    if (!userId) throw new SetupError('unknownInvitee')
    if (userId === ownerId) throw new SetupError('selfInvite')
    const key = `${ownerId}/${path}`
    this.assertDirectoryExists(key)
    const existingShare = this.shares.find((share) => share.key === key && share.userId === userId)
    if (existingShare) return existingShare

    const mountPath = this.directories.has(this.resolvePath(userId, path)) ? `${path} (2)` : path
    const share = { shareId: String(this.nextShareId), ownerId, userId, key, mountPath }
    this.nextShareId += 1
    this.shares.push(share)
    return share
  }

  private resolvePath(userId: string, path: string): string {
    const mount = this.shares.find(
      (share) => share.userId === userId && `${path}/`.startsWith(`${share.mountPath}/`),
    )
    return mount ? mount.key + path.slice(mount.mountPath.length) : `${userId}/${path}`
  }

  private assertDirectoryExists(key: string): void {
    const isUserRoot = !key.includes('/')
    if (!isUserRoot && !this.directories.has(key)) {
      throw new SyncError('vaultMissing', `directory ${key} is absent`)
    }
  }
}

function getParent(key: string): string {
  return key.slice(0, key.lastIndexOf('/'))
}

function toShare({ shareId, userId }: StoredShare): Share {
  return { shareId, userId, displayName: getDisplayName(userId) }
}
