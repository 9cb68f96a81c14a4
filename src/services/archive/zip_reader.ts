import { Inflate } from 'fflate'
import { readChunks } from './chunks'
import { updateCrc32 } from './crc32'
import { readContentOffset, type ZipEntry, type ZipFile } from './zip_directory'
import { ZipError } from './zip_error'

const STORED = 0
const DEFLATED = 8
/** Deflate expands its input about 1,000 times at most, so this bounds a chunk at 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024

/** Yields the content of `entry`, never beyond its declared size. It does not verify the CRC. */
export function* readEntryChunks(file: ZipFile, entry: ZipEntry): Generator<Uint8Array> {
  let size = 0
  for (const chunk of decodeEntry(file, entry)) {
    size += chunk.length
    if (size > entry.size) break
    yield chunk
    if (size === entry.size) return
  }
  if (size !== entry.size) {
    throw new ZipError('corrupt', `Entry has ${size} bytes; expected ${entry.size}`)
  }
}

/** Returns the whole content of `entry`, after verifying its CRC. */
export function readEntryBytes(file: ZipFile, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(entry.size)
  let offset = 0
  for (const chunk of readEntryChunks(file, entry)) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  const crc = updateCrc32(0, bytes)
  if (crc !== entry.crc) {
    throw new ZipError('corrupt', `Entry has CRC ${crc}; expected ${entry.crc}`)
  }
  return bytes
}

function decodeEntry(file: ZipFile, entry: ZipEntry): Iterable<Uint8Array> {
  if (entry.isEncrypted) throw new ZipError('encrypted', 'Entry is encrypted')
  const start = readContentOffset(file, entry)
  const end = start + entry.compressedSize
  if (end > file.size) {
    throw new ZipError('corrupt', `Entry ends at offset ${end}, in a file of ${file.size} bytes`)
  }
  switch (entry.compressionMethod) {
    case STORED:
      return readChunks(file.read, start, end)
    case DEFLATED:
      return inflateChunks(readChunks(file.read, start, end, DEFLATED_CHUNK_BYTES))
    default:
      throw new ZipError(
        'unsupportedCompression',
        `Entry has compression method ${entry.compressionMethod}; expected ${STORED} or ${DEFLATED}`,
      )
  }
}

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const output: Uint8Array[] = []
  const inflate = new Inflate((chunk) => output.push(chunk))
  for (const chunk of chunks) {
    try {
      inflate.push(chunk)
    } catch (error) {
      throw new ZipError('corrupt', `Entry has an invalid deflate stream: ${String(error)}`)
    }
    yield* output.splice(0)
  }
}
