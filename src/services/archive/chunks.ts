import type { FileReader, FileStore } from '@/ports/device/file_store'

const CHUNK_BYTES = 256 * 1024

export interface StoredFile {
  store: FileStore
  path: string
}

/** A rejection stops the read or write that produced `chunk`. */
export type ChunkListener = (chunk: Uint8Array) => void | Promise<void>

/** Yields the bytes from offset `start` up to offset `end`; fewer if the source ends earlier. */
export function* readChunks(
  read: FileReader['read'],
  start: number,
  end: number,
  chunkBytes = CHUNK_BYTES,
): Generator<Uint8Array> {
  for (let offset = start; offset < end; offset += chunkBytes) {
    yield read(offset, Math.min(chunkBytes, end - offset))
  }
}
