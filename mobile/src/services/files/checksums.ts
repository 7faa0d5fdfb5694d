import { toBase64 } from '@exodus/bytes/base64.js';
import type { Cryptography } from '../ports/cryptography';
import type { KeyValueStorage } from '../ports/storage';
import type { Inventory } from './jobs';
import { Ledger } from './ledger';

/** The SHA-256 of each file that the server has had. Separate from the ledger, which a server restore clears. */
export class Checksums {
  private readonly entries: Ledger<{ sha256?: string }>;

  constructor(
    storage: KeyValueStorage,
    private readonly cryptography: Cryptography,
  ) {
    this.entries = new Ledger(storage, 'files.checksums');
  }

  async compare(fileId: string, bytes: Uint8Array): Promise<'equal' | 'different' | 'unknown'> {
    await this.entries.load();
    const { sha256 } = this.entries.get(fileId);
    if (sha256 === undefined) return 'unknown';
    return sha256 === (await this.computeChecksum(bytes)) ? 'equal' : 'different';
  }

  async save(fileId: string, bytes: Uint8Array): Promise<void> {
    await this.entries.set(fileId, { sha256: await this.computeChecksum(bytes) });
  }

  remove(fileId: string): Promise<void> {
    return this.entries.set(fileId, undefined);
  }

  close(): Promise<void> {
    return this.entries.close();
  }

  private async computeChecksum(bytes: Uint8Array): Promise<string> {
    return toBase64(await this.cryptography.computeSha256(bytes));
  }
}

/** Reads a local file. If it is corrupt, returns null and marks it as missing, so that the queue downloads it. */
export async function readVerified(
  { checksums, ledger, local }: Inventory,
  fileId: string,
): Promise<Uint8Array | null> {
  const [bytes] = await Promise.all([local.read(fileId), ledger.load()]);
  const comparison = await checksums.compare(fileId, bytes);
  if (comparison === 'different') {
    local.markMissing(fileId);
    return null;
  }
  // An only copy gets no checksum, because nothing could replace it. A full phone must still read its files.
  if (comparison === 'unknown' && ledger.get(fileId).backedUpFor) {
    await checksums.save(fileId, bytes).catch(() => undefined);
  }
  return bytes;
}
