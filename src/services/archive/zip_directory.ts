import { strFromU8 } from 'fflate'
import type { FileReader } from '@/ports/device/file_store'
import { ZipError } from './zip_error'

// fflate reads either a whole archive in memory, or a stream in which it searches every byte for
// signatures that a stored document can also contain. Field offsets are those of the zip format.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 }
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 }
const END_RECORD = { signature: 0x06054b50, length: 22 }
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 }
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 }
const ZIP64_EXTRA_FIELD_ID = 1
const MAX_UINT16 = 0xffff
const MAX_UINT32 = 0xffffffff

interface HeaderFormat {
  signature: number
  length: number
}

export interface ZipFile extends Pick<FileReader, 'read'> {
  size: number
}

export interface ZipEntry {
  /** Untrusted: it must never be used as a path. */
  name: string
  isEncrypted: boolean
  compressionMethod: number
  crc: number
  size: number
  compressedSize: number
  headerOffset: number
}

/** Yields the entries of the central directory, without reading their content. */
export function* readZipEntries(file: ZipFile): Generator<ZipEntry> {
  const { entryCount, directoryOffset } = readEndRecord(file)
  let offset = directoryOffset
  for (let index = 0; index < entryCount; index += 1) {
    const header = readHeader(file, offset, DIRECTORY_HEADER)
    const nameLength = getUint(header, 28, 2)
    const extraLength = getUint(header, 30, 2)
    const commentLength = getUint(header, 32, 2)
    const tail = file.read(offset + header.length, nameLength + extraLength)
    const zip64Values = parseZip64Values(tail.subarray(nameLength))
    const getWideField = (fieldOffset: number): number => {
      const value = getUint(header, fieldOffset, 4)
      return value === MAX_UINT32 ? (zip64Values.shift() ?? value) : value
    }
    yield {
      // Some Windows tools separate directories with backslashes.
      name: strFromU8(tail.subarray(0, nameLength)).replaceAll('\\', '/'),
      isEncrypted: (getUint(header, 8, 2) & 1) === 1,
      compressionMethod: getUint(header, 10, 2),
      crc: getUint(header, 16, 4),
      // The Zip64 field lists the values in this order.
      size: getWideField(24),
      compressedSize: getWideField(20),
      headerOffset: getWideField(42),
    }
    offset += header.length + nameLength + extraLength + commentLength
  }
}

export function readContentOffset(file: ZipFile, { headerOffset }: ZipEntry): number {
  const header = readHeader(file, headerOffset, LOCAL_HEADER)
  const nameLength = getUint(header, 26, 2)
  const extraLength = getUint(header, 28, 2)
  return headerOffset + header.length + nameLength + extraLength
}

function readEndRecord(file: ZipFile): { entryCount: number; directoryOffset: number } {
  const endOffset = findEndRecordOffset(file)
  const locator = findHeader(file, endOffset - ZIP64_LOCATOR.length, ZIP64_LOCATOR)
  if (locator) {
    const record = readHeader(file, getUint(locator, 8, 8), ZIP64_END_RECORD)
    return { entryCount: getUint(record, 32, 8), directoryOffset: getUint(record, 48, 8) }
  }
  const record = readHeader(file, endOffset, END_RECORD)
  return { entryCount: getUint(record, 10, 2), directoryOffset: getUint(record, 16, 4) }
}

/** The end record is last in the file, except for a comment of up to 65,535 bytes. */
function findEndRecordOffset(file: ZipFile): number {
  const tailOffset = Math.max(0, file.size - END_RECORD.length - MAX_UINT16)
  const tail = file.read(tailOffset, file.size - tailOffset)
  for (let index = tail.length - END_RECORD.length; index >= 0; index -= 1) {
    if (getUint(tail, index, 4) === END_RECORD.signature) return tailOffset + index
  }
  const startsAsZip = 'PK'.startsWith(strFromU8(file.read(0, 2)))
  throw new ZipError(
    startsAsZip ? 'truncated' : 'notZip',
    `File of ${file.size} bytes has no end of central directory record`,
  )
}

function parseZip64Values(extraFields: Uint8Array): number[] {
  let offset = 0
  while (offset < extraFields.length) {
    const dataOffset = offset + 4
    const dataLength = getUint(extraFields, offset + 2, 2)
    if (getUint(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return Array.from({ length: dataLength / 8 }, (_, index) =>
        getUint(extraFields, dataOffset + index * 8, 8),
      )
    }
    offset = dataOffset + dataLength
  }
  return []
}

function findHeader(file: ZipFile, offset: number, format: HeaderFormat): Uint8Array | undefined {
  if (offset < 0 || offset + format.length > file.size) return undefined
  const header = file.read(offset, format.length)
  return getUint(header, 0, 4) === format.signature ? header : undefined
}

function readHeader(file: ZipFile, offset: number, format: HeaderFormat): Uint8Array {
  const header = findHeader(file, offset, format)
  if (header) return header
  throw new ZipError(
    'corrupt',
    `No signature 0x${format.signature.toString(16)} at offset ${offset}`,
  )
}

/** Returns the little-endian integer of `byteCount` bytes at `offset`. */
function getUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0)
  }
  return value
}
