import { deflateSync, Zip, type ZipInputFile } from 'fflate';
import { DEFLATE_METHOD } from './centralDirectory';
import { calculateCrc32 } from './crc32';

/** A regular file from Unix. With fflate's default, MS-DOS, `unzip` ignores the UTF-8 flag and corrupts the name. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };

/** Passes each entry to `onChunk` as it is added, and retains only the central directory. */
export class ZipWriter {
  private readonly zip: Zip;

  constructor(onChunk: (bytes: Uint8Array) => void) {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      onChunk(chunk);
    });
  }

  async addText(path: string, text: string): Promise<void> {
    await this.addEntry(path, new TextEncoder().encode(text), 1);
  }

  /** Does not compress, because photos and PDFs already are. Returns the CRC-32 of `bytes`. */
  addBytes(path: string, bytes: Uint8Array): Promise<number> {
    return this.addEntry(path, bytes, 0);
  }

  end(): void {
    this.zip.end();
  }

  // Not ZipDeflate, whose buffers Zip retains for every entry. Not ZipPassThrough, because streaming readers such
  // as Java's reject a stored entry whose size follows its data.
  private async addEntry(path: string, bytes: Uint8Array, level: 0 | 1): Promise<number> {
    const crc = await calculateCrc32(bytes);
    const entry: ZipInputFile = { ...UNIX_FILE, filename: path, size: bytes.length, crc, compression: DEFLATE_METHOD };
    this.zip.add(entry);
    entry.ondata?.(null, deflateSync(bytes, { level }), true);
    return crc;
  }
}
