import { ZipPassThrough } from 'fflate';
import { yieldToEventLoop } from '../scheduling';

const CHUNK_BYTES = 256 * 1024;

/** Returns an unsigned value. fflate exposes its CRC-32 only through a zip entry. */
export async function calculateCrc32(bytes: Uint8Array): Promise<number> {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    await yieldToEventLoop();
  }
  entry.push(new Uint8Array(), true);
  return entry.crc >>> 0;
}
