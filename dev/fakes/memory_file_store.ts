import { Buffer } from 'buffer'
import type { FileReader, FileStore, FileWriter } from '@/ports/device/file_store'

/** A directory of `disk`, which maps URIs to contents. Stores that share a disk can move files. */
export class MemoryFileStore implements FileStore {
  constructor(
    readonly disk: Map<string, Uint8Array>,
    protected readonly rootUri: string,
  ) {}

  listPaths(): string[] {
    return [...this.disk.keys()]
      .filter((uri) => uri.startsWith(this.rootUri))
      .map((uri) => uri.slice(this.rootUri.length))
  }

  getUri(path: string): string {
    return this.rootUri + path
  }

  exists(path: string): boolean {
    return this.disk.has(this.rootUri + path)
  }

  getSize(path: string): number {
    return this.getContent(path).length
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getContent(path)
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(this.getContent(path)).toString('utf8')
  }

  async readBase64(path: string): Promise<string> {
    return Buffer.from(this.getContent(path)).toString('base64')
  }

  async write(path: string, content: Uint8Array | string): Promise<void> {
    this.setContent(
      path,
      new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content),
    )
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const content = this.disk.get(sourceUri)
    if (!content) throw new Error(`No file at ${sourceUri}`)
    this.disk.delete(sourceUri)
    this.setContent(path, content)
  }

  async removeFile(path: string): Promise<void> {
    this.disk.delete(this.rootUri + path)
  }

  async removeDirectory(path: string): Promise<void> {
    const filePaths = this.listPaths().filter((filePath) => filePath.startsWith(`${path}/`))
    for (const filePath of filePaths) await this.removeFile(filePath)
  }

  openReader(path: string): FileReader {
    const content = this.getContent(path)
    return {
      read: (offset, length) => content.slice(offset, offset + length),
      close: () => undefined,
    }
  }

  openWriter(path: string): FileWriter {
    const chunks: Buffer[] = []
    this.setContent(path, new Uint8Array())
    return {
      write: (bytes) => chunks.push(Buffer.from(bytes)),
      close: () => this.setContent(path, new Uint8Array(Buffer.concat(chunks))),
    }
  }

  protected getContent(path: string): Uint8Array {
    const content = this.disk.get(this.rootUri + path)
    if (!content) throw new Error(`No file at ${this.rootUri}${path}`)
    return content
  }

  protected setContent(path: string, content: Uint8Array): void {
    this.disk.set(this.rootUri + path, content)
  }
}
