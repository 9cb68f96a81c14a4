import { Zip, type ZipInputFile } from 'fflate'
import type { Clock } from '@/ports/device/clock'
import type { FileWriter } from '@/ports/device/file_store'
import { createTimeSlicer } from '../common/time_slicer'
import { readChunks, type ChunkListener, type StoredFile } from './chunks'
import { updateCrc32 } from './crc32'

export const ZIP_MIME_TYPE = 'application/zip'

/** Calls must not overlap. `name` is stored as UTF-8, with `/` between directories. */
export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array, onChunk?: ChunkListener): Promise<void>
  addFile(name: string, source: StoredFile, onChunk?: ChunkListener): Promise<void>
}

/**
 * Streams the entries that `addEntries` adds to `output`, holding one chunk in memory at a time.
 * After a failure it removes the partial file.
 */
export async function writeZip(
  clock: Clock,
  output: StoredFile,
  addEntries: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  const file = output.store.openWriter(output.path)
  try {
    await streamZip(clock, file, addEntries).finally(() => file.close())
  } catch (error) {
    await output.store.removeFile(output.path)
    throw error
  }
}

async function streamZip(
  clock: Clock,
  file: FileWriter,
  addEntries: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  const timeSlicer = createTimeSlicer(clock)
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    if (bytes.length > 0) file.write(bytes)
  })

  async function addEntry(
    name: string,
    chunks: Iterable<Uint8Array>,
    onChunk?: ChunkListener,
  ): Promise<void> {
    // Entries are not deflated: JPEG and PDF content is already compressed, and Hermes has no JIT.
    const entry: ZipInputFile = {
      filename: name,
      mtime: clock.now(),
      compression: 0,
      size: 0,
      crc: 0,
    }
    zip.add(entry)
    for (const chunk of chunks) {
      entry.size += chunk.length
      entry.crc = updateCrc32(entry.crc, chunk)
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false)
      await onChunk?.(chunk)
      await timeSlicer.yieldIfDue()
    }
    entry.ondata?.(null, new Uint8Array(), true)
  }

  await addEntries({
    addBytes(name, bytes, onChunk) {
      const read = (offset: number, length: number): Uint8Array =>
        bytes.subarray(offset, offset + length)
      return addEntry(name, readChunks(read, 0, bytes.length), onChunk)
    },
    addFile(name, { store, path }, onChunk) {
      const size = store.getSize(path)
      const reader = store.openReader(path)
      return addEntry(name, readChunks(reader.read, 0, size), onChunk).finally(reader.close)
    },
  })
  zip.end()
}
