import { createStore } from 'zustand/vanilla'
import { getReferencedFilePaths } from '@/domain/sync/referenced_files'
import { isRefusal } from '@/domain/sync/sync_error'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { RemoteFile, SyncStore } from '@/ports/sync/sync_store'
import type { ReadonlyStore } from '../common/readonly_store'
import type { Vault } from '../vault/vault'
import { filterPaths } from './filter_paths'

/** Fetches the photos and documents that records refer to and this device lacks. */
export class FileDownloader {
  private readonly writableStore = createStore<readonly string[]>(() => [])
  /** The paths that are not downloaded yet. It changes after each download. */
  readonly store: ReadonlyStore<readonly string[]> = this.writableStore
  /** The listed size of each corrupt or refused file. It is skipped until that size changes. */
  private readonly failedSizesByPath = new Map<string, number>()

  constructor(
    private readonly ports: Pick<DevicePorts, 'clock' | 'documentFiles'>,
    private readonly vault: Vault,
  ) {}

  async updateMissingPaths(): Promise<void> {
    const { clock, documentFiles } = this.ports
    const paths = getReferencedFilePaths(this.vault.index)
    this.publishPaths(await filterPaths(clock, paths, (path) => !documentFiles.exists(path)))
  }

  resetFailedFiles(): void {
    this.failedSizesByPath.clear()
  }

  /** Downloads one file at a time, until none is left or `shouldYield` returns true. */
  async downloadMissingFiles(store: SyncStore, shouldYield?: () => boolean): Promise<void> {
    await this.updateMissingPaths()
    const missingPaths = this.store.getState()
    if (missingPaths.length === 0) return

    const filesByPath = new Map((await store.listFiles()).map((file) => [file.path, file]))
    for (const path of missingPaths) {
      if (shouldYield?.()) return
      const file = filesByPath.get(path)
      if (file) await this.downloadFile(store, file)
    }
  }

  private async downloadFile(store: SyncStore, file: RemoteFile): Promise<void> {
    const { path, size = 0 } = file
    if (this.failedSizesByPath.get(path) === size) return
    const content = await store.downloadFile(file).catch((error) => {
      if (!isRefusal(error)) throw error
    })
    if (!content) {
      this.failedSizesByPath.set(path, size)
      return
    }
    // The user may have deleted the record during the download.
    if (getReferencedFilePaths(this.vault.index).includes(path)) {
      await this.ports.documentFiles.write(path, content)
    }
    this.publishPaths(this.store.getState().filter((missingPath) => missingPath !== path))
  }

  private publishPaths(paths: readonly string[]): void {
    this.writableStore.setState(paths, true)
  }
}
