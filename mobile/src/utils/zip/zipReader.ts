import { Inflate } from 'fflate';
import { yieldToEventLoop } from '../scheduling';
import {
  DEFLATE_METHOD,
  readCentralDirectory,
  readDataOffset,
  readRange,
  STORE_METHOD,
  type ByteSource,
  type ZipEntry,
} from './centralDirectory';
import { calculateCrc32 } from './crc32';
import { ZIP_ERRORS } from './errors';

/** Deflate expands at most 1032 times, so this bounds the memory of an entry that understates its size. */
const INFLATE_CHUNK_BYTES = 32 * 1024;
/** Every file that macOS puts in `__MACOSX` starts with "._". A user’s folder can have that name too. */
const METADATA_PATH = /\/$|(^|\/)(\._|\.DS_Store$)/;

export interface ZipReader {
  /** Excludes directories and macOS metadata. */
  entries: readonly ZipEntry[];
  /** Verifies the size and checksum. */
  readEntry(entry: ZipEntry, maxBytes: number): Promise<Uint8Array>;
}

/** `head` is the start of a file: a local header, or the end record of an empty zip. */
export function isZip(head: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(String.fromCharCode(...head.subarray(0, 4)));
}

/** Holds one entry in memory at a time. Every rejection has a message from `ZIP_ERRORS`. */
export async function openZip(source: ByteSource): Promise<ZipReader> {
  const entries = await readCentralDirectory(source);
  return {
    entries: entries.filter(({ path }) => !METADATA_PATH.test(path)),
    readEntry: (entry, maxBytes) => readEntry(source, entry, maxBytes),
  };
}

async function readEntry(source: ByteSource, entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
  const { path, method, size, compressedSize } = entry;
  if (entry.isEncrypted) throw new Error(ZIP_ERRORS.encrypted);
  if (method !== STORE_METHOD && method !== DEFLATE_METHOD) throw new Error(ZIP_ERRORS.unsupportedMethod);
  if (size > maxBytes || compressedSize > 2 * maxBytes) throw new Error(ZIP_ERRORS.oversizedEntry(path, maxBytes));

  const data = await readRange(source, await readDataOffset(source, entry), compressedSize);
  const bytes = method === STORE_METHOD ? data : await inflateToSize(data, size).catch(() => null);
  if (bytes?.length !== size || (await calculateCrc32(bytes)) !== entry.crc32) {
    throw new Error(ZIP_ERRORS.damagedEntry(path));
  }
  return bytes;
}

/** Rejects as soon as the output exceeds `size`. */
async function inflateToSize(data: Uint8Array, size: number): Promise<Uint8Array> {
  const output = new Uint8Array(size);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    inflate.push(data.subarray(offset, end), end >= data.length);
    await yieldToEventLoop();
  }
  return output.subarray(0, outputLength);
}
