import { ZIP_ERRORS } from './errors';

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** In NFC, with forward slashes. */
  path: string;
  size: number;
  compressedSize: number;
  crc32: number;
  method: number;
  isEncrypted: boolean;
  headerOffset: number;
}

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

// Signatures, fixed lengths and field offsets, from section 4.3 of the ZIP specification.
const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, recordOffset: 8 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56, directorySize: 40, directoryOffset: 48 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
const HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 2 ** 20;

const nameDecoder = new TextDecoder();

function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) throw new Error(ZIP_ERRORS.damaged);
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

export async function readRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) throw new Error(ZIP_ERRORS.damaged);
  return source.read(offset, length);
}

function assertSignature(record: Uint8Array, signature: number): void {
  if (readUint(record, 0, 4) !== signature) throw new Error(ZIP_ERRORS.damaged);
}

async function locateDirectory(source: ByteSource): Promise<{ offset: number; size: number }> {
  const tailLength = Math.min(source.size, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await source.read(source.size - tailLength, tailLength);
  let endOffset = tail.length - END_RECORD.length;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new Error(ZIP_ERRORS.damaged);

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || readUint(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    return {
      offset: readUint(tail, endOffset + END_RECORD.directoryOffset, 4),
      size: readUint(tail, endOffset + END_RECORD.directorySize, 4),
    };
  }
  const recordOffset = readUint(tail, locatorOffset + ZIP64_LOCATOR.recordOffset, 8);
  const record = await readRange(source, recordOffset, ZIP64_END_RECORD.length);
  assertSignature(record, ZIP64_END_RECORD.signature);
  return {
    offset: readUint(record, ZIP64_END_RECORD.directoryOffset, 8),
    size: readUint(record, ZIP64_END_RECORD.directorySize, 8),
  };
}

/** Replaces each placeholder in `entry` with its 64-bit value from `extraFields`. */
function applyZip64Values(entry: ZipEntry, extraFields: Uint8Array): void {
  const names = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (name) => entry[name] === ZIP64_PLACEHOLDER,
  );
  if (names.length === 0) return;
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_ID) offset += 4 + readUint(extraFields, offset + 2, 2);
  names.forEach((name, index) => (entry[name] = readUint(extraFields, offset + 4 + index * 8, 8)));
}

function parseHeader(header: Uint8Array): { entry: ZipEntry; headerLength: number } {
  assertSignature(header, HEADER.signature);
  const nameEnd = HEADER.length + readUint(header, HEADER.nameLength, 2);
  const extraEnd = nameEnd + readUint(header, HEADER.extraLength, 2);
  const entry: ZipEntry = {
    path: nameDecoder.decode(header.subarray(HEADER.length, nameEnd)).normalize('NFC').replace(/\\/g, '/'),
    size: readUint(header, HEADER.size, 4),
    compressedSize: readUint(header, HEADER.compressedSize, 4),
    crc32: readUint(header, HEADER.crc32, 4),
    method: readUint(header, HEADER.method, 2),
    isEncrypted: (readUint(header, HEADER.flags, 2) & ENCRYPTED_FLAG) !== 0,
    headerOffset: readUint(header, HEADER.headerOffset, 4),
  };
  applyZip64Values(entry, header.subarray(nameEnd, extraEnd));
  return { entry, headerLength: extraEnd + readUint(header, HEADER.commentLength, 2) };
}

/**
 * Lists a zip without reading its data. fflate cannot: `unzipSync` needs the whole file in memory, and `Unzip`
 * searches for signatures, so it splits an entry that is itself a zip, such as a .docx.
 */
export async function readCentralDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, size } = await locateDirectory(source);
  if (size > MAX_DIRECTORY_BYTES) throw new Error(ZIP_ERRORS.tooManyEntries);
  const entries: ZipEntry[] = [];
  let remaining = await readRange(source, offset, size);
  while (remaining.length > 0) {
    const { entry, headerLength } = parseHeader(remaining);
    entries.push(entry);
    remaining = remaining.subarray(headerLength);
  }
  return entries;
}

export async function readDataOffset(source: ByteSource, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readRange(source, headerOffset, LOCAL_HEADER.length);
  assertSignature(header, LOCAL_HEADER.signature);
  const variableLength = readUint(header, LOCAL_HEADER.nameLength, 2) + readUint(header, LOCAL_HEADER.extraLength, 2);
  return headerOffset + LOCAL_HEADER.length + variableLength;
}
