import { createVaultFilePath } from '@/domain/vault/vault_files'
import type { Cryptography } from '@/ports/device/cryptography'
import type { RemoteFile, RemoteFiles } from '@/ports/sync/sync_store'
import type { CloudDrive, DriveEntry } from './cloud_drive'

const BLOB_NAME_PATTERN = /^([\w-]+)\.([0-9a-f]{64})\.([a-z0-9]+)$/

/** Stores `files/<id>.<extension>` as `<id>.<sha256>.<extension>`, which any viewer can open. */
export function createRemoteFiles(
  drive: CloudDrive,
  directory: string,
  cryptography: Cryptography,
): RemoteFiles {
  function getBlobPath({ path, sha256 }: RemoteFile): string {
    const fileName = path.slice(path.lastIndexOf('/') + 1)
    return `${directory}/${fileName.replace('.', `.${sha256}.`)}`
  }

  return {
    async listFiles() {
      const entries = await drive.listDirectory(directory)
      return entries.flatMap((entry) => toRemoteFile(entry) ?? [])
    },

    async uploadFile(path, content) {
      const sha256 = await cryptography.computeDigest('SHA-256', content)
      await drive.writeFile(getBlobPath({ path, sha256 }), content)
    },

    async downloadFile(file) {
      const content = await drive.readFile(getBlobPath(file), file.size)
      const sha256 = content && (await cryptography.computeDigest('SHA-256', content))
      return sha256 === file.sha256 ? content : undefined
    },

    deleteFile: (file) => drive.deleteFile(getBlobPath(file)),
  }
}

function toRemoteFile({ name, size }: DriveEntry): RemoteFile | undefined {
  const [, fileId, sha256, extension] = BLOB_NAME_PATTERN.exec(name) ?? []
  if (!fileId || !sha256 || !extension) return undefined
  return { path: createVaultFilePath(fileId, extension), sha256, size }
}
