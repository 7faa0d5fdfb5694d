import type { FileStorage } from '../ports/fileStorage';
import { isFileId } from './references';
import { Turns } from './turns';

/** The files on this phone, with their ids and addresses kept in memory so that a row can ask at once. */
export class LocalFiles {
  readonly ids = new Set<string>();
  readonly uris = new Map<string, string>();
  isLoaded = false;
  private readonly turns = new Turns();
  private isClosed = false;

  constructor(private readonly storage: FileStorage) {}

  async load(): Promise<void> {
    if (this.isLoaded) return;
    await this.turns.take(async () => {
      if (!this.isLoaded) for (const fileId of await this.storage.ids()) if (isFileId(fileId)) this.ids.add(fileId);
      this.isLoaded = true;
    });
  }

  async locate(fileId: string): Promise<void> {
    await this.load();
    if (this.ids.has(fileId) && !this.uris.has(fileId)) this.uris.set(fileId, await this.storage.uriOf(fileId));
  }

  read(fileId: string): Promise<Uint8Array> {
    return this.storage.read(fileId);
  }

  /** `source` is the bytes, or the address of a picked file. */
  put(fileId: string, source: Uint8Array | string): Promise<void> {
    return this.turns.take(async () => {
      if (this.isClosed) throw new Error('This household is no longer open.');
      await (typeof source === 'string' ? this.storage.copyIn(fileId, source) : this.storage.write(fileId, source));
      this.ids.add(fileId);
    });
  }

  async remove(fileId: string): Promise<void> {
    await this.storage.remove(fileId);
    this.markMissing(fileId);
  }

  /** Leaves the stored bytes, which a download overwrites. */
  markMissing(fileId: string): void {
    this.ids.delete(fileId);
    this.uris.delete(fileId);
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.turns.finished();
  }
}
