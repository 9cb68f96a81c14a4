import { del, entries, set } from 'idb-keyval'
import { MemoryFileStore } from '../fakes/memory_file_store'

const objectUrls = new WeakMap<Uint8Array, string>()

export async function loadIndexedDbDisk(): Promise<Map<string, Uint8Array>> {
  return new Map(await entries<string, Uint8Array>())
}

/** Mirrors its files to IndexedDB, and serves them as object URLs. */
export class IndexedDbFileStore extends MemoryFileStore {
  private lastWrite?: Promise<void>

  override getUri(path: string): string {
    const content = this.getContent(path)
    const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()]))
    objectUrls.set(content, url)
    return url
  }

  /** Resolves once the content would survive a reload. */
  override async write(path: string, content: Uint8Array | string): Promise<void> {
    await super.write(path, content)
    await this.lastWrite
  }

  override async importFile(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri)
    await this.write(path, await response.bytes())
  }

  override async removeFile(path: string): Promise<void> {
    await super.removeFile(path)
    await del(this.rootUri + path)
  }

  protected override setContent(path: string, content: Uint8Array): void {
    super.setContent(path, content)
    this.lastWrite = set(this.rootUri + path, content)
  }
}
