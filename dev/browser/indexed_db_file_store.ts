import { del, entries, set } from 'idb-keyval'
import { MemoryFileStore } from '../fakes/memory_file_store'

const objectUrls = new WeakMap<Uint8Array, string>()

export async function loadIndexedDbDisk(): Promise<Map<string, Uint8Array>> {
  return new Map(await entries<string, Uint8Array>())
}

/** Mirrors its files to IndexedDB, and serves them as object URLs. */
export class IndexedDbFileStore extends MemoryFileStore {
  override getUri(path: string): string {
    const content = this.getContent(path)
    const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()]))
    objectUrls.set(content, url)
    return url
  }

  override async importFile(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri)
    this.setContent(path, await response.bytes())
  }

  override async removeFile(path: string): Promise<void> {
    await super.removeFile(path)
    await del(this.rootUri + path)
  }

  protected override setContent(path: string, content: Uint8Array): void {
    super.setContent(path, content)
    void set(this.rootUri + path, content)
  }
}
